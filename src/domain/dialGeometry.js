// Round faces in SVG's axes, with the middle at 0, 0 and angles clockwise from the top.
import { RADIANS } from "./angles.js";

export function polar(angleDeg, radius) {
  "worklet";
  return { x: radius * Math.sin(angleDeg * RADIANS), y: -radius * Math.cos(angleDeg * RADIANS) };
}

export const anglesEvery = (stepDeg) => Array.from({ length: 360 / stepDeg }, (_, step) => step * stepDeg);

export const lineThrough = (points) => `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join("L")}`;

/** Path data for a tick at each angle, from `radius` inwards. */
export const tickMarks = (anglesDeg, radius, length) =>
  anglesDeg.map((angleDeg) => lineThrough([polar(angleDeg, radius), polar(angleDeg, radius - length)])).join("");
