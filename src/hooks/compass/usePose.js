import { useEffect } from "react";
import { useSharedValue } from "react-native-reanimated";
import { hasVisiblyMoved } from "../../domain/heading/pointing.js";
import useIsActive from "../useIsActive.js";
import { useAppState } from "../useServices.js";

const FLAT_TO_NORTH = { axes: [1, 0, 0, 0, 1, 0, 0, 0, 1], headingDeg: 0 };

/** Runs the compass while the screen is active, and returns the phone's `{ axes, headingDeg }` as a shared value. */
export default function usePose() {
  const { heading, aim } = useAppState().compass;
  const active = useIsActive();
  const pose = useSharedValue(FLAT_TO_NORTH);

  useEffect(() => {
    if (!active) return;
    let drawn = null;
    return heading.watch((pointing) => {
      if (drawn && !hasVisiblyMoved(drawn, pointing)) return;
      drawn = { axes: pointing.axes, headingDeg: pointing.headingDeg };
      pose.set(drawn);
    });
  }, [active, heading, pose]);
  useEffect(() => {
    if (active) return aim.followClock();
  }, [active, aim]);

  return pose;
}
