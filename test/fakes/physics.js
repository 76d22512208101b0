// What a phone's motion sensors would read, for the filter's tests and for the simulated phone.
import { quat, vec3 } from "gl-matrix";

const RADIANS = Math.PI / 180;

/** A seeded source of uniform numbers in [0, 1), by Lehmer's generator. */
export function createRandom(seed) {
  let state = (seed * 7919 + 104_729) % 2_147_483_647;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** A seeded source of standard normal numbers. */
export function createNoise(seed) {
  const random = createRandom(seed);
  return () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}

/** Roll raises the right edge: about the long axis of a flat phone, and about the camera's axis from 45° of tilt on. */
export function splitRoll({ tiltDeg, rollDeg = 0 }) {
  const raised = Math.min(1, Math.max(0, (Math.abs(tiltDeg) - 20) / 25));
  return { aboutTopDeg: rollDeg * (1 - raised), aboutLensDeg: rollDeg * raised };
}

/** The device-to-world quaternion of a pose. Tilt is 0 flat and 90 upright. */
export function attitudeOf({ headingDeg, tiltDeg = 0, rollDeg = 0 }) {
  const { aboutTopDeg, aboutLensDeg } = splitRoll({ tiltDeg, rollDeg });
  const attitude = quat.rotateZ([], [0, 0, 0, 1], -headingDeg * RADIANS);
  quat.rotateX(attitude, attitude, tiltDeg * RADIANS);
  quat.rotateY(attitude, attitude, -aboutTopDeg * RADIANS);
  return quat.rotateZ(attitude, attitude, aboutLensDeg * RADIANS);
}

/** The Earth's field as [east, north, up] in µT. */
export function fieldVector({ strengthUt, dipDeg, declinationDeg = 0 }) {
  const level = strengthUt * Math.cos(dipDeg * RADIANS);
  return [
    level * Math.sin(declinationDeg * RADIANS),
    level * Math.cos(declinationDeg * RADIANS),
    -strengthUt * Math.sin(dipDeg * RADIANS),
  ];
}

/**
 * Returns `sense({ tS, pose, field, noisy })`, which gives the next sample of Sensors.watchMotion.
 * The phone's own attitude takes its north from the field around it, so steel misleads it as it does a real one.
 */
export function createMotionSensors(seed = 1) {
  const noise = createNoise(seed);
  let last = null;

  function rateSince(before, attitude, tS) {
    if (!before || tS <= before.tS) return [0, 0, 0];
    const [x, y, z, w] = quat.multiply([], quat.conjugate([], before.attitude), attitude);
    const sine = Math.hypot(x, y, z);
    return vec3.scale([], [x, y, z], sine && (2 * Math.atan(sine / w)) / sine / (tS - before.tS));
  }

  return ({ tS, pose, field, noisy = true }) => {
    const shake = (vector, size) => (noisy ? vector.map((value) => value + size * noise()) : vector);
    const attitude = attitudeOf(pose);
    const toDevice = quat.conjugate([], attitude);
    const gyro = rateSince(last, attitude, tS);
    last = { attitude, tS };

    const toMagnetic = quat.setAxisAngle([], [0, 0, 1], Math.atan2(field[0], field[1]));
    const wobble = [...shake([0, 0, 0], (0.05 * RADIANS) / 2), 1];
    return {
      tS,
      accel: shake(vec3.transformQuat([], [0, 0, 1], toDevice), 0.003),
      gyro: shake(gyro, 0.1 * RADIANS),
      mag: shake(vec3.transformQuat([], field, toDevice), 0.5),
      attitude: quat.normalize([], quat.multiply([], quat.multiply([], toMagnetic, attitude), wobble)),
    };
  };
}
