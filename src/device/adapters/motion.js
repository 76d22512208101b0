import { Accelerometer, DeviceMotion, Gyroscope, Magnetometer } from "expo-sensors";
import { quat } from "gl-matrix";
import { AppState, Platform } from "react-native";
import { RADIANS } from "../../domain/angles.js";
import { shareStream } from "../../utils/shareStream.js";

const isIos = Platform.OS === "ios";
// Android only drops samples, on display frames, so that asking for 16 ms there gives 40 Hz.
const INTERVAL_MS = isIos ? 16 : 10;
// Closer to upright than this, the platforms' Euler angles are wrong or NaN.
const MAX_PITCH = 89.9 * RADIANS;
const MAX_AGE_S = { gyro: 0.5, mag: 1, attitude: 0.05 };

function listen(sensor, listener) {
  sensor.setUpdateInterval(INTERVAL_MS);
  const subscription = sensor.addListener(listener);
  return () => subscription.remove();
}

function toAttitude({ alpha, beta, gamma }) {
  // Alpha is zero with the top edge to north on Android, and with the right edge to north on iOS.
  const attitude = quat.rotateZ([], [0, 0, 0, 1], isIos ? alpha + Math.PI / 2 : alpha);
  return quat.rotateY(attitude, quat.rotateX(attitude, attitude, beta), gamma);
}

// Once DeviceMotion has been used, Android restarts its five sensors on every return to the foreground, listener or
// not. Only adding and removing a listener stops them again.
let leakWatch = null;
function stopLeakedSensors() {
  leakWatch ??= AppState.addEventListener("change", (state) => {
    if (state === "active" && !DeviceMotion.hasListeners())
      setTimeout(
        listen(DeviceMotion, () => {}),
        100,
      );
  });
}

export const watchAcceleration = shareStream((emit) => {
  let lastS = -Infinity;
  return listen(Accelerometer, ({ x, y, z, timestamp }) => {
    // iOS sends samples from a concurrent queue, so one can overtake another.
    if (timestamp < lastS) return;
    lastS = timestamp;
    emit({ tS: timestamp, accel: isIos ? [-x, -y, -z] : [x, y, z] });
  });
});

export const watchMotion = shareStream((emit) => {
  const latest = {};
  function keep(name, tS, value) {
    if (!(tS <= latest[name]?.tS)) latest[name] = { tS, value };
  }
  const keepVector =
    (name) =>
    ({ x, y, z, timestamp }) =>
      keep(name, timestamp, [x, y, z]);
  // Android's DeviceMotion comes from a cache that may be left from the last visit.
  const fresh = (name, tS) => (tS - latest[name]?.tS <= MAX_AGE_S[name] ? latest[name].value : null);

  const stops = [
    listen(Magnetometer, keepVector("mag")),
    listen(DeviceMotion, ({ rotation, rotationRate: rate }) => {
      if (Math.abs(rotation?.beta) < MAX_PITCH) keep("attitude", rotation.timestamp, toAttitude(rotation));
      // Gyroscope is raw on iOS; only these rates have the bias removed, as Android's have. They come as z, y, x.
      if (isIos && rate)
        keep("gyro", rate.timestamp, [rate.gamma * RADIANS, rate.beta * RADIANS, rate.alpha * RADIANS]);
    }),
    watchAcceleration(({ tS, accel }) =>
      emit({ tS, accel, gyro: fresh("gyro", tS), mag: fresh("mag", tS), attitude: fresh("attitude", tS) }),
    ),
  ];
  if (!isIos) {
    stops.push(listen(Gyroscope, keepVector("gyro")));
    stopLeakedSensors();
  }
  return () => stops.forEach((stop) => stop());
});
