import { vec3 } from "gl-matrix";
import { DAY_MS, MINUTE_MS } from "../../utils/dates.js";
import { RADIANS, wrap180 } from "../angles.js";
import { angleBetweenDeg, toVector } from "../directions.js";
import { skyPosition } from "./skyPosition.js";
import { traceSky } from "./traceSky.js";

const WITHIN_DEG = 1;
// How long a body takes to come round again, and the most that its path can shift in one such lap.
export const LAPS = { sun: { lapMs: DAY_MS, shiftDeg: 0.42 }, moon: { lapMs: 1.03505 * DAY_MS, shiftDeg: 8 } };
// Refraction and the body's own motion can put its closest approach this much nearer than the first estimate.
const SLACK_DEG = 1;

export const nearestOf = (approaches) =>
  approaches.reduce((best, next) => (best === null || next.missDeg < best.missDeg ? next : best), null);

/**
 * The closest approach of each lap that could be a pass, or the nearest of all. A body comes closest to a direction
 * when it has that direction's hour angle, and laps that cannot have closed the gap are skipped.
 */
export function closestApproaches(body, direction, fromMs, toMs, observer) {
  const { lapMs, shiftDeg } = LAPS[body];
  const wanted = toVector(direction);
  const vectorAt = (atMs) => toVector(skyPosition(body, Math.round(atMs), observer));
  const meridian = [0, -Math.sin(observer.lat * RADIANS), Math.cos(observer.lat * RADIANS)];
  const hourAngleDeg = (vector) => Math.atan2(-vector[0], vec3.dot(vector, meridian)) / RADIANS;
  const comeRound = (atMs) => atMs + (wrap180(hourAngleDeg(wanted) - hourAngleDeg(vectorAt(atMs))) / 360) * lapMs;

  function slideAlongPath(atMs) {
    const here = vectorAt(atMs);
    const perMinute = vec3.subtract([], vectorAt(atMs + MINUTE_MS), here);
    return atMs + (MINUTE_MS * vec3.dot(vec3.subtract([], wanted, here), perMinute)) / vec3.squaredLength(perMinute);
  }

  const approaches = [];
  let bestDeg = 180;
  for (let atMs = comeRound(fromMs - lapMs / 2); atMs < toMs + lapMs / 2;) {
    atMs = comeRound(atMs);
    let missDeg = angleBetweenDeg(wanted, vectorAt(atMs));
    if (missDeg < WITHIN_DEG + SLACK_DEG) {
      atMs = slideAlongPath(slideAlongPath(atMs));
      missDeg = angleBetweenDeg(wanted, vectorAt(atMs));
    }
    if (atMs >= fromMs && atMs < toMs) {
      approaches.push({ atMs: Math.round(atMs), missDeg });
      bestDeg = Math.min(bestDeg, missDeg);
    }
    const laps = Math.max(1, Math.floor((missDeg - Math.max(bestDeg, WITHIN_DEG) - SLACK_DEG) / shiftDeg));
    atMs = laps === 1 ? atMs + lapMs : comeRound(atMs + laps * lapMs);
  }
  return approaches;
}

const isPass = ({ missDeg }) => missDeg <= WITHIN_DEG;

/** Each closest approach of the sun or moon within 1° of a direction, as `{ at, missDeg }`. */
export const findPasses = (body, direction, from, to, observer) =>
  closestApproaches(body, direction, Number(from), Number(to), observer)
    .filter(isPass)
    .map(({ atMs, missDeg }) => ({ at: new Date(atMs), missDeg }));

/** Of some closest approaches, the `passes` that can be seen, and the `nearest` that the body comes while it is up. */
export function visibleApproaches(approaches, body, direction, observer) {
  const visible = approaches.filter(({ atMs }) => skyPosition(body, atMs, observer).clearanceDeg > 0);
  // When the nearest of all is below the horizon, that lap's rising or setting is the nearest to be seen.
  const { atMs } = nearestOf(approaches);
  const onHorizon = traceSky(body, atMs - DAY_MS / 2, atMs + DAY_MS / 2, observer)
    .horizonCrossings()
    .map((event) => ({ atMs: event.atMs, missDeg: angleBetweenDeg(toVector(direction), toVector(event)) }));
  return { passes: visible.filter(isPass), nearest: nearestOf([...visible, ...onHorizon]) };
}
