import { useStore } from "zustand";
import { logDurationMs } from "../domain/noise/logRules.js";
import { formatStopwatch } from "../utils/dates.js";
import { useAppState } from "./useServices.js";

/** How long the noise log has run, as a stopwatch shows it. The caller re-renders once a second. */
export default function useLoggedTime() {
  return useStore(useAppState().noise, ({ log }) => log && formatStopwatch(logDurationMs(log)));
}
