const path = require("node:path");
const postcss = require("postcss");
const tailwind = require("tailwindcss");
const { cssToReactNativeRuntimeOptions } = require("nativewind/dist/metro/common");
const { cssToReactNativeRuntime } = require("react-native-css-interop/dist/css-to-rn");

/** Fixes the time zone, and compiles the classes as Metro does for a phone, so that tests see the native styles. */
module.exports = async () => {
  process.env.TZ = "Europe/Berlin";
  process.env.NATIVEWIND_OS = "ios";
  const { css } = await postcss(tailwind(path.join(__dirname, "../../tailwind.config.js"))).process(
    "@tailwind base; @tailwind utilities;",
    { from: undefined },
  );
  process.env.NATIVE_STYLES = JSON.stringify(
    cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }),
  );
};
