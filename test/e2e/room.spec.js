import { expect, LONG_NAME, test } from "./support/app.js";
import { addSurface, expectResult, saveSurveyAs } from "./support/room.js";

test.beforeEach(async ({ app }) => {
  await app.open("room");
  await app.tap("Enter by hand");
});

test("acceptance check 4: a 4 × 2.5 m wall with a door is 8.2 m² and 2 rolls", async ({ app, page }) => {
  await addSurface(app, "wall", "4", "2,5");
  await addSurface(app, "door", "90 cm", "2.0 m");
  await expectResult(page, "8.2 m²", "2");
  await app.sees("8 strips of 2.50 m, 4 per roll: 2 rolls");
  await app.sees("With 10 cm of trim each, 3 per roll: 3 rolls");
});

test("a survey is saved, changed, renamed and deleted", async ({ app, page }) => {
  await addSurface(app, "wall", "4", "2.5");
  await saveSurveyAs(app, "Hall");

  await app.restart();
  await app.open("room");
  await app.tap(/^Hall, 10.0 m².*2 rolls/);
  await app.tap("Open");
  await addSurface(app, "wall", "3");
  await expectResult(page, "17.5 m²", "4");
  await app.tap("Save survey");
  await expect(app.control("Saved")).toBeDisabled();
  await app.tap("Back");

  await app.tap(/^Hall, 17.5 m².*4 rolls/);
  await app.tap("Rename");
  await app.type("Name", "Landing");
  await app.tap("Save");
  await app.tap(/^Landing, 17.5 m²/);
  await app.tap("Delete");
  await app.sees("Delete this survey?");
  await app.tap("Delete");
  await app.sees("No surveys yet");
});

test("typed walls survive a failed save, and leaving asks first", async ({ app, page }) => {
  await addSurface(app, "wall", "4", "2.5");
  await app.tap("Back");
  await app.tap("Keep editing");
  await app.set({ failWrites: true });
  await app.tap("Save survey");
  await app.type("Name", "Hall");
  await app.tap("Save");
  await app.sees("Not saved");
  await app.set({ failWrites: false });
  await app.tap("Save");

  await addSurface(app, "wall", "2");
  await expectResult(page, "15.0 m²", "3");
  await app.tap("Back");
  await app.tap("Discard");
  await expect(app.control(/^Hall, 10.0 m²/)).toBeVisible();
});

test("unsaved walls survive a kill, until they are saved or discarded", async ({ app, page }) => {
  async function kill() {
    await app.restart();
    await app.open("room");
  }

  await addSurface(app, "wall", "4", "2.5");
  await addSurface(app, "door", "0.9", "2");
  await kill();
  await app.tap("New survey, Not saved yet · 1 wall");
  await expectResult(page, "8.2 m²", "2");
  await saveSurveyAs(app, LONG_NAME);

  await addSurface(app, "wall", "3");
  await kill();
  await app.audit("room-draft");
  await app.tap(/^Oberammergau.*Unsaved changes · 2 walls/);
  await expectResult(page, "15.7 m²", "4");
  await app.tap("Back");
  await app.tap("Discard");
  await expect(app.control(/^Oberammergau.*8.2 m²/)).toBeVisible();
  await kill();
  await expect(app.control(/^Oberammergau/)).toHaveAccessibleName(/8.2 m²/);
});

test("bad sizes and a short roll are refused with the reason", async ({ app, page }) => {
  await app.tap("Add wall");
  await app.type("Height", "2.5");
  for (const [text, reason] of Object.entries({ 0: "above zero", "-4": "cannot be negative", 400: "Too large" })) {
    await app.type("Width", text);
    await app.sees(reason);
    await expect(app.control("Add")).toBeDisabled();
  }
  await app.type("Width", "4");
  await app.tap("Add");

  await app.tap("Change the wallpaper");
  await app.type("Roll length", "3");
  await app.type("Pattern repeat", "4");
  await app.sees("Add the unit, as in 4 cm.");
  await expect(app.control("Done")).toBeDisabled();
  await app.type("Pattern repeat", "64 cm");
  await app.tap("Done");
  await app.sees("The roll is too short");
  await expectResult(page, "10.0 m²", "–");
  await expect(app.control("Save survey")).toBeDisabled();
});

test("an opening too large for its wall is pointed out, can be moved, and goes with its wall", async ({
  app,
  page,
}) => {
  await addSurface(app, "wall", "4", "2.5");
  await addSurface(app, "wall", "1");
  await addSurface(app, "window", "2", "1");
  await app.sees("Larger than its wall");
  await app.sees("Check before you buy: Window 1");
  await app.tap(/^Window 1/);
  await app.tap("In Wall 2");
  await app.tap(/^Wall 1/);
  await app.tap("Done");
  await app.seesNo("Larger than its wall");

  await app.tap(/^Wall 1/);
  await app.tap("Remove");
  await app.sees("1 opening in it will go too.");
  await app.tap("Remove");
  await expectResult(page, "2.5 m²", "1");
});

test("fields and results follow imperial units", async ({ app, page }) => {
  await page.evaluate(() => window.phone.device.store.put("settings", { id: "units", value: "imperial" }));
  await app.restart();
  await app.open("room");
  await app.tap("Enter by hand");
  await addSurface(app, "wall", "12", "8’ 2 1/2”");
  await expectResult(page, "98.5 ft²", "2");
  await app.sees(`7 strips of 8' 2 1/2"`);
  await app.audit("room-imperial");
});

test("one hand: entering a room", async ({ app }) => {
  await app.audit("room-new");
  await addSurface(app, "wall", "4", "2.5");
  await app.tap("Add door");
  await app.type("Width", "90");
  await app.audit("room-door");
  await app.tap("In Wall 1");
  await app.audit("room-walls");
});

test("one hand: changing a room", async ({ app }) => {
  await addSurface(app, "wall", "4", "2.5");
  await app.tap(/^Wallpaper/);
  await app.audit("room-roll");
  await app.tap("Cancel");
  await app.tap("Save survey");
  await app.type("Name", LONG_NAME);
  await app.audit("room-name");
  await app.tap("Cancel");
  await app.tap("Discard");
  await app.tap("Back");
  await app.audit("room-leave");
  await app.tap("Keep editing");
  await app.tap(/^Wall 1/);
  await app.tap("Remove");
  await app.audit("room-remove");
});

test("one hand: a saved survey", async ({ app }) => {
  await addSurface(app, "wall", "4", "2.5");
  await addSurface(app, "door", "0.9", "2.6");
  await saveSurveyAs(app, LONG_NAME);
  await app.seesNo("Survey saved");
  await app.audit("room-survey");
  await app.tap("Back");
  await app.audit("room-list");
  await app.tap(/^Oberammergau/);
  await app.audit("room-actions");
  await app.tap("Rename");
  await app.audit("room-rename");
  await app.tap("Cancel");
  await app.tap(/^Oberammergau/);
  await app.tap("Delete");
  await app.audit("room-delete");
});
