import { createContext, useContext } from "react";

/** Holds the `{ device, state }` that the entry handed to App. */
export const ServicesContext = createContext(null);

export const useDevice = () => useContext(ServicesContext).device;
export const useAppState = () => useContext(ServicesContext).state;
