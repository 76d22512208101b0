import { execSync } from "node:child_process";

function introspect(variant) {
  const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const { android, ios } = JSON.parse(execSync("npx expo config --type introspect --json", { env }))._internal
    .modResults;
  const declared = android.manifest.manifest["uses-permission"].map(({ $ }) => $);
  const names = (removed) =>
    declared
      .filter((entry) => (entry["tools:node"] === "remove") === removed)
      .map((entry) => entry["android:name"].split(".").at(-1));
  return { android, plist: ios.infoPlist, granted: names(false), removed: names(true) };
}

const release = introspect("");

test("a release build cannot use the network or the backup, and asks only for what the tools need", () => {
  expect(release.android.manifest.manifest.application[0].$["android:allowBackup"]).toBe("false");
  expect(release.removed).toEqual(
    expect.arrayContaining([
      "INTERNET",
      "ACTIVITY_RECOGNITION",
      "READ_MEDIA_IMAGES",
      "READ_MEDIA_VISUAL_USER_SELECTED",
      "SCHEDULE_EXACT_ALARM",
    ]),
  );
  expect(release.granted.sort()).toEqual([
    "ACCESS_BACKGROUND_LOCATION",
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "HIGH_SAMPLING_RATE_SENSORS",
    "MODIFY_AUDIO_SETTINGS",
    "READ_EXTERNAL_STORAGE",
    "RECEIVE_BOOT_COMPLETED",
    "RECORD_AUDIO",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("a development build can reach Metro", () => {
  expect(introspect("development").granted).toContain("INTERNET");
});

test("Android's store is raised to 64 MB, and its barcode scanner left out", () => {
  const property = (name) => release.android.gradleProperties.find(({ key }) => key === name).value;
  expect([property("AsyncStorage_db_size_in_MB"), property("expo.camera.barcode-scanner-enabled")]).toEqual([
    "64",
    "false",
  ]);
});

test("Android links no room scanner, and builds the camera from source", () => {
  const { modules, configuration } = JSON.parse(
    execSync("npx expo-modules-autolinking resolve --platform android --json"),
  );
  expect(modules.map(({ packageName }) => packageName)).not.toContain("expo-roomplan");
  expect(configuration.buildFromSource).toEqual(["expo-camera"]);
});

test("every iOS usage text is our own, and the background modes are set", () => {
  const needs = [
    "Camera",
    "Microphone",
    "Motion",
    "PhotoLibrary",
    "PhotoLibraryAdd",
    "LocationWhenInUse",
    "LocationAlwaysAndWhenInUse",
  ];
  for (const need of needs) expect(release.plist[`NS${need}UsageDescription`]).toMatch(/^Thumbrule /);
  expect(release.plist.UIBackgroundModes).toEqual(expect.arrayContaining(["audio", "location"]));
});
