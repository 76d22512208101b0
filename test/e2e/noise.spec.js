import Papa from "papaparse";
import { expect, LONG_NAME, test } from "./support/app.js";

const reads = (page, name, text) => expect(page.getByTestId(`noise-${name}`).last()).toHaveText(text);

/** Makes a sound inside the page, and returns how long it really lasted there. */
const sound = (page, soundDb, durationS) =>
  page.evaluate(
    async (burst) => {
      window.phone.set({ soundDb: burst.soundDb });
      const startMs = performance.now();
      await new Promise((resolve) => setTimeout(resolve, burst.durationS * 1000));
      window.phone.set({ soundDb: 45 });
      return (performance.now() - startMs) / 1000;
    },
    { soundDb, durationS },
  );

async function startLog(app, page) {
  await app.tap("Start log");
  await reads(page, "logged", /[1-9]/);
}

async function stopAndOpenLog(app) {
  await app.tap("Stop log");
  await app.tap("Logs");
  await app.tap(/^Noise log 1/);
}

/** Exports the open log, and returns the rows under its last heading. */
async function exportSamples(app, page) {
  await app.tap("Export CSV");
  const shared = await page.waitForFunction(() => window.phone.device.files.shared[0]);
  const { name, text } = await shared.jsonValue();
  expect(name).toMatch(/Noise log 1\.csv$/);
  return Papa.parse(text.slice(text.indexOf("Time,")), { header: true, dynamicTyping: true, skipEmptyLines: true })
    .data;
}

test.beforeEach(async ({ app, page }) => {
  await app.open("noise");
  await reads(page, "level", "45");
});

test("acceptance check 8: 3 s at 80 dB over a threshold of 70 is one event, and is exported", async ({ app, page }) => {
  await app.tap(/^Threshold/);
  await app.type("Threshold in dB(A)", "70");
  await app.tap("Save");
  await startLog(app, page);
  await reads(page, "events", "0");

  const loudS = await sound(page, 80, 3);
  await reads(page, "level", "45");
  await reads(page, "events", "1");
  await reads(page, "max", /^8[01] dB$/);

  await stopAndOpenLog(app);
  const samples = await exportSamples(app, page);
  const near = (db) => samples.filter((sample) => Math.abs(sample["dB(A)"] - db) < 1);
  expect(near(80).length / 10).toBeCloseTo(loudS, 0);
  expect(near(45).length).toBeGreaterThanOrEqual(10);
  expect(samples.map((sample) => sample.Seconds)).toEqual(samples.map((_, index) => index / 10));
});

test("the level follows the sound and the user's offset, which is kept", async ({ app, page }) => {
  await app.sees("not a certified meter");
  await app.set({ soundDb: 100 });
  await reads(page, "level", "100");
  await app.sees("Above threshold");

  await app.tap("Offset 0 dB");
  await app.type("Offset in dB", "99");
  await app.sees("Enter a number from -40 to 40.");
  await expect(app.control("Save")).toBeDisabled();
  await app.type("Offset in dB", " −2,0 dB(A)");
  await app.tap("1 dB less");
  await app.tap("Save");
  await reads(page, "level", "97");

  await app.restart();
  await app.open("noise");
  await reads(page, "level", "97");
  await app.set({ soundDb: 140 });
  await app.sees("Louder than shown");
});

test("the microphone stops on leaving and in the background, unless a log runs", async ({ app, page }) => {
  await app.set({ foreground: false });
  await expect.poll(app.running).toEqual([]);
  await app.set({ foreground: true });
  await startLog(app, page);
  await app.tap("Back");
  await sound(page, 95, 1);
  expect((await app.running()).sort()).toEqual(["keepAwake", "microphone"]);

  await app.tap(/^Noise log, Microphone on/);
  await reads(page, "events", "1");
  await app.tap("Stop log");
  await app.tap("Back");
  await expect.poll(app.running).toEqual([]);
  await app.seesNo("Microphone on");
});

test("a double tap neither stops the log it starts nor starts another", async ({ app, page }) => {
  const doubleTap = (name) =>
    app.control(name).evaluate(async (button) => {
      button.click();
      await new Promise((resolve) => setTimeout(resolve, 150));
      button.click();
    });
  await doubleTap("Start log");
  await reads(page, "logged", /[1-9]/);
  await expect(app.control("Stop log")).toBeEnabled();
  await doubleTap("Stop log");
  await expect(app.control("Start log")).toBeEnabled();
  expect(await page.evaluate(() => window.phone.device.store.list("noiseLogs"))).toHaveLength(1);
});

