import { expect, LONG_NAME, test } from "./support/app.js";

async function saveHere(app, name, position) {
  await app.set(position);
  await app.tap("Save current position");
  await app.type("Name", name);
  await app.tap("Save");
  await app.sees(name);
}

test.beforeEach(({ app }) => app.open("places"));

test("a place is saved, edited, shared and deleted", async ({ app, page }) => {
  await app.sees("No saved places yet – save your current position.");
  await saveHere(app, "Pump shed", { lat: 48.1443, lon: 11.5778 });

  await app.restart();
  await app.open("places");
  await app.tap(/^Pump shed, 48.1443, 11.5778/);
  await app.tap("Edit");
  await app.type("Name", "Gate");
  await app.type("Coordinate", "33.5 S 70.25 W");
  await app.tap("Save");

  await app.tap(/^Gate, -33.5, -70.25/);
  await app.tap("Share as text");
  expect(await page.evaluate(() => window.phone.device.messages.shared)).toEqual([
    "Gate\n-33.5, -70.25\ngeo:-33.5,-70.25",
  ]);

  await app.tap("Delete");
  await app.sees("Delete this place?");
  await app.tap("Delete");
  await app.sees("No saved places yet");
});

test("places are listed nearest first", async ({ app, page }) => {
  await saveHere(app, "Yard A", { lat: 48.14 });
  await saveHere(app, "Yard B", { lat: 48.15 });
  await expect(page.getByText(/^Yard/)).toHaveText(["Yard B", "Yard A"]);
  await app.set({ lat: 48.141 });
  await expect(page.getByText(/^Yard/)).toHaveText(["Yard A", "Yard B"]);
  await app.sees("111 m");
});

test("a failed save says so and keeps what was typed", async ({ app }) => {
  await app.tap("Save current position");
  await app.type("Name", "Well");
  await app.set({ failWrites: true });
  await app.tap("Save");
  await app.sees("Not saved");
  await app.set({ failWrites: false });
  await app.tap("Save");
  await expect(app.control(/^Well/)).toBeVisible();
});

test("one hand: places", async ({ app }) => {
  await app.audit("places-empty");
  await app.tap("Save current position");
  await app.type("Name", LONG_NAME);
  await app.audit("places-save");
  await app.tap("Cancel");
  await app.audit("places-discard");
  await app.tap("Keep editing");
  await app.tap("Save");
  await app.seesNo("Place saved");
  await app.audit("places");
  await app.tap(/^Oberammergau/);
  await app.audit("places-actions");
  await app.tap("Edit");
  await app.audit("places-edit");
});
