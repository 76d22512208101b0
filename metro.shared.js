const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** The bundler settings of both entries: the phone's at the root and the browser's in dev/. */
module.exports = (projectRoot) =>
  withNativeWind(
    { ...getDefaultConfig(projectRoot), watchFolders: [__dirname] },
    {
      input: path.join(__dirname, "global.css"),
      configPath: path.join(__dirname, "tailwind.config.js"),
      // NativeWind's default of 14 would shrink a 56 pt target to 49 pt on a phone.
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    },
  );
