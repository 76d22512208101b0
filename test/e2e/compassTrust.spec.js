import { expect, test } from "./support/app.js";
import { addPlaces, APRIL_EVENING, pointTo } from "./support/compass.js";

test.beforeEach(({ app }) => app.set({ ...APRIL_EVENING, noisy: false }));

test("a position from days ago is named as such, and a short loss of signal is not", async ({ app, page }) => {
  await app.open("compass");
  await pointTo(page, "sun");
  await app.set({ gpsSignal: false, now: "2027-04-14T17:35:00+02:00" });
  await app.sees("Wed 14 Apr, 17:35");
  await app.seesNo("Last position");

  await app.set({ lat: 40.42, lon: -3.7, now: "2027-04-16T17:30:00+02:00" });
  await app.sees("Last position: 14 Apr 2027, 17:30");
  await app.audit("rose-old-position");
  await app.set({ gpsSignal: true });
  await app.seesNo("Last position");
});

test("an alignment that ends in the background says so on return", async ({ app, page }) => {
  await app.open("compass");
  await expect(page.getByTestId("status")).toContainText("True north · ±");
  await page.getByTestId("status").click();
  await app.tap(/^On a shadow/);
  await app.tap("Align now");
  await expect(page.getByTestId("status")).toContainText("Aligned");

  await app.set({ foreground: false });
  await page.waitForTimeout(4000);
  await app.set({ foreground: true });
  await app.sees("Alignment ended: the sensors stopped.");
});

test("a place too close to align on cannot be picked", async ({ app, page }) => {
  await addPlaces(page, [
    { name: "Gate", lat: 48.1401, lon: 11.58 },
    { name: "Tower", lat: 48.15, lon: 11.58 },
  ]);
  await app.open("compass");
  await app.tap("More");
  await app.tap("Align");
  await app.tap(/^On a saved place/);
  await expect(app.control(/^Gate, That place is too close/)).toBeDisabled();
  await expect(app.control(/^Tower/)).toBeEnabled();
  await app.audit("compass-align-places");
});

test("planning from a far place with no position does not pass for steel", async ({ app, page }) => {
  await addPlaces(page, [{ name: "Sydney", lat: -33.87, lon: 151.21 }]);
  await app.set({ denied: ["location"] });
  await app.open("compass");
  await pointTo(page, "sun");
  await app.tap("Plan from a saved place");
  await app.tap(/^Sydney/);
  await page.waitForTimeout(1500);
  await expect(page.getByTestId("status")).toHaveAccessibleName(/^True north · ±1?\d°$/);

  await app.tap("More");
  await app.tap("Plan from a saved place");
  await expect(app.control("Add a place")).toBeVisible();
  await app.audit("planner-place-chosen");
});

test("with no compass sensor, the camera view still gives the distance", async ({ app, page }) => {
  await app.set({ missing: ["magnetometer"] });
  await app.open("navigate");
  await app.type("Coordinate", "48.15, 11.58");
  await page.getByTestId("go").click();
  await page.getByTestId("view-toggle").click();
  await expect(page.getByTestId("distance").filter({ visible: true })).toHaveText("1.11 km");
  await expect(page.getByTestId("status")).toContainText("No compass sensor");
  await app.audit("camera-no-compass");
  await app.tap("More");
  await expect(app.control(/^(Align|Lock|Calibrate)/)).toHaveCount(0);

  await app.tap("Close");
  await app.set({ missing: [], tiltDeg: 90, headingDeg: 130 });
  await expect(page.getByTestId("turn")).toHaveText("Turn left 130°");
  await app.audit("camera-distance");
});
