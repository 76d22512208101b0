const { existsSync } = require("node:fs");
const path = require("node:path");

const onPath = process.env.PATH.split(path.delimiter)
  .flatMap((folder) => ["chromium", "chromium-browser", "google-chrome"].map((name) => path.join(folder, name)))
  .find((file) => existsSync(file));

const executablePath = process.env.CHROMIUM ?? onPath;
if (!executablePath) throw new Error("Chromium was not found. Put it on PATH, or set CHROMIUM to its full path.");

exports.launchOptions = { executablePath, args: ["--disable-quic", "--disable-gpu"] };
