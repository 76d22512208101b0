import { expect, LONG_NAME, test } from "./support/app.js";

// At the equator, 0.001° is 111.195 m each way on the spec's sphere.
const [SW, SE, NE, NW] = [
  { lat: 0, lon: 0 },
  { lat: 0, lon: 0.001 },
  { lat: 0.001, lon: 0.001 },
  { lat: 0.001, lon: 0 },
];

const shown = (page, id) => page.locator(`[data-testid=${id}]:not([aria-hidden=true] *)`);

async function openTab(app, name) {
  await app.open("measure");
  await app.tap(name, "tab");
}

async function walk(app, page, corners) {
  for (const corner of corners) {
    const count = Number(await shown(page, "walk-points").textContent());
    await app.set(corner);
    await app.tap(count === 0 ? "Start" : "Add point");
    await expect(shown(page, "walk-points")).toHaveText(String(count + 1));
  }
}

async function finishAs(app, name) {
  await app.tap("Finish");
  await app.type("Name", name);
  await app.tap("Save");
}

test("acceptance check 6: GPS area with 2 points has Finish disabled", async ({ app, page }) => {
  await openTab(app, "GPS area");
  await walk(app, page, [SW, SE]);
  await expect(app.control("Finish")).toBeDisabled();
  await walk(app, page, [NE]);
  await expect(app.control("Finish")).toBeEnabled();
  await app.tap("Undo");
  await expect(app.control("Finish")).toBeDisabled();
});

test("an area across 180° is measured, saved, renamed and deleted", async ({ app, page }) => {
  await openTab(app, "GPS area");
  await walk(app, page, [
    { lat: -16.8, lon: 179.9995 },
    { lat: -16.8, lon: -179.9995 },
    { lat: -16.801, lon: -179.9995 },
    { lat: -16.801, lon: 179.9995 },
  ]);
  await expect(shown(page, "measure-value")).toHaveText("11837 m²");
  await app.sees("1.18 ha · Perimeter 435 m");
  await finishAs(app, "Plantation");
  await expect(app.control("Start")).toBeVisible();

  await app.restart();
  await app.open("measure");
  await app.tap("Saved");
  await app.tap(/^Plantation, .*11837 m²/);
  await expect.poll(app.running).toEqual([]);
  await app.tap("Rename");
  await app.type("Name", "East field");
  await app.tap("Save");
  await app.tap(/^East field/);
  await app.tap("Delete");
  await app.sees("Delete this measurement?");
  await app.tap("Delete");
  await app.sees("No saved measurements yet");
});

test("a distance keeps its running total through leaving and a restart, until discarded", async ({ app, page }) => {
  await openTab(app, "GPS distance");
  await walk(app, page, [SW, SE]);
  await app.tap("Back");
  await expect.poll(app.running).toEqual([]);
  await openTab(app, "GPS distance");
  await expect(shown(page, "measure-value")).toHaveText("111 m");

  await app.restart();
  await openTab(app, "GPS distance");
  await app.set({ ...NE, accuracyM: 7 });
  await expect(shown(page, "walk-leg")).toHaveText("111 m");
  await expect(shown(page, "gps-accuracy")).toHaveText("±7 m");
  await walk(app, page, [NE]);
  await expect(shown(page, "measure-value")).toHaveText("222 m");
  await app.tap("Discard walk");
  await app.tap("Discard");
  await expect(shown(page, "walk-points")).toHaveText("0");
});

test("a point worse than 20 m, or of unknown accuracy, is added only after a question", async ({ app, page }) => {
  await openTab(app, "GPS distance");
  await walk(app, page, [{ ...SW, accuracyM: 20 }]);
  await app.set({ ...SE, accuracyM: 21 });
  await app.tap("Add point");
  await app.sees("This point may be 21 m off.");
  await app.tap("Wait");
  await expect(shown(page, "walk-points")).toHaveText("1");

  await app.set({ accuracyM: null });
  await app.tap("Add point");
  await app.sees("GPS accuracy is unknown");
  await app.tap("Add anyway");
  await expect(shown(page, "measure-value")).toHaveText("111 m");
  await app.sees("accuracy unknown");
});

