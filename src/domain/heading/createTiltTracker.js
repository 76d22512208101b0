import { quat, vec3 } from "gl-matrix";
import { smoothingShare } from "../smoothing.js";

const UP = [0, 0, 1];
/** After a longer silence, the phone may have turned any way. */
const MAX_GAP_S = 1;
// How fast tilt follows its reference. The phone's own attitude is free of hand and walking jolts; gravity is not.
const FOLLOW_S = { attitude: 0.1, gravityWithGyro: 1, gravity: 0.3 };
// The phone's attitude is dropped while gravity disagrees with it by this much on average, about 20°.
const MAX_DISAGREEMENT_G = 0.35;

/** Whether a sample's vector is there and holds no NaN. */
export const isSound = (vector) =>
  vector != null && Number.isFinite(vector[0] + vector[1] + vector[2] + (vector[3] ?? 0));

/**
 * Follows the phone's attitude without a compass: the tilt is true, and the heading starts anywhere and then moves
 * only as the gyroscope says. `update(sample)` takes a sample of Sensors.watchMotion, changes `attitude` in place, and
 * returns the seconds since the last one: 0 if the sample was unusable, Infinity if tracking started afresh.
 */
export function createTiltTracker() {
  const attitude = [0, 0, 0, 1];
  const [up, gravity, disagreement, axis, turn] = [
    [0, 0, 0],
    [0, 0, 0],
    [0, 0, 0],
    [0, 0, 0],
    [0, 0, 0, 1],
  ];
  let lastS = null;
  let lastSpin = null;

  // A rate that drops out for a moment is better held than taken for zero.
  const hasGyro = () => lastSpin !== null && Math.abs(lastS - lastSpin.tS) < MAX_GAP_S / 2;

  function spin(gyro, dtS) {
    const rate = vec3.length(gyro);
    if (rate > 0)
      quat.multiply(attitude, attitude, quat.setAxisAngle(turn, vec3.scale(axis, gyro, 1 / rate), rate * dtS));
  }

  /** Leaves "up" by the phone's own attitude in `up`, and says whether gravity bears it out. */
  function readOwnUp(sample, dtS) {
    if (!isSound(sample.attitude)) return false;
    vec3.transformQuat(up, UP, quat.conjugate(turn, sample.attitude));
    vec3.lerp(disagreement, disagreement, vec3.subtract(gravity, sample.accel, up), smoothingShare(dtS, 1));
    return vec3.length(disagreement) < MAX_DISAGREEMENT_G;
  }

  /** Tips the attitude about a level axis, which leaves its heading alone. */
  function level(deviceUp, share) {
    vec3.transformQuat(axis, deviceUp, attitude);
    vec3.normalize(axis, vec3.lerp(axis, UP, axis, share));
    // Half-way quaternion from `axis` to UP. gl-matrix's rotationTo ignores turns under 0.08°, which would leave a dead band.
    if (axis[2] < -0.999999) quat.set(turn, 1, 0, 0, 0);
    else quat.set(turn, axis[1], -axis[0], 0, 1 + axis[2]);
    quat.normalize(attitude, quat.multiply(attitude, turn, attitude));
  }

  function update(sample) {
    const elapsedS = lastS === null ? Infinity : sample.tS - lastS;
    const dtS = Math.abs(elapsedS) > MAX_GAP_S ? Infinity : elapsedS;
    if (!(dtS > 0) || !Number.isFinite(sample.tS) || !isSound(sample.accel) || vec3.length(sample.accel) === 0)
      return 0;
    lastS = sample.tS;

    if (isSound(sample.gyro)) lastSpin = sample;
    if (hasGyro() && dtS < Infinity) spin(lastSpin.gyro, dtS);
    if (readOwnUp(sample, dtS)) level(up, smoothingShare(dtS, FOLLOW_S.attitude));
    else level(sample.accel, smoothingShare(dtS, hasGyro() ? FOLLOW_S.gravityWithGyro : FOLLOW_S.gravity));
    return dtS;
  }

  return { attitude, update, rateRadS: () => (hasGyro() ? vec3.length(lastSpin.gyro) : null) };
}
