// What a heading that may be `uncertaintyDeg` off means for a pass at `atMs`: `timeMs` either way, and perhaps `days`.
import { DAY_MS, MINUTE_MS } from "../../utils/dates.js";
import { RADIANS, wrap180 } from "../angles.js";
import { closestApproaches, LAPS, nearestOf } from "./findPasses.js";
import { skyPosition } from "./skyPosition.js";

const SEASON_MS = 92 * DAY_MS;
// Half of what the sun's path shifts in a day, at most.
const AS_NEAR_DEG = 0.2;

/** For a pass through a bearing: how long the body takes to move through the doubt. */
export function bearingDoubt({ body, observer, uncertaintyDeg }, atMs) {
  const bearingAt = (ms) => skyPosition(body, ms, observer).azimuthDeg;
  return { timeMs: (MINUTE_MS * uncertaintyDeg) / Math.abs(wrap180(bearingAt(atMs + MINUTE_MS) - bearingAt(atMs))) };
}

/** For a pass through a spot. The sun passes a neighbouring one some days apart; the moon on unrelated dates. */
export function spotDoubt({ body, observer, sight, uncertaintyDeg }, atMs) {
  if (body === "moon") {
    const acrossDeg = uncertaintyDeg * Math.cos(sight.altitudeDeg * RADIANS);
    return { timeMs: (acrossDeg / 360) * LAPS.moon.lapMs, days: Infinity };
  }

  function passBeside(offDeg) {
    const spot = { ...sight, azimuthDeg: sight.azimuthDeg + offDeg };
    const approaches = closestApproaches(body, spot, atMs - SEASON_MS, atMs + SEASON_MS, observer);
    const { missDeg } = nearestOf(approaches);
    // The sun comes by on both sides of a solstice.
    const gapsMs = approaches.filter((each) => each.missDeg <= missDeg + AS_NEAR_DEG).map((each) => each.atMs - atMs);
    return gapsMs.sort((a, b) => Math.abs(a) - Math.abs(b))[0];
  }

  const middleMs = passBeside(0);
  const shiftsDays = [-1, 1].map((side) => Math.abs(passBeside(side * uncertaintyDeg) - middleMs) / DAY_MS);
  return {
    timeMs: DAY_MS * Math.max(...shiftsDays.map((days) => Math.abs(days - Math.round(days)))),
    days: Math.round(Math.max(...shiftsDays)),
  };
}
