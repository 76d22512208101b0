import { vec3 } from "gl-matrix";
import { clamp } from "../../utils/numbers.js";
import { smoothingShare } from "../smoothing.js";

const EARTH_RANGE_UT = [22, 67];
const MEMORY_S = 30;

/** Without a position there is no model, so the mean of the fields met lately stands for the Earth's. */
export function createEarthGuess() {
  let watchedS = 0;
  const earth = {
    levelUt: 0,
    downUt: 0,
    learn(field, dtS) {
      const stepS = Math.min(dtS, 0.2);
      watchedS += stepS;
      const share = Math.max(stepS / watchedS, smoothingShare(stepS, MEMORY_S));
      const scale = clamp(vec3.length(field), ...EARTH_RANGE_UT) / (vec3.length(field) || 1);
      earth.levelUt += (Math.hypot(field[0], field[1]) * scale - earth.levelUt) * share;
      earth.downUt += (-field[2] * scale - earth.downUt) * share;
    },
  };
  return earth;
}
