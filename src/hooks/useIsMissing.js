import { useStore } from "zustand";
import { useAppState } from "./useServices.js";

/** Whether the phone lacks this sensor. */
export default function useIsMissing(sensor) {
  return useStore(useAppState().phone, (phone) => phone.missing.includes(sensor));
}
