import { quat, vec3 } from "gl-matrix";
import { RADIANS, wrap180 } from "../angles.js";
import { smoothingShare } from "../smoothing.js";
import { createCaseMagnetFinder } from "./createCaseMagnetFinder.js";
import { createEarthGuess } from "./createEarthGuess.js";
import { createGyroCompass } from "./createGyroCompass.js";
import { createPlainCompass } from "./createPlainCompass.js";
import { createTiltTracker, isSound } from "./createTiltTracker.js";
import { turnOfDeg } from "./fieldDoubt.js";

// Corrections to north are eased in. The phone's own turning is not delayed by this.
const EASE_S = 0.2;
// The World Magnetic Model's caution zone.
const NEAR_POLE_UT = 6;
// Without the model, a steady disturbance cannot be seen at all.
const NO_MODEL_DEG = 4;
const STEEL_UT = { on: 9, off: 6 };

/**
 * The one filter behind the rose and the camera view. `update(sample)` takes a sample of Sensors.watchMotion and
 * returns the same object each time: `attitude` (device to east, magnetic north, up), `uncertaintyDeg` (two standard
 * deviations), `trouble` (null, "steel" or "pole"), `aligned`, and `ready`, which is false until there is a north.
 */
export function createHeadingFilter() {
  const result = { ready: false, attitude: [0, 0, 0, 1], uncertaintyDeg: 180, trouble: null, aligned: false };
  const tilt = createTiltTracker();
  const field = [0, 0, 0];
  const turn = [0, 0, 0, 1];
  let earth = createEarthGuess();
  let [compass, findMagnet, magnet] = [null, null, null];
  let [northDeg, doubtDeg] = [0, 0];

  function restart() {
    compass = null;
    Object.assign(result, { ready: false, aligned: false });
  }

  function levelField(mag, dtS) {
    if (!isSound(mag) || vec3.squaredLength(mag) === 0) return null;
    const found = findMagnet(tilt.attitude, mag, dtS);
    if (found) {
      // North was found with the magnet's pull in it, so it is found again.
      if (vec3.distance(found, magnet) > STEEL_UT.off && !result.aligned) compass = null;
      magnet = found;
    }
    vec3.transformQuat(field, vec3.subtract(field, mag, magnet), tilt.attitude);
    earth.learn?.(field, dtS);
    return field;
  }

  function findTrouble() {
    if (earth.levelUt < NEAR_POLE_UT) return earth.learn ? "steel" : "pole";
    return doubtDeg > turnOfDeg(result.trouble ? STEEL_UT.off : STEEL_UT.on, earth) ? "steel" : null;
  }

  function update(sample) {
    const dtS = tilt.update(sample);
    if (dtS === 0) return result;
    if (dtS === Infinity) [findMagnet, magnet] = [createCaseMagnetFinder(), [0, 0, 0]];
    const rateRadS = tilt.rateRadS();
    const hasGyro = rateRadS !== null;
    if (dtS === Infinity || (compass && hasGyro !== Boolean(compass.fix))) restart();

    const levelled = levelField(sample.mag, dtS);
    if (compass) compass.add(levelled, rateRadS, dtS);
    else if (levelled) compass = (hasGyro ? createGyroCompass : createPlainCompass)(levelled, earth);

    if (compass) {
      const sinceS = result.ready ? dtS : Infinity;
      northDeg += wrap180(compass.northDeg() - northDeg) * (hasGyro ? smoothingShare(sinceS, EASE_S) : 1);
      doubtDeg += (compass.doubtDeg() - doubtDeg) * smoothingShare(sinceS, 1);
      result.uncertaintyDeg = Math.min(180, 2 * Math.hypot(compass.sigmaDeg(), earth.learn ? NO_MODEL_DEG : 0));
      result.trouble = findTrouble();
      result.ready = true;
    }
    quat.multiply(result.attitude, quat.setAxisAngle(turn, [0, 0, 1], northDeg * RADIANS), tilt.attitude);
    return result;
  }

  return {
    update,
    /** Forgets north, and with it any alignment. */
    restart,

    /** Tells the filter what an undisturbed field is like here. It starts again. */
    setEarthField({ strengthUt, dipDeg }) {
      earth = { levelUt: strengthUt * Math.cos(dipDeg * RADIANS), downUt: strengthUt * Math.sin(dipDeg * RADIANS) };
      restart();
    },

    /** Adds `errorDeg` to the heading and holds it on the gyroscope. Returns false if there is none to hold it on. */
    align(errorDeg, uncertaintyDeg) {
      if (!compass?.fix) return false;
      northDeg -= errorDeg;
      compass.fix(northDeg, uncertaintyDeg / 2);
      result.aligned = true;
      return true;
    },
  };
}
