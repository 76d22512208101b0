const { AndroidConfig, withAndroidManifest, withInfoPlist, withPlugins } = require("expo/config-plugins");

const KEEP_ORIENTATION = "android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY";

// Expo's "portrait" includes upside down, which an iPad follows.
const withoutUpsideDown = (config) =>
  withInfoPlist(config, (plist) => {
    plist.modResults.UISupportedInterfaceOrientations = ["UIInterfaceOrientationPortrait"];
    return plist;
  });

// Without this, Android 16 ignores the lock on tablets and unfolded phones. It has no effect from target SDK 37 on.
const withLockOnLargeScreens = (config) =>
  withAndroidManifest(config, (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
    application.property = [{ $: { "android:name": KEEP_ORIENTATION, "android:value": "true" } }];
    return android;
  });

/** Closes the gaps in the portrait lock, since the sensors' axes do not follow a rotating interface. */
module.exports = (config) => withPlugins(config, [withoutUpsideDown, withLockOnLargeScreens]);
