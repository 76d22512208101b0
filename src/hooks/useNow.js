import { useEffect, useState } from "react";
import useIsActive from "./useIsActive.js";
import { useDevice } from "./useServices.js";

const floorTo = (ms, stepMs) => Math.floor(ms / stepMs) * stepMs;

/** The time in epoch milliseconds, rounded down to `stepMs`. The caller re-renders once a step. */
export default function useNow(stepMs = 1000) {
  const { clock } = useDevice();
  const active = useIsActive();
  const [nowMs, setNowMs] = useState(() => floorTo(clock.now(), stepMs));

  useEffect(() => {
    if (!active) return;
    const timer = setInterval(() => setNowMs(floorTo(clock.now(), stepMs)), 250);
    return () => clearInterval(timer);
  }, [active, clock, stepMs]);

  return nowMs;
}