test("an old fix never becomes a point", async ({ app, page }) => {
  await openTab(app, "GPS distance");
  await expect(app.control("Start")).toBeEnabled();
  const ageFix = (ageMs) =>
    page.evaluate((byMs) => {
      const { clock, sensors } = window.phone.device;
      const nowMs = clock.now();
      window.phone.set({ gpsSignal: false });
      clock.now = () => nowMs;
      sensors.positions.emit({ lat: 0, lon: 0, accuracyM: 4, atMs: nowMs - byMs });
    }, ageMs);

  await ageFix(5000);
  await app.tap("Start");
  await app.sees("The last position is too old to use.");
  await ageFix(60_000);
  await app.sees("The GPS fix is stale");
  await expect(shown(page, "gps-accuracy")).toHaveText("Stale");
  await expect(app.control("Start")).toBeDisabled();
  await expect(shown(page, "walk-points")).toHaveText("0");
});

test("an outline that crosses itself is refused and keeps its points", async ({ app, page }) => {
  await openTab(app, "GPS area");
  await walk(app, page, [SW, SE, NW, NE]);
  await app.tap("Finish");
  await app.sees("Not finished. The outline crosses itself.");
  await expect(shown(page, "walk-points")).toHaveText("4");
  await app.audit("walk-crossing");
  await app.tap("Undo");
  await app.seesNo("crosses itself");
  await expect(shown(page, "measure-value")).toHaveText("6182 m²");
});

test("a failed save keeps the walk and the name", async ({ app, page }) => {
  await openTab(app, "GPS distance");
  await walk(app, page, [SW, SE]);
  await app.set({ failWrites: true });
  await finishAs(app, "Trench");
  await app.sees("Not saved");
  await app.set({ failWrites: false });
  await app.tap("Save");
  await app.tap("Saved");
  await expect(app.control(/^Trench, .*111 m/)).toHaveCount(1);
});

for (const [message, world] of Object.entries({
  "Location access is off": { denied: ["location"] },
  "Location is switched off": { locationOn: false },
  "This phone has no GPS": { missing: ["gps"] },
})) {
  test(`${message}: the GPS tabs say so, and the tape still works`, async ({ app }) => {
    await app.set(world);
    await app.restart();
    await openTab(app, "GPS area");
    await app.sees(message);
    await expect(app.control("Open settings")).toHaveCount(world.denied ? 1 : 0);
    await expect(app.control("Start")).toBeDisabled();
    await app.seesNo("Press Start");
    expect(await app.running()).toEqual([]);
    await app.audit(`walk-${Object.keys(world)[0]}`);
    await app.tap("AR tape", "tab");
    await expect(app.control("Freeze")).toBeEnabled();
  });
}

test("one hand: Open settings lies in the bottom 40% of each tab", async ({ app, page }) => {
  await app.set({ denied: ["camera", "location"] });
  await app.open("measure");
  for (const tab of ["AR tape", "GPS distance"]) {
    await app.tap(tab, "tab");
    await expect(page.getByRole("heading", { name: tab })).toBeVisible();
    expect((await app.control("Open settings").boundingBox()).y).toBeGreaterThan(0.6 * page.viewportSize().height);
  }
});

test("one hand: a walk", async ({ app, page }) => {
  await openTab(app, "GPS distance");
  await app.audit("walk-empty");
  await walk(app, page, [SW, { lat: 0.0002, lon: 0.0008 }, NE]);
  await app.audit("walk-distance");
  await app.set({ ...NW, accuracyM: 35 });
  await app.tap("Add point");
  await app.audit("walk-poor");
  await app.tap("Wait");
  await app.tap("Discard walk");
  await app.audit("walk-discard");
});

test("one hand: an area and the saved measurements", async ({ app, page }) => {
  await openTab(app, "GPS area");
  await walk(app, page, [SW, SE, { lat: 0.0008, lon: 0.0014 }, NW]);
  await app.audit("walk-area");
  await app.tap("Finish");
  await app.type("Name", LONG_NAME);
  await app.audit("walk-save");
  await app.tap("Save");
  await app.tap("Saved");
  await app.seesNo("Measurement saved");
  await app.audit("measurements");
  await app.tap(/^Oberammergau/);
  await app.audit("measurement");
  await app.tap("Rename");
  await app.audit("measurement-rename");
  await app.tap("Cancel");
  await app.tap(/^Oberammergau/);
  await app.tap("Delete");
  await app.audit("measurement-delete");
  await app.tap("Delete");
  await app.audit("measurements-empty");
});
