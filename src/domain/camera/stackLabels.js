import { RADIANS, wrap180 } from "../angles.js";
import { bearingDeg } from "../geo/greatCircle.js";

const ROWS = [0, 1, 2];
const NEARBY_M = { least: 10, most: 30_000 };
const MAX_LABELS = 16;

/**
 * Gives nearby places, which come nearest first, an `azimuthDeg` and a `row` under the horizon in which their labels
 * cannot overlap, and leaves out those with no room. Perspective only ever widens a gap, so this holds in any pose.
 */
export function stackLabels(places, from, lens, labelWidth) {
  const gapDeg = labelWidth / lens.focalPx / RADIANS;
  const stacked = [];
  for (const place of places) {
    if (stacked.length === MAX_LABELS || place.distanceM > NEARBY_M.most) break;
    const azimuthDeg = bearingDeg(from, place);
    const neighbours = stacked.filter((other) => Math.abs(wrap180(other.azimuthDeg - azimuthDeg)) < gapDeg);
    const row = ROWS.find((each) => neighbours.every((other) => other.row !== each));
    if (row !== undefined && place.distanceM > NEARBY_M.least) stacked.push({ ...place, azimuthDeg, row });
  }
  return stacked;
}
