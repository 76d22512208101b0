const { withAndroidManifest, withInfoPlist, withPlugins } = require("expo/config-plugins");

// Android 11, which is level 30, saves photos without a permission.
const withStorageUpToAndroid10 = (config) =>
  withAndroidManifest(config, (android) => {
    for (const { $: permission } of android.modResults.manifest["uses-permission"]) {
      if (!permission["android:name"].endsWith("_EXTERNAL_STORAGE")) continue;
      Object.assign(permission, { "android:maxSdkVersion": "29", "tools:replace": "android:maxSdkVersion" });
    }
    return android;
  });

// expo-task-manager adds this mode, which geofencing does not use.
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (plist) => {
    plist.modResults.UIBackgroundModes = plist.modResults.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return plist;
  });

/** Gives up access that the libraries declare, where `blockedPermissions` cannot. */
module.exports = (config) => withPlugins(config, [withStorageUpToAndroid10, withoutBackgroundFetch]);
