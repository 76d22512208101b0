import { wrap180 } from "../angles.js";
import { angleBetweenDeg, toVector } from "../directions.js";
import { facingDeg } from "./pointing.js";

// Each state is harder to leave than to enter, so that it does not flicker.
const ON_TARGET_DEG = { enter: 2, leave: 4 };
const ARRIVED_M = { enter: 10, leave: 14 };
// Within this, tilting brings the target well into the picture.
const FACED_DEG = 8;

/**
 * The next `move` towards a direction, `byDeg`, and how far off it is in all. Its height counts only where the camera
 * is to find something in the sky, and then once the user faces it.
 */
export function wayTo(direction, figures, { inCamera, inSky }) {
  const azimuthDeg = facingDeg(figures, inCamera);
  const turnDeg = Math.round(wrap180(direction.azimuthDeg - azimuthDeg));
  const turn = { move: turnDeg > 0 ? "right" : "left", byDeg: Math.abs(turnDeg) };
  if (!inCamera || !inSky) return { ...turn, missDeg: turn.byDeg };

  const tiltDeg = Math.round(direction.altitudeDeg - figures.altitudeDeg);
  const tilt = { move: tiltDeg > 0 ? "up" : "down", byDeg: Math.abs(tiltDeg) };
  // High in the sky, a large turn is a short way.
  const acrossDeg = angleBetweenDeg(toVector(direction), toVector({ ...direction, azimuthDeg }));
  const faced = acrossDeg < Math.min(tilt.byDeg, FACED_DEG);
  return { ...(faced ? tilt : turn), missDeg: Math.max(acrossDeg, tilt.byDeg) };
}

export const isOnTarget = (missDeg, was) => missDeg <= (was ? ON_TARGET_DEG.leave : ON_TARGET_DEG.enter);

export const hasArrived = (distanceM, had) => distanceM <= (had ? ARRIVED_M.leave : ARRIVED_M.enter);

/** Whether the target could be inside the arrival circle or outside it, for all that this fix can tell. */
export const isArrivalUnsure = (distanceM, accuracyM) =>
  accuracyM === null
    ? distanceM <= ARRIVED_M.leave
    : accuracyM > ARRIVED_M.enter && distanceM <= ARRIVED_M.enter + accuracyM;
