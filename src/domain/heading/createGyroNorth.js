import { mat3, vec3 } from "gl-matrix";
import { wrap180 } from "../angles.js";
import { CLEAN_FIELD_UT, northOfDeg, strayUt, turnOfDeg } from "./fieldDoubt.js";

// The gyroscope: its likely bias, and how heading and bias wander in one second.
const BIAS_DEG_S = 0.4;
const HEADING_WANDER_DEG = 0.3;
const BIAS_WANDER_DEG_S = 0.01;
// Slower than any hand can hold still.
const REST_DEG_S = 0.5;
// The magnetometer: a smaller change is noise, and a reading scatters by this much with tilt and timing.
const NOISE_UT = 0.5;
const SCATTER_UT = 2;
// A disturbance counts as a new one once the field has changed by this much, or in a clean place after this long.
const NEW_DISTURBANCE_UT = 5;
const NEW_DISTURBANCE_S = 60;
// A field that is changing is doubted by as much as it changes in this time.
const CHANGE_DOUBT_S = 1.5;
// Changes come in runs, so each may move the disturbance by this many times its own size.
const CHANGE_RUN = 3;
// Disturbances have heavy tails: this share of a surprise that nothing else explains is put down to one.
const SURPRISE_SHARE = 0.25;

const [NORTH, DRIFT, DISTURBANCE] = [0, 1, 2];
const variance = (state) => state * 4;

/**
 * Finds magnetic north in the frame that the gyroscope carries, by a Kalman filter on three states: north, its drift,
 * and the angle by which steel is turning the field. The third lasts for as long as the field stays the same, so
 * standing beside a girder counts as one bad reading and not as hundreds, while it still reveals the drift.
 */
export function createGyroNorth(firstField, earth) {
  const squareOf = (sidewaysUt) => turnOfDeg(sidewaysUt, earth) ** 2;
  const cleanDoubt = squareOf(CLEAN_FIELD_UT);
  const states = [northOfDeg(firstField), 0, 0];
  // Trails the field by its noise, and so moves only when the field really does.
  const steady = [...firstField];
  let doubt = cleanDoubt + squareOf(strayUt(firstField, earth));
  const spread = [doubt + squareOf(SCATTER_UT), 0, -doubt, 0, BIAS_DEG_S ** 2, 0, -doubt, 0, doubt];
  let fixed = false;

  function predict({ dtS, missedDeg2 }, changeUt, here) {
    const visible = cleanDoubt + squareOf(strayUt(steady, earth)) + squareOf((CHANGE_DOUBT_S * changeUt) / dtS);
    const surprise = wrap180(northOfDeg(steady) - states[NORTH]) ** 2 - visible - spread[variance(NORTH)] - missedDeg2;
    const nextDoubt = visible + SURPRISE_SHARE * Math.max(0, surprise);
    const ageing = (dtS / NEW_DISTURBANCE_S) * (cleanDoubt / nextDoubt);
    const kept = Math.exp(-changeUt / NEW_DISTURBANCE_UT - ageing) * Math.min(1, nextDoubt / doubt);

    // Once north is fixed, the disturbance is no longer expected to average out, so the field cannot pull north back.
    const step = [1, 0, 0, dtS, 1, 0, 0, 0, fixed ? 1 : kept];
    vec3.transformMat3(states, states, step);
    mat3.multiply(spread, mat3.multiply(spread, step, spread), mat3.transpose([], step));
    spread[variance(NORTH)] += HEADING_WANDER_DEG ** 2 * dtS + missedDeg2;
    spread[variance(DRIFT)] += BIAS_WANDER_DEG_S ** 2 * dtS;
    spread[variance(DISTURBANCE)] += nextDoubt - kept ** 2 * doubt + turnOfDeg(CHANGE_RUN * changeUt, here) ** 2;
    doubt = nextDoubt;
  }

  /** Takes in a measurement of the sum of the states that `seen` marks. */
  function correct(seen, measured, sigma) {
    const link = vec3.transformMat3([], seen, spread);
    const total = vec3.dot(link, seen) + sigma ** 2;
    vec3.scaleAndAdd(states, states, link, wrap180(measured - vec3.dot(states, seen)) / total);
    for (let cell = 0; cell < 9; cell += 1) spread[cell] -= (link[cell % 3] * link[Math.floor(cell / 3)]) / total;
  }

  return {
    /** `field` is the mean over the last `dtS`. `missedDeg2` is the variance of turns that fell between samples. */
    update(reading) {
      const { field } = reading;
      const here = { levelUt: Math.hypot(field[0], field[1]) };
      const changeUt = Math.max(0, vec3.distance(field, steady) - NOISE_UT);
      vec3.lerp(steady, steady, field, changeUt / (changeUt + NOISE_UT));
      predict(reading, changeUt, here);
      correct([1, 0, 1], northOfDeg(field), turnOfDeg(SCATTER_UT, here));
      // A gyroscope that reads next to nothing lies at rest, and cannot be drifting by more than it reads.
      if (reading.peakDegS < REST_DEG_S) correct([0, 1, 0], 0, Math.hypot(reading.peakDegS / 2, BIAS_WANDER_DEG_S));
    },

    /** Takes north from a sighting. From then on the field only helps to measure the drift. */
    fix(northDeg, sigmaDeg) {
      const known = sigmaDeg ** 2;
      states[DISTURBANCE] += states[NORTH] - northDeg;
      states[NORTH] = northDeg;
      mat3.set(spread, known, 0, -known, 0, spread[variance(DRIFT)], 0, -known, 0, known + doubt);
      fixed = true;
    },

    northDeg: () => states[NORTH],
    sigmaDeg: () => Math.sqrt(spread[variance(NORTH)]),
    /** How far the field is from the Earth's, in strength, dip and direction, whether or not north is holding. */
    doubtDeg: () => Math.hypot(turnOfDeg(strayUt(steady, earth), earth), wrap180(states[DISTURBANCE])),
  };
}
