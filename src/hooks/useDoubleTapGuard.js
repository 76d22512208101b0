import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 500;

/**
 * For a button that turns from Start into Stop under the thumb, where the second tap of a double tap would undo the
 * first. `guard(action)` runs the action, and `resting` is true until a moment after it has ended.
 */
export default function useDoubleTapGuard() {
  const [phase, setPhase] = useState("ready");

  useEffect(() => {
    if (phase !== "ended") return;
    const timer = setTimeout(() => setPhase("ready"), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  function guard(action) {
    setPhase("running");
    return action().finally(() => setPhase("ended"));
  }

  return { resting: phase !== "ready", guard };
}
