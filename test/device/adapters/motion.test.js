import { createHeadingFilter } from "../../../src/domain/heading/createHeadingFilter.js";
import { pointingOf } from "../../../src/domain/heading/pointing.js";
import { onPlatform } from "../../support/onPlatform.js";

jest.mock("expo-sensors", () => require("../../support/expoSensorsDouble.js"));
jest.mock("expo-location", () => ({ Accuracy: {} }));

const load = (os) =>
  onPlatform(os, () => ({ ...require("expo-sensors"), ...require("../../../src/device/adapters/sensors.js") }));
const rotation = (degrees, timestamp) => {
  const [alpha, beta, gamma] = degrees.map((angle) => (angle * Math.PI) / 180);
  return { alpha, beta, gamma, timestamp };
};
const close = (values) => values.map((value) => expect.closeTo(value, 2));

// A phone facing east with its camera 45° above the horizon, in a field of 20 µT north and 40 µT down, as each
// platform reports it.
const RAW = {
  android: {
    accel: { x: 0, y: 0.7071, z: -0.7071 },
    euler: [90, 45, 180],
    rate: { alpha: 5.73, beta: 11.46, gamma: 17.19 },
    intervalMs: 10,
  },
  ios: {
    accel: { x: 0, y: -0.7071, z: 0.7071 },
    euler: [0, 45, 180],
    rate: { alpha: 17.19, beta: 11.46, gamma: 5.73 },
    intervalMs: 16,
  },
};

describe.each(Object.entries(RAW))("on %s", (os, raw) => {
  function watch() {
    const phone = load(os);
    const samples = [];
    const stop = phone.sensors.watchMotion((sample) => samples.push(sample));
    function report(motion, timestamp = 100) {
      phone.DeviceMotion.emit(motion);
      phone.Accelerometer.emit({ ...raw.accel, timestamp });
      return samples.at(-1);
    }
    return { ...phone, report, stop };
  }

  test("raw values become the same sample and the same attitude", () => {
    const { Magnetometer, Gyroscope, report } = watch();
    Magnetometer.emit({ x: -20, y: -28.28, z: 28.28, timestamp: 100 });
    Gyroscope.emit({ x: 0.1, y: 0.2, z: 0.3, timestamp: 100 });
    const sample = report({ rotation: rotation(raw.euler, 100), rotationRate: { ...raw.rate, timestamp: 100 } });

    const sight = { azimuthDeg: expect.closeTo(90, 1), altitudeDeg: expect.closeTo(45, 1) };
    expect(sample).toMatchObject({ tS: 100, accel: close([0, 0.7071, -0.7071]), gyro: close([0.1, 0.2, 0.3]) });
    expect(pointingOf(sample.attitude, 0).sight).toEqual(sight);
    expect(pointingOf(createHeadingFilter().update(sample).attitude, 0).sight).toEqual(sight);
  });

  test.each([
    ["missing", {}],
    ["left from the last visit", { rotation: rotation(raw.euler, 40) }],
    ["exactly upright", { rotation: rotation([10, 90, 0], 100) }],
    ["NaN", { rotation: rotation([10, NaN, 0], 100) }],
  ])("a rotation that is %s gives no attitude", (_, motion) => {
    expect(watch().report(motion)).toMatchObject({ attitude: null, gyro: null, mag: null });
  });

  test("a sample that was overtaken is dropped", () => {
    const { report } = watch();
    expect([100, 100.032, 100.016, 100.048].map((tS) => report({}, tS).tS)).toEqual([100, 100.032, 100.032, 100.048]);
  });

  test("sets the rate, and leaves nothing subscribed", () => {
    const { Accelerometer, DeviceMotion, Gyroscope, Magnetometer, stop } = watch();
    expect(DeviceMotion.intervalMs).toBe(raw.intervalMs);
    stop();
    expect([Accelerometer, DeviceMotion, Gyroscope, Magnetometer].filter((sensor) => sensor.hasListeners())).toEqual(
      [],
    );
  });
});

test("on Android, the sensors that DeviceMotion restarts by itself are stopped again", () => {
  jest.useFakeTimers();
  const { sensors, DeviceMotion } = load("android");
  sensors.watchMotion(() => {})();
  const [, onChange] = require("react-native").AppState.addEventListener.mock.lastCall;

  onChange("active");
  expect(DeviceMotion.hasListeners()).toBe(true);
  jest.advanceTimersByTime(100);
  expect(DeviceMotion.hasListeners()).toBe(false);
  jest.useRealTimers();
});
