import { expect, LONG_NAME, test } from "./support/app.js";

test("acceptance check 11: after Delete all and a restart, every list is empty", async ({ app, page }) => {
  const stored = () => page.evaluate(() => window.phone.device.store.collections(""));
  await page.evaluate(() => window.phone.addSamples(1));
  await app.restart();
  expect(await stored()).toEqual(
    expect.arrayContaining(["places", "measurements", "surveys", "jobs", "sessions", "noiseLogs", "photos"]),
  );

  await app.open("settings");
  await app.tap("Delete all data");
  await app.sees("photos in the Thumbrule album");
  await expect(app.control("Delete all")).toBeDisabled();
  await app.type("Type DELETE to confirm", " delete ");
  await app.tap("Delete all");
  await app.sees("Start here");

  await app.restart();
  expect(await stored()).toEqual([]);
  await app.open("places");
  await app.sees("No saved places yet");
  await app.tap("Back");
  await app.open("jobs");
  await app.sees("No jobs yet");
});

test("imperial units reach the other tools", async ({ app }) => {
  await app.open("settings");
  await app.tap("Imperial", "radio");
  await app.tap("Back");
  await app.open("navigate");
  await app.type("Coordinate", "48.15, 11.58");
  await app.sees("3648 ft");
});

test("one hand: settings", async ({ app }) => {
  await app.open("settings");
  await app.tap(/^Default watermark text/);
  await app.type("Text", LONG_NAME);
  await app.tap("Save");
  await app.audit("settings");
  await app.tap("Delete all data");
  await app.audit("settings-delete");
});
