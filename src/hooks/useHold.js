import { useEffect, useRef } from "react";
import { createHoldTracker } from "../domain/measure/createHoldTracker.js";
import useIsActive from "./useIsActive.js";
import { useDevice } from "./useServices.js";

/** Follows the phone's tilt while the screen is active. Returns a function that reads it, or null, without a render. */
export default function useHold({ enabled }) {
  const { sensors } = useDevice();
  const active = useIsActive();
  const tracker = useRef(null);

  useEffect(() => {
    tracker.current = active && enabled ? createHoldTracker() : null;
    if (tracker.current) return sensors.watchMotion(tracker.current.update);
  }, [active, enabled, sensors]);

  return () => tracker.current?.read() ?? null;
}
