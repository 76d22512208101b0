import { useIsFocused } from "@react-navigation/native";
import { useStore } from "zustand";
import { useAppState } from "./useServices.js";

/** True while this screen has focus and the app is in the foreground: the only time that sensors may run. */
export default function useIsActive() {
  const foreground = useStore(useAppState().phone, (phone) => phone.foreground);
  return useIsFocused() && foreground;
}
