import { onPlatform } from "../../support/onPlatform.js";

// What Android's PackageManager lists. On iOS, expo-device answers false for every feature.
let mockFeatures;
const FEATURES = {
  camera: "android.hardware.camera",
  gps: "android.hardware.location.gps",
  microphone: "android.hardware.microphone",
};
const LESSER_FEATURES = ["android.hardware.camera.any", "android.hardware.camera.front", "android.hardware.location"];

jest.mock("expo-device", () => ({ hasPlatformFeatureAsync: async (name) => mockFeatures.includes(name) }));
jest.mock("expo-location", () => ({ Accuracy: {} }));
jest.mock("expo-sensors", () => require("../../support/expoSensorsDouble.js"));

function load(os, { without } = {}) {
  const features = [...Object.values(FEATURES), ...LESSER_FEATURES].filter((name) => name !== FEATURES[without]);
  mockFeatures = os === "android" ? features : [];
  return onPlatform(os, () => ({ ...require("expo-sensors"), ...require("../../../src/device/adapters/sensors.js") }));
}

test.each(["android", "ios"])("on %s, a full phone lacks nothing", async (os) => {
  expect(await load(os).sensors.listMissing()).toEqual([]);
});

test.each(Object.keys(FEATURES))("an Android device reports a missing %s", async (without) => {
  expect(await load("android", { without }).sensors.listMissing()).toEqual([without]);
});

test.each([
  ["android", "Magnetometer"],
  ["ios", "MagnetometerUncalibrated"],
])("on %s, %s knows whether there is a magnetometer", async (os, sensor) => {
  const phone = load(os);
  phone[sensor].available = false;
  expect(await phone.sensors.listMissing()).toEqual(["magnetometer"]);
});
