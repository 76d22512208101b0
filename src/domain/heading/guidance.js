import { wrap180 } from "../angles.js";

// Each state is harder to leave than to enter, so that it does not flicker.
const ON_TARGET_DEG = { enter: 2, leave: 4 };
const ARRIVED_M = { enter: 10, leave: 14 };

/** Positive is to the right. */
export const turnDeg = (headingDeg, bearingDeg) => wrap180(bearingDeg - headingDeg);

export const isOnTarget = (offDeg, was) => Math.abs(offDeg) <= (was ? ON_TARGET_DEG.leave : ON_TARGET_DEG.enter);

export const hasArrived = (distanceM, had) => distanceM <= (had ? ARRIVED_M.leave : ARRIVED_M.enter);

/** Whether the target could be inside the arrival circle or outside it, for all that this fix can tell. */
export const isArrivalUnsure = (distanceM, accuracyM) =>
  accuracyM === null
    ? distanceM <= ARRIVED_M.leave
    : accuracyM > ARRIVED_M.enter && distanceM <= ARRIVED_M.enter + accuracyM;
