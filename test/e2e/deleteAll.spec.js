import { expect, test } from "./support/app.js";
import { pointTo } from "./support/compass.js";
import { addJob } from "./support/jobs.js";
import { takeReadings } from "./support/level.js";
import { listAlbum, savedPhoto } from "./support/photos.js";
import { addSurface, saveSurveyAs } from "./support/room.js";

async function saveAs(app, name) {
  await app.type("Name", name);
  await app.tap("Save");
}

// For each tool: how its user leaves a record in it, and what it shows when there is none.
const toolsOf = (app, page) => ({
  compass: {
    use: () => pointTo(page, "moon"),
    expectEmpty: () => expect(app.control("Point to: North")).toBeVisible(),
  },
  places: {
    use: () => app.tap("Save current position").then(() => saveAs(app, "Gate")),
    expectEmpty: () => app.sees("No saved places yet"),
  },
  measure: {
    async use() {
      await app.tap("More");
      await app.tap("Type a length");
      await app.type("Length", "2");
      await app.tap("Add");
      await app.tap("Save");
      await saveAs(app, "Skirting");
      await app.tap("GPS area", "tab");
      await app.tap("Start");
    },
    async expectEmpty() {
      await app.tap("Saved");
      await app.sees("No saved measurements yet");
      await app.tap("Back");
    },
  },
  level: {
    async use() {
      await takeReadings(app, { tiltDeg: 1.5 }, { tiltDeg: -0.5, headingDeg: 180 });
      await app.seesNo("step 2 of 2");
    },
    expectEmpty: () => expect(app.control("Reset calibration")).toBeDisabled(),
  },
  room: {
    async use() {
      await app.tap("Enter by hand");
      await addSurface(app, "wall", "4", "2.5");
      await saveSurveyAs(app, "Hall");
      await app.tap("Back");
    },
    expectEmpty: () => app.sees("No surveys yet"),
  },
  jobs: {
    use: () => addJob(app, "Kitchen").then(() => app.tap("Start timer")),
    expectEmpty: () => app.sees("No jobs yet"),
  },
  noise: {
    async use() {
      await app.tap("Start log");
      await expect(page.getByTestId("noise-logged")).toHaveText(/[1-9]/);
      await app.tap("Stop log");
    },
    async expectEmpty() {
      await app.tap("Logs");
      await app.sees("No saved logs yet");
      await app.tap("Back");
    },
  },
  light: {
    use: () => app.tap("Take photo").then(() => savedPhoto(page, 1)),
    expectEmpty: async () => expect(await listAlbum(page)).toEqual([]),
  },
});

test("acceptance check 11: after Delete all and a restart, every list is empty", async ({ app, page }) => {
  const stored = () => page.evaluate(() => window.phone.device.store.collections(""));
  async function inEachTool(step) {
    for (const [id, tool] of Object.entries(toolsOf(app, page))) {
      await app.open(id);
      await tool[step]();
      await app.tap("Back");
    }
  }

  await inEachTool("use");
  expect(await stored()).toEqual(
    expect.arrayContaining([
      "settings",
      "places",
      "measurements",
      "walks",
      "levelCalibration",
      "surveys",
      "jobs",
      "sessions",
      "noiseLogs",
      "photos",
    ]),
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
  await inEachTool("expectEmpty");
});
