import { useEffect } from "react";
import { useSharedValue } from "react-native-reanimated";
import { hasVisiblyMoved } from "../../domain/heading/pointing.js";
import useIsActive from "../useIsActive.js";
import { useAppState } from "../useServices.js";

const FLAT_TO_NORTH = { axes: [1, 0, 0, 0, 1, 0, 0, 0, 1], headingDeg: 0 };

/** Samples can come faster than frames, or in bursts, so each frame draws only the latest, and only if it has moved. */
function followHeading(heading, pose) {
  let [latest, frame] = [null, 0];

  function draw() {
    frame = 0;
    pose.set({ axes: latest.axes, headingDeg: latest.headingDeg });
  }

  const stop = heading.watch((pointing) => {
    if (latest && !hasVisiblyMoved(latest, pointing)) return;
    latest = pointing;
    frame ||= requestAnimationFrame(draw);
  });
  return () => {
    stop();
    if (frame) cancelAnimationFrame(frame);
  };
}

/** Runs the compass while the screen is active, and returns the phone's `{ axes, headingDeg }` as a shared value. */
export default function usePose() {
  const { heading, aim } = useAppState().compass;
  const active = useIsActive();
  const pose = useSharedValue(FLAT_TO_NORTH);

  useEffect(() => {
    if (active) return followHeading(heading, pose);
  }, [active, heading, pose]);
  useEffect(() => {
    if (active) return aim.followClock();
  }, [active, aim]);

  return pose;
}
