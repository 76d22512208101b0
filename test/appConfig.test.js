import { execSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

const envFor = (variant) => ({ ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" });

/** Generates the native projects in a temporary folder, for the files that introspection does not show. */
function readPrebuilt(...paths) {
  const cwd = mkdtempSync(join(tmpdir(), "thumbrule-prebuild-"));
  try {
    for (const name of ["app.config.js", "assets", "package.json", "plugins"])
      cpSync(name, join(cwd, name), { recursive: true });
    symlinkSync(resolve("node_modules"), join(cwd, "node_modules"), "junction");
    execSync("npx expo prebuild --no-install", { cwd, env: envFor(""), stdio: "pipe" });
    return paths.map((path) => readFileSync(join(cwd, path), "utf8"));
  } finally {
    rmSync(cwd, { recursive: true });
  }
}

function introspect(variant) {
  const env = envFor(variant);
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
const { manifest } = release.android.manifest;
const [application] = manifest.application;

test("a release build cannot use the network, and asks only for what the tools need", () => {
  expect(release.removed).toEqual(
    expect.arrayContaining([
      "INTERNET",
      "ACTIVITY_RECOGNITION",
      "FOREGROUND_SERVICE",
      "MODIFY_AUDIO_SETTINGS",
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
    "READ_EXTERNAL_STORAGE",
    "RECEIVE_BOOT_COMPLETED",
    "RECORD_AUDIO",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("the storage permissions end with Android 10", () => {
  const storage = manifest["uses-permission"].filter(({ $ }) => $["android:name"].includes("STORAGE"));
  expect(storage.map(({ $ }) => $["android:maxSdkVersion"])).toEqual(["29", "29"]);
});

test("the store and unsaved photos are left out of backups and transfers", () => {
  const [rules, appDelegate] = readPrebuilt(
    "android/app/src/main/res/xml/data_extraction_rules.xml",
    "ios/Thumbrule/AppDelegate.swift",
  );
  expect(application.$).toMatchObject({
    "android:allowBackup": "false",
    "android:dataExtractionRules": "@xml/data_extraction_rules",
  });
  const [transfer] = rules.match(/<device-transfer>.*<\/device-transfer>/s);
  for (const domain of ["database", "file", "sharedpref"])
    expect(transfer).toContain(`<exclude domain="${domain}" path="."/>`);
  expect(appDelegate).toMatch(
    /didFinishLaunching.*documentDirectory, \.applicationSupportDirectory.*isExcludedFromBackup = true.*let factory/s,
  );
});

test("the interface cannot turn away from the sensors' axes", () => {
  expect(release.plist).toMatchObject({
    UIRequiresFullScreen: true,
    UISupportedInterfaceOrientations: ["UIInterfaceOrientationPortrait"],
  });
  expect(application.activity[0].$["android:screenOrientation"]).toBe("portrait");
  expect(application.property).toEqual([
    { $: { "android:name": "android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY", "android:value": "true" } },
  ]);
});

test.each(["camera", "camera.autofocus", "location", "microphone"])(
  "Android does not require the %s feature",
  (name) => {
    expect(manifest["uses-feature"]).toContainEqual({
      $: { "android:name": `android.hardware.${name}`, "android:required": "false" },
    });
  },
);

test("iOS starts JavaScript without waiting for a scene, so that a geofence can wake the closed app", () => {
  expect(release.plist.UIApplicationSceneManifest).toBeUndefined();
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
  expect(release.plist.UIBackgroundModes).toEqual(["audio", "location"]);
});
