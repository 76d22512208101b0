import { clamp } from "../../utils/numbers.js";
import { LEVELS_PER_S } from "./levels.js";

export const TRACE_S = 30;
export const TRACE_RANGE_DB = { min: 20, max: 130 };
const TRACE_LEVELS = TRACE_S * LEVELS_PER_S;

/** The most recent levels, after `skipped` gaps and one more level. */
export const extendTrace = (levelsDb, skipped, db) =>
  levelsDb.concat(Array(clamp(skipped, 0, TRACE_LEVELS)).fill(null), [db]).slice(-TRACE_LEVELS);

export function levelY(db, height) {
  const { min, max } = TRACE_RANGE_DB;
  return (height * (max - clamp(db, min, max))) / (max - min);
}

/** SVG paths for a trace that ends at the right edge: its `line`, the `area` under it, and bands over its `gaps`. */
export function tracePaths(levelsDb, width, height) {
  const xOf = (index) => (width * (1 - (levelsDb.length - index) / TRACE_LEVELS)).toFixed(1);
  const paths = { line: "M0 0", area: "M0 0", gaps: "M0 0" };

  for (let from = 0, to = 0; from < levelsDb.length; from = to) {
    const gap = levelsDb[from] === null;
    while (to < levelsDb.length && (levelsDb[to] === null) === gap) to += 1;
    const downAndBack = `V${height}H${xOf(from)}Z`;
    if (gap) {
      paths.gaps += `M${xOf(from)} 0H${xOf(to)}${downAndBack}`;
      continue;
    }
    const points = levelsDb.slice(from, to).map((db, step) => `${xOf(from + step)} ${levelY(db, height).toFixed(1)}`);
    const run = `M${points.join("L")}H${xOf(to)}`;
    paths.line += run;
    paths.area += run + downAndBack;
  }
  return paths;
}
