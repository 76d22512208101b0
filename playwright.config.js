const { defineConfig } = require("@playwright/test");
const { launchOptions } = require("./test/support/chromium.js");

const port = Number(process.env.PORT ?? 8790);

module.exports = defineConfig({
  testDir: "test/e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  workers: "50%",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    timezoneId: "Europe/Berlin",
    locale: "en-GB",
    actionTimeout: 20_000,
    launchOptions,
  },
  webServer: { command: `npx expo serve dev/dist --port ${port}`, port },
});
