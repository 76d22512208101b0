import { strayUt, turnOfDeg } from "./fieldDoubt.js";

const AGREEMENT_DEG = 5;
const CLEANER_BY = 2;
const PATIENCE_S = 3;
// Old evidence counts for less, so that no wrong north can last for ever.
const FADING_UT_S = 0.02;

/**
 * A north that was found beside steel makes the clean field look like the disturbance. The returned function says
 * when to start again: once a field far cleaner than any that bore north out has disagreed with it for a while.
 */
export function createSecondOpinion(firstField, earth) {
  let cleanestUt = strayUt(firstField, earth);
  let disputedS = 0;

  return ({ field, dtS }, gapDeg) => {
    const nowUt = strayUt(field, earth);

    cleanestUt = Math.min(cleanestUt + FADING_UT_S * dtS, gapDeg < AGREEMENT_DEG ? nowUt : Infinity);
    const disputed = nowUt * CLEANER_BY < cleanestUt && gapDeg > 2 * turnOfDeg(nowUt, earth);
    disputedS = disputed ? disputedS + dtS : 0;
    return disputedS > PATIENCE_S;
  };
}
