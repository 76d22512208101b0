import { useEffect, useState } from "react";
import { floorTime } from "../utils/dates.js";
import useIsActive from "./useIsActive.js";
import { useDevice } from "./useServices.js";

/** The time in epoch milliseconds, rounded down to `stepMs`. The caller re-renders once a step. */
export default function useNow(stepMs = 1000) {
  const { clock } = useDevice();
  const active = useIsActive();
  const [nowMs, setNowMs] = useState(() => floorTime(clock.now(), stepMs));

  useEffect(() => {
    if (!active) return;
    const timer = setInterval(() => setNowMs(floorTime(clock.now(), stepMs)), 250);
    return () => clearInterval(timer);
  }, [active, clock, stepMs]);

  return nowMs;
}
