// The rose is drawn in units of a 340-wide square around its middle, and scaled to the room there is.
import { polar } from "../../../domain/dialGeometry.js";

export const ROSE_UNITS = 340;
export const VIEW_BOX = "-170 -170 340 340";
export const RIM = 150;
/** Inside this circle lies the sky as seen from above: the horizon on it, and the zenith at the middle. */
export const HORIZON = 92;

export function skyPoint({ azimuthDeg, altitudeDeg }) {
  "worklet";
  return polar(azimuthDeg, HORIZON * (1 - Math.max(0, altitudeDeg) / 90));
}
