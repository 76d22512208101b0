import { expect, test } from "./support/app.js";
import { inspectPhoto } from "./support/inspectPhoto.js";
import { aimAtTestCard, nearColor, savedPhoto } from "./support/photos.js";

const zoomOf = async (page) => Number(await page.getByTestId("camera-preview").getAttribute("data-zoom"));

test("acceptance check 10: with the camera denied, Magnifier explains and Home still works", async ({ app, page }) => {
  await app.set({ denied: ["camera"] });
  await app.open("magnifier");
  await app.sees("The magnifier needs the camera");
  await app.audit("magnifier-denied");
  await app.tap("Open settings");
  expect(await page.evaluate(() => window.phone.device.permissions.settingsOpened)).toBe(1);

  await app.tap("Back");
  await app.open("places");
  await app.sees("No saved places yet");
});

test("the picture starts once the camera is allowed in the settings", async ({ app, page }) => {
  await app.set({ denied: ["camera"] });
  await app.open("magnifier");
  await app.sees("Camera access is off");
  await app.set({ denied: [] });
  await expect(page.getByTestId("camera-preview")).toBeVisible();
});

test("without a camera, both tiles are disabled with the reason", async ({ app, page }) => {
  await app.set({ missing: ["camera"] });
  for (const tile of [page.getByTestId("tool-light"), page.getByTestId("tool-magnifier")]) {
    await expect(tile).toBeDisabled();
    await expect(tile).toContainText("No camera");
  }
});

test("a camera that did not start can be tried again", async ({ app, page }) => {
  await page.evaluate(() => (window.phone.device.camera.broken = true));
  await app.open("magnifier");
  await app.sees("The camera did not start");
  await app.audit("magnifier-failed");
  await page.evaluate(() => (window.phone.device.camera.broken = false));
  await app.tap("Try again");
  await expect(app.control("Freeze")).toBeEnabled();
});

test("a vertical swipe zooms without steps, and turns back at once after overshooting", async ({ app, page }) => {
  await app.open("magnifier");
  await app.sees("Swipe up to zoom");
  await page.mouse.move(250, 600);
  await page.mouse.down();
  await page.mouse.move(250, 580, { steps: 4 });
  for (let y = 577; y > 560; y -= 3) {
    const before = await zoomOf(page);
    await page.mouse.move(250, y);
    await expect.poll(() => zoomOf(page)).toBeGreaterThan(before);
  }
  expect(await zoomOf(page)).toBeLessThan(0.15);

  await page.mouse.move(250, 100, { steps: 5 });
  await expect.poll(() => zoomOf(page)).toBe(1);
  await page.mouse.move(250, 104);
  await expect.poll(() => zoomOf(page)).toBeLessThan(1);
  await page.mouse.move(250, 560, { steps: 5 });
  await page.mouse.up();
  await expect.poll(() => zoomOf(page)).toBe(0);
});

test("saving while frozen saves the frozen picture, once, and not the live one", async ({ app, page }) => {
  await app.open("magnifier");
  await app.tap("Torch", "switch");
  await aimAtTestCard(page);
  await app.tap("Freeze");
  await expect(page.getByTestId("frozen-picture")).toBeVisible();
  await expect(page.getByTestId("camera-preview")).toHaveAttribute("data-torch", "true");
  await page.evaluate(() => (window.phone.device.camera.still = null));

  await app.control("Save").dblclick();
  expect((await savedPhoto(page, 1, { points: [[0.1, 0.1]] })).colors).toEqual([nearColor(255, 0, 0)]);
  await expect(app.control("Save")).toBeDisabled();

  await app.tap("Resume");
  await expect(page.getByTestId("frozen-picture")).toHaveCount(0);
  await app.tap("Save");
  expect(await savedPhoto(page, 2)).toMatchObject({ width: 3000, height: 4000 });
  await app.tap("Back");
  await expect.poll(app.running).toEqual([]);
});

for (const rollDeg of [90, -90, 180]) {
  test(`frozen with the phone rolled by ${rollDeg}°, the picture lies as the live one did`, async ({ app, page }) => {
    const points = [0.1, 0.65].flatMap((y) => [
      [0.05, y],
      [0.95, y],
    ]);
    async function colorsOnScreen() {
      const uri = `data:image/png;base64,${(await page.screenshot()).toString("base64")}`;
      return (await page.evaluate(inspectPhoto, { uri, points })).colors;
    }

    await app.set({ tiltDeg: 90, headingDeg: 90, rollDeg, noisy: false });
    await app.open("magnifier");
    await page.waitForTimeout(1000);
    const live = await colorsOnScreen();
    expect(new Set(live.map(String)).size).toBeGreaterThan(1);
    await app.tap("Freeze");
    await app.sees("Frozen");
    await app.set({ rollDeg: 0 });
    await expect.poll(colorsOnScreen).toEqual(live.map((color) => nearColor(...color)));
  });
}

test("without a tilt sensor, a sideways picture still freezes, and is shown whole", async ({ app, page }) => {
  await app.set({ missing: ["accelerometer"] });
  await app.open("magnifier");
  await aimAtTestCard(page, { width: 2000, height: 1500 });
  await app.tap("Freeze");
  await expect(page.getByTestId("frozen-picture").locator("div")).toHaveCSS("background-size", "contain");
});

test("one hand: magnifier frozen on its side", async ({ app, page }) => {
  await app.set({ tiltDeg: 92, headingDeg: 248, rollDeg: 90 });
  await app.open("magnifier");
  await page.waitForTimeout(1000);
  await app.tap("Freeze");
  await app.sees("Frozen");
  await app.audit("magnifier-sideways");
});

test("one hand: magnifier", async ({ app }) => {
  await app.set({ tiltDeg: 92, headingDeg: 248 });
  await app.open("magnifier");
  await app.sees("Swipe up to zoom");
  await app.audit("magnifier");
  await app.tap("Freeze");
  await app.sees("Frozen");
  await app.tap("Save");
  await expect(app.control("Last photo")).toBeVisible();
  await app.seesNo("Photo saved");
  await app.audit("magnifier-frozen");
});
