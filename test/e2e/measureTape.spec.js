import { expect, LONG_NAME, test } from "./support/app.js";
import { aim, freeze, liveDots, tapDots, TRUE_M } from "./support/floor.js";

async function scaleByKnown(app, text) {
  await app.tap("Set scale");
  await app.type("Length of something in the picture", text);
  await app.tap("Tap its ends");
  await app.seesNo("Set the scale");
}

async function scaleByHeight(app, text) {
  await app.tap("Set scale");
  await app.tap("Phone height", "radio");
  await app.type("Height of the camera above the surface", text);
  await app.tap("Set height");
  await app.seesNo("Set height");
}

const metresIn = (text) => [...text.matchAll(/([\d.]+) (c?m)/g)].map(([, n, unit]) => n / (unit === "cm" ? 100 : 1));
const totalM = async (page) => metresIn(await page.getByTestId("tape-total").textContent())[0];

for (const [how, world] of Object.entries({
  "held straight": {},
  "held higher, turned and rolled": { heightM: 1.6, tiltDeg: 42, headingDeg: 2, rollDeg: 6 },
  "without a compass": { missing: ["magnetometer"] },
})) {
  test(`with noise and a drifting hand, 0.2 to 2 m come within 2% once scaled: ${how}`, async ({ app, page }) => {
    await app.open("measure");
    await aim(app, page, { noisy: true, handDriftM: 0.03, ...world });
    const dots = await freeze(app, page);
    await scaleByKnown(app, "100 cm");
    await tapDots(page, dots, "ef");
    await tapDots(page, dots, "abcdgh");

    const labels = page.getByTestId("tape-end-label");
    await expect(labels).toHaveCount(3);
    for (const [index, pair] of ["ab", "cd", "gh"].entries()) {
      const [lengthM, marginM] = metresIn(await labels.nth(index).textContent());
      const errorM = Number(Math.abs(lengthM - TRUE_M[pair]).toFixed(3));
      expect(errorM, pair).toBeLessThanOrEqual(Math.min(0.02 * TRUE_M[pair], marginM));
    }
    expect(await totalM(page)).toBeCloseTo(2.7, 1);
  });
}

test("the first tap freezes the picture, and moving the phone then changes nothing", async ({ app, page }) => {
  await app.open("measure");
  await scaleByHeight(app, "1,4");
  await aim(app, page);
  const dots = await liveDots(page);
  await tapDots(page, dots, "e");
  await app.sees("Tap the end point");
  await expect.poll(app.running).toEqual(["keepAwake"]);

  await app.set({ tiltDeg: 10, headingDeg: 120, heightM: 1 });
  await tapDots(page, dots, "f");
  expect(Math.abs((await totalM(page)) - TRUE_M.ef)).toBeLessThan(0.02);
});

test("held sideways, the landscape photo is laid back where the preview was", async ({ app, page }) => {
  await app.open("measure");
  await scaleByHeight(app, "1.4");
  await aim(app, page, { tiltDeg: 58, rollDeg: 90 });
  await tapDots(page, await freeze(app, page, "cd"), "cd");
  expect(Math.abs((await totalM(page)) - TRUE_M.cd)).toBeLessThan(0.015);
});

test("points are nudged and undone, and lengths add up across pictures and typing", async ({ app, page }) => {
  await app.open("measure");
  await scaleByHeight(app, "140 cm");
  await aim(app, page);
  const dots = await freeze(app, page);
  await tapDots(page, dots, "ab");
  const tappedM = await totalM(page);
  await app.control("Nudge right").click({ clickCount: 6 });
  await expect.poll(() => totalM(page)).toBeGreaterThan(tappedM);
  await app.tap("Choose the point to nudge");
  await app.control("Nudge right").click({ clickCount: 6 });
  await expect.poll(() => totalM(page)).toBe(tappedM);

  await tapDots(page, dots, "gh");
  await app.sees("Total of 2");
  await app.tap("Undo");
  await app.sees("Tap the end point");
  await app.tap("New picture");
  await aim(app, page);
  await tapDots(page, await freeze(app, page), "ef");
  await app.tap("More");
  await app.tap("Type a length");
  await app.type("Length", "0");
  await app.sees("Enter a length above zero.");
  await app.type("Length", "8’ 2 1/2”");
  await app.tap("Add");
  await app.sees("Total of 3");
  expect(await totalM(page)).toBeCloseTo(0.2 + 1 + 2.502, 1);

  await app.tap("Save");
  await app.type("Name", "Hall skirting");
  await app.tap("Save");
  await app.tap("Saved");
  await expect(app.control(/^Hall skirting, 3\.\d\d m ±\d+ cm/)).toBeVisible();
});

