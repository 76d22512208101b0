const expoPreset = require("jest-expo/jest-preset");

const SCRIPTS = "\\.[jt]sx?$";
const [, babelOptions] = expoPreset.transform[SCRIPTS];

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/src", "<rootDir>/test"],
  testMatch: ["**/*.test.js"],
  resolver: "react-native-worklets/jest/resolver",
  transform: {
    [SCRIPTS]: ["babel-jest", { ...babelOptions, caller: { ...babelOptions.caller, supportsReactCompiler: true } }],
  },
  globalSetup: "./test/support/globalSetup.js",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["./test/support/setup.js"],
  sandboxInjectedGlobals: ["Math"],
  testTimeout: 120_000,
};
