import { useStore } from "zustand";
import { useAppState } from "../useServices.js";

export const useAim = (select) => useStore(useAppState().compass.aim, select);
export const useHeading = (select) => useStore(useAppState().compass.heading, select);
export const useSite = (select) => useStore(useAppState().compass.site, select);
