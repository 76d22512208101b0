import { expect, LONG_NAME, test } from "./support/app.js";
import { inspectPhoto } from "./support/inspectPhoto.js";
import { aimAtTestCard, listAlbum, listKept, nearColor, savedPhoto } from "./support/photos.js";

const NOW = "2027-04-14T15:30:00Z";
const DATE_LINE = "14 Apr 2027, 17:30";
const POSITION_LINE = "48.14, 11.58 ±4 m";

async function chooseWatermark(app, { text, position, date }) {
  await app.tap("Watermark");
  if (text) {
    await app.tap("Edit text");
    await app.type("Text", text);
    await app.tap("Save");
  }
  if (position) await app.tap(/^Position/, "switch");
  if (date) await app.tap("Date and time", "switch");
  await app.tap("Done");
}

async function takePhoto(app) {
  await app.set({ now: NOW });
  await app.tap("Take photo");
}

async function slideLight(app, share) {
  const slider = app.control("Screen light", "slider");
  await slider.click({ position: { x: (await slider.boundingBox()).width * share, y: 28 } });
}

const asked = (page) => page.evaluate(() => window.phone.device.permissions.asked);
const records = (page) => page.evaluate(() => window.phone.device.store.list("photos"));

async function inspectShared(page, questions) {
  const shared = await page.waitForFunction(() => window.phone.device.files.shared[0]?.uri);
  return page.evaluate(inspectPhoto, { uri: await shared.jsonValue(), ...questions });
}

test.beforeEach(async ({ app }) => {
  await app.set({ tiltDeg: 88, headingDeg: 255 });
  await app.open("light");
});

test("acceptance check 9: a photo with text and date watermarks shows both", async ({ app, page }) => {
  await chooseWatermark(app, { text: "  Kitchen,   before work ", date: true });
  await takePhoto(app);
  const candidates = ["Kitchen, before work", DATE_LINE];
  expect(await savedPhoto(page, 1, { candidates })).toMatchObject({ width: 3000, height: 4000, lines: candidates });

  const nearMisses = ["Kitchen, before word", "14 Apr 2027, 17:40"];
  expect((await savedPhoto(page, 1, { candidates: nearMisses })).lines).toEqual([null, null]);
  expect(await records(page)).toEqual([
    {
      id: expect.any(String),
      uri: expect.stringMatching(/^content:.{1,40}$/),
      takenAt: expect.stringMatching(/^2027-04-14T15:30/),
      lat: null,
      lon: null,
      watermarkText: "Kitchen, before work",
    },
  ]);
});

test.describe("on a 3× display with large type", () => {
  test.use({ deviceScaleFactor: 3 });

  for (const size of [
    { width: 3024, height: 4032 },
    { width: 4032, height: 3024 },
  ]) {
    test(`a ${size.width}×${size.height} still keeps its pixels, with text along the bottom`, async ({ app, page }) => {
      await app.set({ fontScale: 2 });
      await aimAtTestCard(page, size);
      await chooseWatermark(app, { date: true });
      await takePhoto(app);
      // The photo is finished even though its screen has gone.
      await app.tap("Back");
      const points = [
        [0.01, 0.01],
        [0.99, 0.01],
        [0.5, 0.88],
        [0.99, 0.99],
      ];
      expect(await savedPhoto(page, 1, { candidates: [DATE_LINE], points })).toEqual({
        ...size,
        lines: [DATE_LINE],
        // On white, the worst background, the band is a grey against which white has a contrast of 8:1.
        colors: [nearColor(255, 0, 0), nearColor(0, 0, 255), nearColor(255, 255, 255), nearColor(77, 77, 77)],
      });
    });
  }
});

test("location is asked for only by the position watermark, which never takes a stale fix", async ({ app, page }) => {
  await aimAtTestCard(page);
  await expect(app.control("Take photo")).toBeEnabled();
  expect(await asked(page)).toEqual(["camera"]);
  await chooseWatermark(app, { text: "Well", position: true });
  await app.sees(POSITION_LINE);
  const candidates = ["Well", POSITION_LINE];
  await takePhoto(app);
  expect((await savedPhoto(page, 1, { candidates })).lines).toEqual(candidates);

  await app.set({ gpsSignal: false, now: "2027-04-14T15:40:00Z" });
  await app.tap("Take photo");
  expect((await savedPhoto(page, 2, { candidates })).lines).toEqual(["Well"]);
  await app.sees("The GPS fix is stale");
  expect(await records(page)).toMatchObject([
    { lat: 48.14, lon: 11.58 },
    { lat: null, lon: null },
  ]);
});

test("the torch and the screen light work, and everything stops on leaving", async ({ app, page }) => {
  await chooseWatermark(app, { position: true });
  await app.tap("Torch", "switch");
  for (const [share, opacity] of [
    [0.97, "1"],
    [0.5, "0.5"],
    [0.03, "0"],
  ]) {
    await slideLight(app, share);
    await expect(page.getByTestId("screen-light")).toHaveCSS("opacity", opacity);
    await expect(page.getByTestId("camera-preview")).toHaveAttribute("data-torch", "true");
  }

  await app.set({ foreground: false });
  await expect.poll(app.running).toEqual([]);
  await app.set({ foreground: true });
  await expect.poll(async () => (await app.running()).sort()).toEqual(["camera", "keepAwake", "positions"]);
  await app.tap("Back");
  await expect.poll(app.running).toEqual([]);
});

