import { hasPlatformFeatureAsync } from "expo-device";
import { Accelerometer, Gyroscope, Magnetometer, MagnetometerUncalibrated } from "expo-sensors";
import { Platform } from "react-native";
import { isLocationOn, watchHeadingAccuracy, watchPosition } from "./location.js";
import { watchAcceleration, watchMotion } from "./motion.js";

const hasSensor = (sensor) => () => sensor.isAvailableAsync();
const hasHardware = (name) => () => hasPlatformFeatureAsync(`android.hardware.${name}`);

const PLATFORM_PROBES = {
  android: {
    magnetometer: hasSensor(Magnetometer),
    gps: hasHardware("location.gps"),
    // This feature is the rear camera, the only one that the tools use.
    camera: hasHardware("camera"),
    microphone: hasHardware("microphone"),
  },
  // Magnetometer answers for device motion here, and not for the sensor. No library can tell an iPad without GPS.
  ios: { magnetometer: hasSensor(MagnetometerUncalibrated) },
};
const PROBES = {
  accelerometer: hasSensor(Accelerometer),
  gyroscope: hasSensor(Gyroscope),
  ...PLATFORM_PROBES[Platform.OS],
};

async function listMissing() {
  const present = await Promise.all(Object.values(PROBES).map((probe) => probe().catch(() => false)));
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
