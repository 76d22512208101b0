import { expect, test } from "./support/app.js";
import { takeReadings } from "./support/level.js";

const reads = (page, text, which = "angle") => expect(page.getByTestId(`level-${which}`)).toHaveText(text);
const ticks = (page) => page.evaluate(() => window.phone.device.haptics.ticks);
const stored = (page) => page.evaluate(() => window.phone.device.store.list("levelCalibration"));

test.beforeEach(({ app }) => app.set({ noisy: false }));

test("acceptance check 5: the temporary zero is cleared by leaving the level", async ({ app, page }) => {
  await app.set({ tiltDeg: 2, noisy: true });
  await app.open("level");
  await reads(page, "2.0°");
  await expect(async () => {
    await app.tap("Zero here (temporary)");
    await expect(page.getByTestId("level-angle")).toHaveText("0.0°", { timeout: 3000 });
  }).toPass();
  await app.sees("Temporary zero");
  expect(await stored(page)).toEqual([]);

  await app.tap("Back");
  await app.open("level");
  await reads(page, "2.0°");
  await app.seesNo("Temporary zero");
});

test("reaching 0.0° ticks once, turns green and says so", async ({ app, page }) => {
  await app.set({ tiltDeg: -3, rollDeg: 4 });
  await app.open("level");
  await reads(page, "5.0°");
  await reads(page, "4.0°", "x");
  await reads(page, "−3.0°", "y");
  await app.sees("Raise the top left");
  expect(await ticks(page)).toBe(0);

  await app.set({ tiltDeg: 0, rollDeg: -0.01 });
  await app.sees("Dead level");
  await reads(page, "0.0°", "x");
  await expect(page.getByTestId("level-angle")).toHaveCSS("color", "rgb(24, 117, 54)");
  expect(await ticks(page)).toBe(1);
});

test("upright, it gives the angle on each of the four edges", async ({ app, page }) => {
  await app.open("level");
  for (const [face, rollDeg, angle] of [
    ["right", -94, "−4.0°"],
    ["bottom", 1.5, "1.5°"],
    ["left", 92, "2.0°"],
    ["top", 177, "−3.0°"],
  ]) {
    await app.set({ tiltDeg: 90, rollDeg });
    await expect(page.getByTestId(`level-on-${face}`)).toBeVisible();
    await reads(page, angle, "x");
  }
});

test("calibration saves the phone's error and not the slope, until it is reset", async ({ app, page }) => {
  await app.open("level");
  await takeReadings(app, { tiltDeg: 1.5 }, { tiltDeg: -0.5, headingDeg: 180 });
  await reads(page, "−1.0°", "y");

  await takeReadings(app, {}, { tiltDeg: 90 });
  await app.sees("The phone was lying flat, then on its bottom edge.");

  await app.set({ tiltDeg: 1.5 });
  await app.restart();
  await app.open("level");
  await reads(page, "1.0°");
  await app.sees(/^Calibrated$/);
  await app.tap("Reset calibration");
  await app.tap("Reset");
  await reads(page, "1.5°");
  expect(await stored(page)).toEqual([]);
});

test("a calibration without the half turn is refused, and leaves no sensor on", async ({ app, page }) => {
  await app.open("level");
  await takeReadings(app, { tiltDeg: 1.5 }, {});
  await app.sees("The phone turned about 0° between the readings, not 180°.");
  await app.sees("step 1 of 2");
  expect(await stored(page)).toEqual([]);
  await app.audit("level-unturned");
  await app.tap("Cancel");
  await reads(page, "1.5°");
  await app.tap("Back");
  await expect.poll(app.running).toEqual([]);
});

test("the sensor and the display are released in the background and on leaving", async ({ app }) => {
  await app.open("level");
  await expect.poll(app.running).toEqual(["keepAwake", "motion"]);
  await app.set({ foreground: false });
  await expect.poll(app.running).toEqual([]);
  await app.set({ foreground: true });
  await app.sees("Dead level");
  await app.tap("Back");
  await expect.poll(app.running).toEqual([]);
});

test("without a tilt sensor the level says so, and its tile is disabled", async ({ app, page }) => {
  await app.open("level");
  await app.set({ missing: ["accelerometer"] });
  await app.sees("This phone has no tilt sensor");
  await expect(app.control("Zero here (temporary)")).toBeDisabled();
  await app.audit("level-missing");
  await app.tap("Back");
  await expect(page.getByTestId("tool-level")).toBeDisabled();
  await expect(page.getByTestId("tool-level")).toContainText("No tilt sensor");
});

test("one hand: level", async ({ app, page }) => {
  await app.open("level");
  for (const [name, tiltDeg, rollDeg, angle] of [
    ["level-true", 0, 0, "0.0°"],
    ["level-flat", 3, -4, "5.0°"],
    ["level-upright", 90, 12.5, "12.5°"],
    ["level-edge", 90, 88.8, "1.2°"],
  ]) {
    await app.set({ tiltDeg, rollDeg });
    await reads(page, angle);
    await app.audit(name);
  }
});

test("one hand: the level's sheets", async ({ app }) => {
  await app.open("level");
  await app.tap("Calibrate (permanent)");
  await app.audit("level-calibrate");
  await app.tap("Take first reading");
  await app.sees("step 2 of 2");
  await app.audit("level-turn");
  await app.set({ headingDeg: 180 });
  await app.tap("Take second reading");
  await app.tap("Zero here (temporary)");
  await app.seesNo("Calibration saved");
  await app.audit("level-zeroed");
  await app.tap("Reset calibration");
  await app.audit("level-reset");
});
