import { mat3, vec3 } from "gl-matrix";
import { smoothingShare } from "../smoothing.js";

const STEP_S = 0.195;
const MEMORY_S = 20;
const MIN_WATCH_S = 3;
// Keeps the answer at zero along an axis that the phone has not been turned across.
const RIDGE = 0.01;
// A magnet is believed once it explains this much of the field's swing, and this many times what it leaves over.
const MIN_SWING_UT = 3;
const MIN_ADVANTAGE = 3;

/**
 * Finds a field that turns with the phone, such as a magnetic case's, which the phone has not calibrated away.
 * It fits levelled field = constant + rotation × magnet by least squares over the last turns.
 * The returned function takes one raw reading, and gives the magnet in device axes, or null if it has no new evidence.
 */
export function createCaseMagnetFinder() {
  const mean = { rotation: new Array(9).fill(0), inPhone: [0, 0, 0], inWorld: [0, 0, 0], square: 0 };
  let [watchedS, skippedS] = [0, 0];

  return (attitude, mag, sampleS) => {
    const dtS = skippedS + Math.min(sampleS, STEP_S);
    skippedS = dtS < STEP_S ? dtS : 0;
    if (skippedS) return null;
    watchedS += dtS;
    const share = Math.max(dtS / watchedS, smoothingShare(dtS, MEMORY_S));
    const rotation = mat3.fromQuat([], attitude);
    mat3.multiplyScalarAndAdd(mean.rotation, mean.rotation, mat3.subtract([], rotation, mean.rotation), share);
    vec3.lerp(mean.inPhone, mean.inPhone, mag, share);
    vec3.lerp(mean.inWorld, mean.inWorld, vec3.transformMat3([], mag, rotation), share);
    mean.square += (vec3.squaredLength(mag) - mean.square) * share;

    const back = mat3.transpose([], mean.rotation);
    const pull = vec3.subtract([], mean.inPhone, vec3.transformMat3([], mean.inWorld, back));
    const turning = mat3.subtract(
      [],
      mat3.multiplyScalar([], mat3.identity([]), 1 + RIDGE),
      mat3.multiply([], back, mean.rotation),
    );
    const magnet = vec3.transformMat3([], pull, mat3.invert(turning, turning));

    const explained = vec3.dot(magnet, pull);
    const leftOver = mean.square - vec3.squaredLength(mean.inWorld) - explained;
    return watchedS > MIN_WATCH_S && explained > Math.max(MIN_SWING_UT ** 2, MIN_ADVANTAGE ** 2 * leftOver)
      ? magnet
      : null;
  };
}
