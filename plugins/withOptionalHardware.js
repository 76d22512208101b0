const { withAndroidManifest } = require("expo/config-plugins");

const HARDWARE = ["camera", "camera.autofocus", "location", "microphone"];

/** Android's permissions imply that this hardware is required, which hides the app from a device that lacks any. */
module.exports = (config) =>
  withAndroidManifest(config, (android) => {
    android.modResults.manifest["uses-feature"] = HARDWARE.map((name) => ({
      $: { "android:name": `android.hardware.${name}`, "android:required": "false" },
    }));
    return android;
  });
