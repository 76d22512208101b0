import { useStore } from "zustand";
import { selectSetting } from "../state/createSettings.js";
import { useAppState } from "./useServices.js";

/** `[value, setValue]` for a stored setting. A failed write shows its error and leaves the value as it was. */
export default function useSetting(key) {
  const { settings, notices } = useAppState();
  return [useStore(settings, selectSetting(key)), (value) => settings.set(key, value).then(notices.report)];
}
