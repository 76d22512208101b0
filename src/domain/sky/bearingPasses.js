import { RADIANS, wrap180 } from "../angles.js";
import { nearestOf } from "./findPasses.js";

/** The `passes` of a planned day's body through a bearing while it is up, and the `nearest` that it comes. */
export function bearingPasses(day, bearingDeg) {
  const withMiss = (point) => ({ ...point, missDeg: Math.abs(wrap180(point.azimuthDeg - bearingDeg)) });
  const passes = day
    .crossings((point) => Math.sin((point.azimuthDeg - bearingDeg) * RADIANS) * Math.cos(point.altitudeDeg * RADIANS))
    .map(withMiss)
    .filter((point) => point.missDeg < 90 && point.clearanceDeg > 0);
  return { passes, nearest: nearestOf(day.arcs.flat().map(withMiss)) };
}
