// The rose is drawn in units of a 340-wide square around its middle, and scaled to the room there is.
import { RADIANS } from "../../../domain/angles.js";

export const ROSE_UNITS = 340;
export const VIEW_BOX = "-170 -170 340 340";
export const RIM = 150;
/** Inside this circle lies the sky as seen from above: the horizon on it, and the zenith at the middle. */
export const HORIZON = 92;

export function polar(bearingDeg, radius) {
  "worklet";
  return { x: radius * Math.sin(bearingDeg * RADIANS), y: -radius * Math.cos(bearingDeg * RADIANS) };
}

export function skyPoint({ azimuthDeg, altitudeDeg }) {
  "worklet";
  return polar(azimuthDeg, HORIZON * (1 - Math.max(0, altitudeDeg) / 90));
}

export const lineThrough = (points) => `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join("L")}`;
