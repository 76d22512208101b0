import { RADIANS } from "../../domain/angles.js";

// The drawings' own units, with the centre at 0, 0.
export const EXTENT = 332;
export const RIM = 150;
export const BUBBLE = 19;
export const TARGET = BUBBLE + 4;

/** How far from the centre the bubble floats. The first degree gets the most room, since that is where work is done. */
export function travelOf(slopeDeg) {
  "worklet";
  return 36 * Math.log(1 + slopeDeg);
}

/** `[x, y]` at an angle clockwise from the top. */
export const pointAt = (angleDeg, radius) => [
  radius * Math.sin(angleDeg * RADIANS),
  -radius * Math.cos(angleDeg * RADIANS),
];

export const anglesEvery = (stepDeg) => Array.from({ length: 360 / stepDeg }, (_, index) => index * stepDeg);