test("a call is a marked gap, and measuring carries on after it", async ({ app, page }) => {
  await startLog(app, page);
  await app.set({ onCall: true });
  await app.sees("The microphone is not answering");
  await reads(page, "level", "–");
  await app.set({ onCall: false });
  await reads(page, "level", "45");

  await stopAndOpenLog(app);
  await app.sees(/^Not measured for \d+ s/);
  await reads(page, "average", "45 dB");
  const samples = await exportSamples(app, page);
  expect(samples.filter((sample) => sample.Note === "gap").length).toBeGreaterThan(10);
  expect(samples.filter((sample) => sample.Note !== "gap" && sample["dB(A)"] < 44)).toEqual([]);
});

test("a log cut short by a kill is listed, and can be renamed and deleted", async ({ app, page }) => {
  await app.tap("Start log");
  await reads(page, "logged", /^(?!0:00:0[0-5])/);
  await app.restart();
  expect(await app.running()).toEqual([]);

  await app.open("noise");
  await app.tap("Logs");
  await app.tap(/^Noise log 1.*average 45 dB/s);
  await app.tap("Rename");
  await app.type("Name", "Compressor");
  await app.tap("Save");
  await app.tap(/^Compressor/);
  await app.tap("Delete");
  await app.sees("Delete this log?");
  await app.tap("Delete");
  await app.sees("No saved logs yet");
  expect(await page.evaluate(() => window.phone.device.store.collections("noiseSamples/"))).toEqual([]);
});

test("a failed save or export says so, and can be tried again", async ({ app, page }) => {
  await startLog(app, page);
  await app.set({ failWrites: true, failFiles: true });
  await app.tap("Stop log");
  await app.sees("Not saved");
  await app.set({ failWrites: false });
  await app.tap("Save log");
  await app.seesNo("Not saved");

  await app.tap("Logs");
  await app.tap(/^Noise log 1/);
  await app.tap("Export CSV");
  await app.sees("The file could not be written");
  expect(await page.evaluate(() => window.phone.device.files.shared)).toEqual([]);
  await app.set({ failFiles: false });
  expect((await exportSamples(app, page)).length).toBeGreaterThanOrEqual(10);
});

test("one hand: noise meter with the microphone denied or missing", async ({ app, page }) => {
  await app.set({ denied: ["microphone"] });
  await app.sees("Microphone access is off");
  await expect(app.control("Start log")).toBeDisabled();
  await expect.poll(app.running).toEqual([]);
  expect((await app.control("Open settings").boundingBox()).y).toBeGreaterThan(page.viewportSize().height * 0.6);
  await app.tap("Open settings");
  expect(await page.evaluate(() => window.phone.device.permissions.settingsOpened)).toBe(1);
  await app.audit("noise-denied");

  await app.set({ denied: [] });
  await reads(page, "level", "45");
  await app.set({ missing: ["microphone"] });
  await app.sees("This phone has no microphone");
  await app.audit("noise-missing");
  await app.tap("Back");
  await expect(app.control("Noise meter: No microphone")).toBeDisabled();
});

test("one hand: noise meter", async ({ app }) => {
  await app.audit("noise");
  await app.tap(/^Threshold/);
  await app.audit("noise-threshold");
  await app.tap("Cancel");
  await app.tap(/^Offset/);
  await app.audit("noise-offset");
  await app.tap("Cancel");
  await app.tap("Logs");
  await app.audit("noise-logs-empty");
});

test("one hand: a running noise log", async ({ app, page }) => {
  await startLog(app, page);
  await app.set({ onCall: true });
  await app.sees("The microphone is not answering");
  await app.audit("noise-call");
  await app.set({ onCall: false, soundDb: 104 });
  await reads(page, "level", "104");
  await app.audit("noise-logging");
  await app.tap("Back");
  await app.audit("noise-home");
});

test("one hand: saved noise logs", async ({ app, page }) => {
  await startLog(app, page);
  await sound(page, 140, 0.5);
  await stopAndOpenLog(app);
  await app.tap("Rename");
  await app.type("Name", LONG_NAME);
  await app.seesNo("Log saved");
  await app.audit("noise-rename");
  await app.tap("Save");
  await app.audit("noise-logs");
  await app.tap(/^Oberammergau/);
  await app.audit("noise-log");
  await app.tap("Delete");
  await app.audit("noise-delete");
});
