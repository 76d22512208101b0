import { expect, test } from "./support/app.js";
import { addSurface, expectResult, saveSurveyAs } from "./support/room.js";

async function startScan(app, world) {
  await app.set({ lidar: true, ...world });
  await app.restart();
  await app.open("room");
  await app.tap("Scan");
}

test("acceptance check 12: without depth scanning, only manual entry is offered", async ({ app, page }) => {
  await app.open("room");
  await app.sees("This phone has no depth scanning");
  await expect(app.control(/scan/i)).toHaveCount(0);
  await app.tap("Enter by hand");
  await addSurface(app, "wall", "3", "2");
  await expectResult(page, "6.0 m²", "2");
  expect(await page.evaluate(() => window.phone.device.permissions.asked)).toEqual([]);
});

test("a scan is reviewed and saved, without its furniture", async ({ app, page }) => {
  await startScan(app);
  await app.tap("Finish");
  await expectResult(page, "25.5 m²", "7");
  await expect.poll(app.running).toEqual([]);
  await expect(app.control(/^Doorway 1.*−2.0 m²/)).toBeVisible();
  await app.tap("Back");
  await app.tap("Keep editing");

  await app.sees("Curved: check its width");
  await app.tap(/^Wall 4/);
  await app.type("Width", "3.2");
  await app.tap("Done");
  await app.seesNo("Curved: check its width");
  await app.tap(/^Wall 2 \(sloped\).*7.0 m²/);
  await app.type("Height", "2");
  await app.tap("Done");
  await expectResult(page, "25.0 m²", "7");

  await saveSurveyAs(app, "Attic");
  const [survey] = await page.evaluate(() => window.phone.device.store.list("surveys"));
  expect(survey).toMatchObject({ name: "Attic", source: "scan", netAreaSqm: 25, rolls: 7 });
  expect(survey.surfaces.map(({ type }) => type).join()).toBe("wall,wall,wall,wall,door,door,window");
});

test("a finished scan survives a kill, without its furniture", async ({ app, page }) => {
  await startScan(app);
  await app.tap("Finish");
  await expectResult(page, "25.5 m²", "7");
  await app.restart();
  const drafts = await page.evaluate(() => window.phone.device.store.list("surveyDrafts"));
  expect(JSON.stringify(drafts)).not.toMatch(/sofa|table/);
  await app.open("room");
  await app.tap("New survey, Not saved yet · 4 walls");
  await expectResult(page, "25.5 m²", "7");
});

test("a failed scan leads to manual entry", async ({ app, page }) => {
  await startScan(app, { failScans: true });
  await app.sees("The scan did not work. Enter the walls by hand.");
  await app.audit("room-failed");
  await addSurface(app, "wall", "4", "2.5");
  await expectResult(page, "10.0 m²", "2");
});

test("a second failed scan, with the camera already allowed, does too", async ({ app }) => {
  await startScan(app, { failScans: true });
  await app.sees("The scan did not work");
  await app.tap("Back");
  await app.tap("Scan");
  await app.sees("The scan did not work");
});

for (const [world, message] of [
  [{ denied: ["camera"] }, "Camera access is off"],
  [{ missing: ["camera"] }, "This phone has no camera"],
]) {
  test(`“${message}” leaves manual entry open`, async ({ app }) => {
    await startScan(app, world);
    await app.sees(message);
    await expect(app.control("Finish")).toBeDisabled();
    expect(await app.running()).toEqual([]);
    await app.tap("Enter by hand");
    await app.sees("No walls yet");
  });
}

test("the scanner stops in the background and on leaving", async ({ app }) => {
  await startScan(app);
  await expect.poll(app.running).toEqual(["keepAwake", "roomScanner"]);
  await app.set({ foreground: false });
  await expect.poll(app.running).toEqual([]);
  await app.set({ foreground: true });
  await app.sees("The scan was interrupted");
  await app.tap("Back");
  await expect.poll(app.running).toEqual([]);
});

test("one hand: scanning a room", async ({ app }) => {
  await app.set({ lidar: true });
  await app.open("room");
  await app.audit("room-empty");
  await app.tap("Scan");
  await app.audit("room-scan");
  await app.set({ denied: ["camera"] });
  await app.sees("Camera access is off");
  await app.audit("room-denied");
  await app.set({ denied: [] });
  await app.tap("Finish");
  await app.audit("room-review");
  await app.tap(/^Wall 2/);
  await app.audit("room-sloped");
});
