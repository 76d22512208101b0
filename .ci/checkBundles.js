// Reads the source maps of `npm run export:native`: the phone bundles hold the real adapters and no stand-in.
const assert = require("node:assert/strict");
const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");

const root = path.join(__dirname, "..");

for (const platform of ["ios", "android"]) {
  const folder = path.join(root, "dist/_expo/static/js", platform);
  const own = readdirSync(folder)
    .filter((file) => file.endsWith(".map"))
    .flatMap((file) => JSON.parse(readFileSync(path.join(folder, file), "utf8")).sources)
    .map((source) => source.replace(root, "").replace(/^\//, ""))
    .filter((source) => !source.includes("node_modules/"));

  assert(own.includes("src/device/adapters/sensors.js"), `The ${platform} bundle lacks the real adapters.`);
  assert.deepEqual(
    own.filter((source) => /^(dev|test|bench)\//.test(source)),
    [],
  );
  console.log(`${platform}: ${own.length} files of our own, none from dev/, test/ or bench/`);
}
