// Where a phone points, from its axes (see camera/projection.js).
import { quat } from "gl-matrix";
import { clamp } from "../../utils/numbers.js";
import { RADIANS, wrap180, wrap360 } from "../angles.js";
import { toAxes } from "../camera/projection.js";
import { toDirection } from "../directions.js";

// Between these tilts from level, the heading passes from the top edge to the camera. With the top edge tipped down,
// the camera looks back at the user, so it takes over only once the phone is all but upside down.
const HANDOVER_DEG = { raised: [35, 65], tippedDown: [75, 85], overhead: [2, 8] };
/** Looking more steeply down than this, the camera has no bearing worth a figure. */
export const FLOOR_DEG = -70;
const NOISE_DEG = 0.3;
// In radians. It shifts the camera's overlay by a third of a point, which is one pixel on the finest screens.
const LEAST_VISIBLE_TURN = 0.0005;

/** How far the heading goes from the top edge's to the camera's, which lies `gapDeg` from it. */
function cameraShare(altitudeDeg, gapDeg) {
  const { raised, tippedDown, overhead } = HANDOVER_DEG;
  const between = ([fromDeg, toDeg]) => clamp((90 - Math.abs(altitudeDeg) - fromDeg) / (toDeg - fromDeg), 0, 1);
  if (altitudeDeg > 0) return between(overhead);
  const opposed = clamp((Math.abs(gapDeg) - 100) / 50, 0, 1);
  return between(raised) * (1 - opposed) + between(tippedDown) * opposed;
}

/** From an attitude about magnetic north: the phone's true `axes`, its `headingDeg`, and the camera's `sight`. */
export function pointingOf(attitude, declinationDeg) {
  const axes = toAxes(quat.multiply([], quat.setAxisAngle([], [0, 0, 1], -declinationDeg * RADIANS), attitude));
  const sight = toDirection([-axes[6], -axes[7], -axes[8]]);
  // Unlike the top edge's own bearing, this stays continuous through upright; but there a roll would turn it.
  const faceUp = axes[8] < 0 ? -1 : 1;
  const edgeDeg = Math.atan2(faceUp * axes[3] - axes[1], axes[0] + faceUp * axes[4]) / RADIANS;
  const gapDeg = wrap180(sight.azimuthDeg - edgeDeg);
  return { axes, sight, headingDeg: wrap360(edgeDeg + gapDeg * cameraShare(sight.altitudeDeg, gapDeg)) };
}

/** The bearing that the user is facing: in the camera view the reticle's, wherever it has one. */
export const facingDeg = ({ headingDeg, azimuthDeg, altitudeDeg }, inCamera) =>
  inCamera && altitudeDeg >= FLOOR_DEG && altitudeDeg < 0 ? azimuthDeg : headingDeg;

export const hasVisiblyMoved = (from, to) =>
  from.axes.some((part, index) => Math.abs(part - to.axes[index]) > LEAST_VISIBLE_TURN);

/** Trails an angle by its noise, so that a figure made from it stands still while the phone does. */
export function steadyDeg(shownDeg, angleDeg) {
  const gapDeg = wrap180((shownDeg ?? angleDeg) - angleDeg);
  return shownDeg !== null && Math.abs(gapDeg) <= NOISE_DEG
    ? shownDeg
    : angleDeg + clamp(gapDeg, -NOISE_DEG / 2, NOISE_DEG / 2);
}
