module.exports = {
  name: "Thumbrule",
  slug: "thumbrule-dev",
  platforms: ["web"],
  userInterfaceStyle: "automatic",
  web: { output: "single", favicon: require.resolve("../assets/icon.png") },
  experiments: { reactCompiler: true },
};
