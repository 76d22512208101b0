import { useEffect, useState } from "react";
import useIsActive from "../useIsActive.js";
import usePermission from "../usePermission.js";
import { useDevice } from "../useServices.js";

// Android reports a low accuracy for a moment at every start.
const SETTLE_MS = 2000;

/** Whether the phone has been calling its own compass poorly calibrated. It says so only with location allowed. */
export default function useNeedsFigureEight() {
  const { sensors } = useDevice();
  const active = useIsActive();
  const allowed = ["granted", "approximate"].includes(usePermission("location"));
  const [needed, setNeeded] = useState(false);

  useEffect(() => {
    if (!active || !allowed) return;
    let [last, timer] = [null, null];
    const stop = sensors.watchHeadingAccuracy(({ low }) => {
      if (low === last) return;
      last = low;
      clearTimeout(timer);
      timer = setTimeout(() => setNeeded(low), low ? SETTLE_MS : 0);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [active, allowed, sensors]);

  return needed;
}
