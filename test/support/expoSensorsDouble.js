// expo-sensors' sensors as far as the adapters use them. A test emits each platform's raw events on them.
import { createEmitter } from "../fakes/createEmitter.js";

function createSensor() {
  const events = createEmitter();
  const sensor = {
    available: true,
    emit: events.emit,
    addListener: (listener) => ({ remove: events.watch(listener) }),
    hasListeners: () => events.count() > 0,
    setUpdateInterval: (intervalMs) => Object.assign(sensor, { intervalMs }),
    isAvailableAsync: async () => sensor.available,
  };
  return sensor;
}

export const [Accelerometer, DeviceMotion, Gyroscope, Magnetometer, MagnetometerUncalibrated] = Array.from(
  { length: 5 },
  createSensor,
);
