import { RADIANS, wrap360 } from "../angles.js";
import { toAxes } from "../camera/projection.js";
import { angleBetweenDeg } from "../directions.js";
import { createTiltTracker } from "../heading/createTiltTracker.js";

const MOST_SWAY_DEG = 2;

// A photo comes turned so that the edge of the phone that was last clearly uppermost is its top, and nothing says
// which edge that was. These are Android's and iOS's ideas of "clearly".
const CLEARLY_RAISED = [
  ([x, y, z]) => 2 * Math.hypot(x, y) >= Math.abs(z),
  ([x, y]) => Math.max(Math.abs(x), Math.abs(y)) >= 0.75,
];

/** Follows how the phone is held. `update` takes a sample of Sensors.watchMotion; `read()` is null before the first. */
export function createHoldTracker() {
  const tilt = createTiltTracker();
  const turnsDeg = CLEARLY_RAISED.map(() => 0);
  let started = false;

  return {
    update(sample) {
      if (tilt.update(sample) === 0) return;
      started = true;
      const turnDeg = wrap360(Math.round(Math.atan2(sample.accel[0], sample.accel[1]) / RADIANS / 90) * 90);
      CLEARLY_RAISED.forEach((isRaised, index) => {
        if (isRaised(sample.accel)) turnsDeg[index] = turnDeg;
      });
    },
    read: () => (started ? { axes: toAxes(tilt.attitude), turnsDeg: [...turnsDeg] } : null),
  };
}

const upOf = ({ axes }) => [axes[2], axes[5], axes[8]];

/**
 * Matches a photo to the holds read just before and after it. Returns `{ error }`, or the `turnDeg` clockwise that
 * lays it back over the preview, and the `swayDeg` by which the tilt changed meanwhile.
 */
export function alignPhoto(photo, before, after) {
  const swayDeg = after ? angleBetweenDeg(upOf(before), upOf(after)) : Infinity;
  if (swayDeg > MOST_SWAY_DEG) return { error: "The phone moved. Hold it still until the picture freezes." };

  const sideways = photo.width > photo.height;
  const [turnDeg, ...others] = new Set(before.turnsDeg.filter((candidate) => (candidate % 180 === 90) === sideways));
  if (turnDeg === undefined || others.length > 0)
    return {
      error: "It is not clear which way up the picture is. Hold the phone upright for a moment, then aim again.",
    };
  return { turnDeg, swayDeg };
}
