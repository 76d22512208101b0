import { slopeDeg } from "./faces.js";

const WARM_UP_S = 0.25;
const EVERY_S = 0.1;
// A little over half a step, so that a value between two digits does not flicker.
const HOLD_DEG = 0.07;
const LEFT_LEVEL_DEG = 0.15;

const toTenth = (angleDeg) => Math.round(angleDeg * 10) / 10 || 0;

/**
 * Returns `read(tS, tilt)`. At most ten times a second, and only on a change, that gives the figures to show:
 * `{ face, anglesDeg, slopeDeg, isLevel, arrived }`. `arrived` is true once for each approach to 0.0°.
 */
export function createLevelReadout() {
  let shown = null;
  let dueS = Infinity;
  let away = true;

  return (tS, { face, anglesDeg: exactDeg }) => {
    dueS = Math.min(dueS, tS + WARM_UP_S);
    if (tS < dueS) return null;

    const heldDeg = shown?.face === face ? shown.anglesDeg : [];
    const anglesDeg = exactDeg.map((angleDeg, index) =>
      Math.abs(angleDeg - heldDeg[index]) < HOLD_DEG ? heldDeg[index] : toTenth(angleDeg),
    );
    if (anglesDeg.every((angleDeg, index) => angleDeg === heldDeg[index])) return null;

    const isLevel = anglesDeg.every((angleDeg) => angleDeg === 0);
    shown = { face, anglesDeg, slopeDeg: slopeDeg(anglesDeg), isLevel, arrived: isLevel && away };
    away = !isLevel && (away || shown.slopeDeg > LEFT_LEVEL_DEG);
    dueS = tS + EVERY_S;
    return shown;
  };
}
