import { MINUTE_MS } from "../../utils/dates.js";
import { skyPosition } from "./skyPosition.js";

const STEP_MS = 15 * MINUTE_MS;

/**
 * A body's `points` each quarter of an hour, and at each of its highest and lowest moments, so that it cannot touch a
 * height between two points unseen. `crossings(measure)` finds the positions at which `measure` passes zero.
 */
export function traceSky(body, fromMs, toMs, observer) {
  const at = (atMs) => skyPosition(body, Math.round(atMs), observer);
  const steps = Math.max(1, Math.ceil((toMs - fromMs) / STEP_MS));
  const stepMs = (toMs - fromMs) / steps;
  const grid = Array.from({ length: steps + 3 }, (_, step) => at(fromMs + (step - 1) * stepMs));

  const turns = [];
  for (let step = 1; step < grid.length - 1; step += 1) {
    const before = grid[step].altitudeDeg - grid[step - 1].altitudeDeg;
    const after = grid[step + 1].altitudeDeg - grid[step].altitudeDeg;
    if (before > 0 === after > 0) continue;
    const atMs = grid[step].atMs + (stepMs * (before + after)) / (before - after) / 2;
    if (atMs > fromMs && atMs < toMs) turns.push({ ...at(atMs), highest: before > 0 });
  }
  const points = [...grid.slice(1, -1), ...turns].sort((a, b) => a.atMs - b.atMs);

  function zeroBetween(early, late, measure) {
    while (late.atMs - early.atMs > MINUTE_MS) {
      const middle = at((early.atMs + late.atMs) / 2);
      if (measure(middle) > 0 === measure(early) > 0) early = middle;
      else late = middle;
    }
    const share = measure(early) / (measure(early) - measure(late));
    return { ...at(early.atMs + (late.atMs - early.atMs) * share), upward: measure(late) > 0 };
  }

  function crossings(measure) {
    const above = points.map((point) => measure(point) > 0);
    const found = [];
    for (let index = 1; index < points.length; index += 1) {
      if (above[index] !== above[index - 1]) found.push(zeroBetween(points[index - 1], points[index], measure));
    }
    return found;
  }

  return { points, crossings, horizonCrossings: () => crossings((point) => point.clearanceDeg) };
}
