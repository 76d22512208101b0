import { wrap180 } from "../angles.js";
import { smoothingShare } from "../smoothing.js";
import { CLEAN_FIELD_UT, northOfDeg, strayUt, turnOfDeg } from "./fieldDoubt.js";

const [MOVING_S, STILL_S] = [0.05, 1.5];
// The heading counts as moving once it trails the field by about this much.
const TRAIL_DEG = 1.2;
// Gravity alone gives the tilt of a moving hand no better than this.
const FLOOR_DEG = 3.1;

/** For a phone without a gyroscope: follows the field's own north, quickly while it moves and slowly while it is still. */
export function createPlainCompass(firstField, earth) {
  let northDeg = northOfDeg(firstField);
  let doubtDeg = turnOfDeg(strayUt(firstField, earth), earth);
  let trailDeg = 0;

  return {
    add(field, _rateRadS, dtS) {
      if (!field) return;
      const gapDeg = wrap180(northOfDeg(field) - northDeg);
      trailDeg += (gapDeg - trailDeg) * smoothingShare(dtS, 0.2);
      northDeg += gapDeg * smoothingShare(dtS, MOVING_S + STILL_S / (1 + (trailDeg / TRAIL_DEG) ** 4));
      doubtDeg += (turnOfDeg(strayUt(field, earth), earth) - doubtDeg) * smoothingShare(dtS, 0.5);
    },
    northDeg: () => northDeg,
    doubtDeg: () => doubtDeg,
    sigmaDeg: () => Math.hypot(0.7 * doubtDeg, turnOfDeg(CLEAN_FIELD_UT, earth), FLOOR_DEG),
  };
}
