import { useStore } from "zustand";
import useIsMissing from "./useIsMissing.js";
import { useAppState } from "./useServices.js";

/** Null while the position is live and precise; else "missing", "denied", "approximate" or the position's signal. */
export default function usePositionProblem() {
  const { permissions, position } = useAppState();
  const missing = useIsMissing("gps");
  const permission = useStore(permissions, (statuses) => statuses.location);
  const signal = useStore(position, (state) => state.signal);

  if (missing) return "missing";
  if (permission === "denied" || (permission === "approximate" && signal !== "off")) return permission;
  return signal === "live" ? null : signal;
}
