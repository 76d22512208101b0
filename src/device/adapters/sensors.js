import { Accelerometer, Gyroscope, Magnetometer, MagnetometerUncalibrated } from "expo-sensors";
import { Platform } from "react-native";
import { isLocationOn, watchHeadingAccuracy, watchPosition } from "./location.js";
import { watchAcceleration, watchMotion } from "./motion.js";

// The libraries cannot say whether a phone has GPS, a camera or a microphone. Each reports its failure when started.
const PROBES = {
  accelerometer: Accelerometer,
  gyroscope: Gyroscope,
  // On iOS, Magnetometer answers for device motion and not for the sensor.
  magnetometer: Platform.OS === "ios" ? MagnetometerUncalibrated : Magnetometer,
};

async function listMissing() {
  const present = await Promise.all(
    Object.values(PROBES).map((sensor) => sensor.isAvailableAsync().catch(() => false)),
  );
  return Object.keys(PROBES).filter((_, index) => !present[index]);
}

export const sensors = {
  listMissing,
  watchAcceleration,
  watchMotion,
  isLocationOn,
  watchPosition,
  watchHeadingAccuracy,
};