test("a photo that the gallery refused survives a restart, with its first watermark", async ({ app, page }) => {
  await aimAtTestCard(page);
  await chooseWatermark(app, { date: true });
  await app.set({ failGallery: true });
  await takePhoto(app);
  await app.sees("The gallery refused the photo");

  await app.restart();
  await app.set({ failGallery: false, now: "2027-05-02T08:00:00Z" });
  await app.open("light");
  await app.tap("1 unsaved photo");
  await app.tap("Share the photo of 17:30");
  expect((await inspectShared(page, { candidates: [DATE_LINE] })).lines).toEqual([DATE_LINE]);
  await app.tap("Try again");
  expect((await savedPhoto(page, 1, { candidates: [DATE_LINE] })).lines).toEqual([DATE_LINE]);
  await expect(app.control("Last photo")).toBeVisible();
});

test("a photo whose watermark failed can be shared plain, and deleted", async ({ app, page }) => {
  await aimAtTestCard(page);
  await chooseWatermark(app, { date: true });
  await app.set({ failWatermarks: true });
  await takePhoto(app);
  await app.sees("The watermark could not be added");
  await app.tap("1 unsaved photo");
  await app.tap(/^Share the photo/);
  await app.sees("this is the plain photo");
  expect((await inspectShared(page, { points: [[0.5, 0.99]] })).colors).toEqual([nearColor(255, 255, 255)]);

  await app.tap(/^Delete the photo/);
  await app.tap("Delete");
  await app.seesNo("Unsaved");
  await expect.poll(() => listKept(page)).toEqual([]);
  expect(await listAlbum(page)).toEqual([]);
});

test("the thumbnail survives a restart, and goes when the photo is deleted in the gallery", async ({ app, page }) => {
  await aimAtTestCard(page);
  await takePhoto(app);
  await savedPhoto(page, 1);
  await app.restart();
  await app.open("light");
  await expect(app.control("Last photo").locator("img")).toHaveJSProperty("naturalWidth", 1500);

  await page.setViewportSize({ width: 1200, height: 900 });
  await app.tap("Delete from the gallery");
  await expect(app.control("Last photo")).toHaveCount(0);
});

for (const [world, message] of [
  [{ denied: ["location"] }, "Location access is off"],
  [{ missing: ["gps"] }, "This phone has no GPS"],
  [{ locationOn: false }, "Location is switched off"],
  [{ gpsSignal: false }, "Finding your position"],
]) {
  test(`${message}: the photo is saved without a position`, async ({ app, page }) => {
    await app.set(world);
    await aimAtTestCard(page);
    await chooseWatermark(app, { position: true });
    await app.sees(message);
    await app.sees(/photos are saved with no position/i);
    await takePhoto(app);
    expect((await savedPhoto(page, 1)).lines).toEqual([]);
  });
}

test("one hand: light and its watermark", async ({ app }) => {
  await app.tap("Watermark");
  await app.tap(/^Text/, "switch");
  await app.type("Text", LONG_NAME.repeat(3));
  await app.sees("Shorten the text to 200 characters.");
  await expect(app.control("Save")).toBeDisabled();
  await app.type("Text", LONG_NAME);
  await app.audit("light-text");
  await app.tap("Save");
  await app.tap(/^Position/, "switch");
  await app.tap("Date and time", "switch");
  await app.audit("light-watermark");
  await app.tap("Done");
  await app.audit("light");
  await slideLight(app, 0.9);
  await app.tap("Torch", "switch");
  await app.audit("light-lamp");
});

test("one hand: photos wait while photo access is off", async ({ app, page }) => {
  await app.set({ denied: ["photos"] });
  await chooseWatermark(app, { text: LONG_NAME, date: true });
  await takePhoto(app);
  await app.sees("Photo access is off");
  await app.tap("Dismiss");
  await app.audit("light-kept");
  await app.tap("1 unsaved photo");
  await expect(app.control("Open settings")).toBeVisible();
  await app.audit("light-unsaved");
  await app.tap(/^Delete the photo/);
  await app.audit("light-delete");
  await app.tap("Cancel");

  await app.set({ denied: [] });
  await app.tap("Try again");
  await savedPhoto(page, 1);
  await app.tap("Last photo");
  await app.seesNo("Photo saved");
  await app.audit("light-last");
});

test("one hand: with location and then the camera denied, the screen light still works", async ({ app, page }) => {
  await chooseWatermark(app, { position: true, date: true });
  await app.set({ denied: ["location"] });
  await app.sees("Location access is off");
  await app.audit("light-no-location");
  await app.set({ denied: ["camera"] });
  await app.sees("Camera access is off");
  await app.audit("light-denied");
  await slideLight(app, 0.97);
  await expect(page.getByTestId("screen-light")).toHaveCSS("opacity", "1");
});
