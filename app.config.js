const { version } = require("./package.json");

// A development build loads its JavaScript from Metro over the network. No other build may use the network.
const isDevelopmentBuild = process.env.APP_VARIANT === "development";
const androidPermissions = (...names) => names.map((name) => `android.permission.${name}`);

const usage = {
  camera: "Thumbrule uses the camera to show bearings over the view, to measure, to magnify and to take your photos.",
  location: "Thumbrule uses your position for true north, the sun and moon, distances and job sites.",
  backgroundLocation: "Thumbrule notices when you leave a job site with the timer running, so that it can remind you.",
  microphone: "Thumbrule measures how loud it is. It keeps only the level, never the sound.",
  motion: "Thumbrule reads the motion sensors for the compass, the level and the tape.",
  photos: "Thumbrule keeps the photos you take with it in an album of their own.",
  savePhotos: "Thumbrule saves the photos you take with it to your gallery.",
};

module.exports = {
  name: "Thumbrule",
  slug: "thumbrule",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: "app.thumbrule",
    supportsTablet: true,
    // The sensors' axes do not follow a rotating interface, and an iPad holds portrait only in full screen.
    requireFullScreen: true,
    infoPlist: { UIBackgroundModes: ["audio"], ITSAppUsesNonExemptEncryption: false },
  },
  android: {
    package: "app.thumbrule",
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#095DD0",
    },
    permissions: androidPermissions("HIGH_SAMPLING_RATE_SENSORS", "RECEIVE_BOOT_COMPLETED"),
    blockedPermissions: androidPermissions(
      "ACTIVITY_RECOGNITION",
      "READ_MEDIA_IMAGES",
      "READ_MEDIA_VIDEO",
      "READ_MEDIA_AUDIO",
      "READ_MEDIA_VISUAL_USER_SELECTED",
      "SCHEDULE_EXACT_ALARM",
      "ACCESS_NOTIFICATION_POLICY",
      "FOREGROUND_SERVICE",
      "MODIFY_AUDIO_SETTINGS",
      ...(isDevelopmentBuild ? [] : ["INTERNET", "SYSTEM_ALERT_WINDOW"]),
    ),
  },
  plugins: [
    "expo-font",
    "expo-asset",
    "expo-localization",
    "@react-native-community/datetimepicker",
    ["expo-sensors", { motionPermission: usage.motion }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: usage.location,
        locationAlwaysAndWhenInUsePermission: usage.backgroundLocation,
        locationAlwaysPermission: usage.backgroundLocation,
        motionUsagePermission: usage.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    [
      "expo-camera",
      { cameraPermission: usage.camera, microphonePermission: usage.microphone, barcodeScannerEnabled: false },
    ],
    ["expo-audio", { microphonePermission: usage.microphone, enableBackgroundPlayback: false }],
    [
      "expo-media-library",
      {
        photosPermission: usage.photos,
        savePhotosPermission: usage.savePhotos,
        granularPermissions: [],
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 160,
        backgroundColor: "#F2F2F7",
        dark: { backgroundColor: "#000000" },
      },
    ],
    [
      "expo-build-properties",
      {
        // Xcode 27 needs `enableSceneSupport`, under which a geofence that wakes the closed app starts no JavaScript.
        ios: { deploymentTarget: "17.0" },
        android: { extraMavenRepos: ["../../node_modules/@notifee/react-native/android/libs"] },
      },
    ],
    "./plugins/withOptionalHardware.js",
    "./plugins/withoutBackups.js",
    "./plugins/withoutSpareAccess.js",
    "./plugins/withStorageSize.js",
    "./plugins/withUprightOnly.js",
  ],
};