test("a tap near the horizon is refused with the reason", async ({ app, page }) => {
  await app.open("measure");
  await aim(app, page, { tiltDeg: 85 });
  await page.mouse.click(195, 422);
  await app.sees("too near the horizon");
  await expect(page.getByTestId("tape-photo")).toHaveCount(0);

  await page.mouse.click(195, 600);
  await app.sees("Tap the end point");
  await app.seesNo("too near the horizon");
  await page.mouse.click(195, 300);
  await app.sees("too near the horizon");
  await app.sees("Tap the end point");
});

test("only the open tab asks and runs, and Back leaves the hub with nothing on", async ({ app, page }) => {
  const asked = () => page.evaluate(() => window.phone.device.permissions.asked);
  const running = async () => (await app.running()).sort();
  await app.open("measure");
  await expect.poll(running).toEqual(["camera", "keepAwake", "motion"]);
  expect(await asked()).toEqual(["camera"]);
  await app.set({ foreground: false });
  await expect.poll(running).toEqual([]);
  await app.set({ foreground: true });

  await app.tap("GPS area", "tab");
  await expect.poll(running).toEqual(["positions"]);
  expect(await asked()).toEqual(["camera", "location"]);
  await app.tap("Back");
  await expect(page.getByTestId("tool-measure")).toBeVisible();
  await expect.poll(running).toEqual([]);
});

test("leaving deletes the frozen picture and keeps its lengths, as does a kill", async ({ app, page }) => {
  await page.evaluate(() => {
    window.discards = 0;
    window.phone.device.photoFiles.discard = async () => void window.discards++;
  });
  await app.open("measure");
  await scaleByHeight(app, "1.4 m");
  await aim(app, page);
  await tapDots(page, await freeze(app, page), "ef");
  await app.tap("Back");
  await expect.poll(() => page.evaluate(() => window.discards)).toBe(1);
  await expect.poll(app.running).toEqual([]);
  await app.open("measure");
  expect(await totalM(page)).toBeCloseTo(TRUE_M.ef, 1);
  await app.restart();
  await app.open("measure");
  expect(await totalM(page)).toBeCloseTo(TRUE_M.ef, 1);
});

for (const [message, world] of Object.entries({
  "Camera access is off": { denied: ["camera"] },
  "This phone has no camera": { missing: ["camera"] },
  "This phone has no tilt sensor": { missing: ["accelerometer"] },
})) {
  test(`${message}: the tape says so, and typed lengths and GPS still work`, async ({ app }) => {
    await app.set(world);
    await app.restart();
    await app.open("measure");
    await app.sees(message);
    await expect(app.control("Open settings")).toHaveCount(world.denied ? 1 : 0);
    expect(await app.running()).toEqual([]);
    await app.tap("Type a length");
    await app.type("Length", "250 cm");
    await app.tap("Add");
    await app.sees("2.50 m");
    await app.tap("GPS distance", "tab");
    await expect(app.control("Start")).toBeEnabled();
  });
}

test("one hand: the tape", async ({ app, page }) => {
  await app.open("measure");
  await aim(app, page);
  await app.audit("tape-live");
  const dots = await freeze(app, page);
  await tapDots(page, dots, "gh");
  await app.sees("Set the scale to read the length");
  await app.audit("tape-unscaled");
  await app.tap("Set scale");
  await app.audit("tape-scale");
  await app.tap("Phone height", "radio");
  await app.audit("tape-height");
  await app.tap("Cancel");
  await scaleByKnown(app, "0.5");
  await tapDots(page, dots, "cdab");
  await app.audit("tape-frozen");
  await app.tap("New picture");
  await aim(app, page, { tiltDeg: 88 });
  await app.tap("Freeze");
  await app.audit("tape-refused");
});

test("one hand: the tape's sheets", async ({ app }) => {
  await app.set({ denied: ["camera"] });
  await app.open("measure");
  await app.audit("tape-denied");
  await app.tap("Type a length");
  await app.type("Length", "12 345 mm");
  await app.audit("tape-typed");
  await app.tap("Add");
  await app.sees("12.345 m");
  await app.audit("tape-total");
  await app.tap("More");
  await app.audit("tape-more");
  await app.tap("Clear the tape");
  await app.audit("tape-clear");
  await app.tap("Cancel");
  await app.tap("Save");
  await app.type("Name", LONG_NAME);
  await app.audit("tape-save");
});
