import { MINUTE_MS } from "../../utils/dates.js";
import { RADIANS, wrap180 } from "../angles.js";
import { nearestOf } from "./findPasses.js";
import { skyPosition } from "./skyPosition.js";

/** The `passes` of a planned day's body through a bearing while it is up, and the `nearest` that it comes. */
export function bearingPasses(day, bearingDeg) {
  const withMiss = (point) => ({ ...point, missDeg: Math.abs(wrap180(point.azimuthDeg - bearingDeg)) });
  const passes = day
    .crossings((point) => Math.sin((point.azimuthDeg - bearingDeg) * RADIANS) * Math.cos(point.altitudeDeg * RADIANS))
    .map(withMiss)
    .filter((point) => point.missDeg < 90 && point.clearanceDeg > 0);
  return { passes, nearest: nearestOf(day.arcs.flat().map(withMiss)) };
}

/** How long the body takes, around `atMs`, to move through a heading's uncertainty. */
export function timeDoubtMs(body, atMs, observer, uncertaintyDeg) {
  const bearingAt = (ms) => skyPosition(body, ms, observer).azimuthDeg;
  return (MINUTE_MS * uncertaintyDeg) / Math.abs(wrap180(bearingAt(atMs + MINUTE_MS) - bearingAt(atMs)));
}
