const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

const LAYERS = ["navigation", "screens", "components", "hooks", "state", "domain", "utils"];
const DEVICE_LIBRARIES = [
  "expo-*",
  "!expo-font",
  "!expo-status-bar",
  "@notifee/*",
  "@react-native-async-storage/*",
  "@react-native-community/*",
  "react-native-view-shot",
];

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
    message: `Imports run down this list: ${LAYERS.join(", ")}.`,
  })),
  {
    target: ["./App.js", ...LAYERS.map((layer) => `./src/${layer}`)],
    from: "./src/device",
    message: "The device is handed in by the entry.",
  },
  { target: "./dev", from: "./src/device/adapters", message: "Only index.js imports an adapter." },
  { target: "./src/device", from: LAYERS.slice(0, 5).map((layer) => `./src/${layer}`) },
  { target: ["./src", "./App.js", "./index.js"], from: ["./dev", "./test", "./bench"] },
];

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "ios", "android", "test-results"] },
  expo,
  {
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones }],
      "no-restricted-syntax": [
        "error",
        {
          selector: "ImportDeclaration[source.value=/^\\.(?!.*\\.(js|json|css|png)$)/]",
          message: "Name the extension, so that plain Node can load the file too.",
        },
      ],
      "no-restricted-properties": [
        "error",
        { object: "StyleSheet", property: "absoluteFillObject", message: "It no longer exists: use absoluteFill." },
        { object: "Intl", property: "PluralRules", message: "Hermes lacks it." },
        { object: "Intl", property: "RelativeTimeFormat", message: "Hermes lacks it." },
        { property: "formatToParts", message: "Hermes lacks it on iOS." },
        { property: "toSorted", message: "Hermes lacks it." },
      ],
    },
  },
  {
    files: ["App.js", "src/**"],
    ignores: ["src/device/adapters/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: DEVICE_LIBRARIES, message: "Only an adapter imports a device library." }] },
      ],
    },
  },
  {
    files: ["src/domain/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { group: ["react*", "expo*", "@react*", "@notifee/*", "zustand"], message: "The domain is pure." },
          ],
        },
      ],
    },
  },
  {
    files: ["*.js", ".ci/**", "plugins/**", "bench/**", "test/**", "dev/*.js"],
    languageOptions: { globals: globals.node },
  },
  { files: ["test/**"], ignores: ["test/e2e/**", "test/fakes/**"], languageOptions: { globals: globals.jest } },
]);
