// Where a phone points, from its axes (see camera/projection.js).
import { quat } from "gl-matrix";
import { clamp } from "../../utils/numbers.js";
import { RADIANS, wrap180, wrap360 } from "../angles.js";
import { toAxes } from "../camera/projection.js";
import { toDirection } from "../directions.js";

// Between these tilts the heading passes from the top edge to the camera.
const [FLAT_DEG, RAISED_DEG] = [35, 65];
const NOISE_DEG = 0.3;
// In radians. It shifts the camera's overlay by a third of a point, which is one pixel on the finest screens.
const LEAST_VISIBLE_TURN = 0.0005;

/** From an attitude about magnetic north: the phone's true `axes`, its `headingDeg`, and the camera's `sight`. */
export function pointingOf(attitude, declinationDeg) {
  const axes = toAxes(quat.multiply([], quat.setAxisAngle([], [0, 0, 1], -declinationDeg * RADIANS), attitude));
  const sight = toDirection([-axes[6], -axes[7], -axes[8]]);
  // Unlike the top edge's own bearing, this stays continuous through upright; but there a roll would turn it.
  const edgeDeg = Math.atan2(axes[3] - axes[1], axes[0] + axes[4]) / RADIANS;
  const raised = clamp((sight.altitudeDeg + 90 - FLAT_DEG) / (RAISED_DEG - FLAT_DEG), 0, 1);
  return { axes, sight, headingDeg: wrap360(edgeDeg + wrap180(sight.azimuthDeg - edgeDeg) * raised) };
}

export const hasVisiblyMoved = (from, to) =>
  from.axes.some((part, index) => Math.abs(part - to.axes[index]) > LEAST_VISIBLE_TURN);

/** Trails an angle by its noise, so that a figure made from it stands still while the phone does. */
export function steadyDeg(shownDeg, angleDeg) {
  const gapDeg = wrap180((shownDeg ?? angleDeg) - angleDeg);
  return shownDeg !== null && Math.abs(gapDeg) <= NOISE_DEG
    ? shownDeg
    : angleDeg + clamp(gapDeg, -NOISE_DEG / 2, NOISE_DEG / 2);
}
