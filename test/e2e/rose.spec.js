import { expect, LONG_NAME, test } from "./support/app.js";
import {
  addPlaces,
  APRIL_EVENING,
  centreOf,
  expectHeading,
  hold,
  pointTo,
  pointToCoordinate,
} from "./support/compass.js";

test.beforeEach(({ app }) => app.set({ ...APRIL_EVENING, noisy: false }));

test("the heading is the same flat, upright and tipped at the sky, with or without a gyroscope", async ({
  app,
  page,
}) => {
  await app.open("compass");
  for (const missing of [[], ["gyroscope"]]) {
    for (const [tiltDeg, rollDeg] of [
      [0, 0],
      [89, 0],
      [90, 10],
      [120, 0],
    ]) {
      await hold(app, page, { headingDeg: 90, tiltDeg, rollDeg, missing });
      await expectHeading(page, 90);
    }
  }
  // Facing east, north lies on the left of the rose.
  const [rose, north] = [await centreOf(page.getByTestId("rose")), await centreOf(page.getByTestId("rose-target"))];
  expect(Math.atan2(north.x - rose.x, rose.y - north.y)).toBeCloseTo(-Math.PI / 2, 1);
});

test("magnetic north changes the figures and not the turn", async ({ app, page }) => {
  await app.set({ lat: 47.61, lon: -122.33, now: "2027-01-07T12:00:00Z", headingDeg: 100 });
  await app.open("compass");
  await pointToCoordinate(page, "47.7, -122.33");
  await expectHeading(page, 100);
  await app.tap("More");
  await app.tap("Magnetic north", "switch");
  await app.tap("Close");
  await expectHeading(page, 85);
  await expect(page.getByTestId("turn")).toHaveText("Turn left 100°");
  await expect(page.getByTestId("status")).toContainText("Magnetic");
});

test("with location denied the rose works, labelled magnetic, until it is allowed", async ({ app, page }) => {
  await app.set({ denied: ["location"], headingDeg: 94.4 });
  await app.open("compass");
  await expectHeading(page, 90);
  await expect(page.getByTestId("status")).toContainText("Magnetic");
  await app.tap("Open settings");
  expect(await page.evaluate(() => window.phone.device.permissions.settingsOpened)).toBe(1);
  await app.set({ denied: [] });
  await expect(page.getByTestId("status")).toContainText("True north");
});

test("the figure-eight hint can be dismissed and blocks nothing", async ({ app, page }) => {
  await app.set({ needsFigureEight: true });
  await app.open("compass");
  await app.sees("Wave the phone in a figure eight");
  await app.set({ headingDeg: 200 });
  await expectHeading(page, 200);
  await app.tap("Dismiss");
  await app.seesNo("Wave the phone");
});

test("a locked bearing holds a line", async ({ app, page }) => {
  await app.set({ headingDeg: 350 });
  await app.open("compass");
  await expectHeading(page, 350);
  await app.tap("More");
  await app.tap("Lock this bearing");
  await app.set({ headingDeg: 15 });
  await expect(page.getByTestId("turn")).toHaveText("Turn left 25°");
});

test("steel that comes near is named, and the heading holds", async ({ app, page }) => {
  await hold(app, page, { headingDeg: 70 });
  await app.open("compass");
  await expectHeading(page, 70);
  await page.waitForTimeout(1000);
  await app.set({ steelUt: 40 });
  await app.sees("Steel nearby: step away. Holding on the gyroscope");
  await expectHeading(page, 70);
});

test("aligning on a shadow fixes the heading on a steel roof, until the user walks away", async ({ app, page }) => {
  await hold(app, page, { steelUt: 40, headingDeg: 76.55 });
  await app.open("compass");
  await app.sees("Steel nearby");
  await page.getByTestId("status").click();
  await app.tap(/^On a shadow/);
  await app.set(APRIL_EVENING);
  await app.tap("Align now");
  await expectHeading(page, "7[67]");

  await pointToCoordinate(page, "48.15, 11.58");
  await page.getByTestId("view-toggle").click();
  await expect(page.getByTestId("status")).toContainText("Aligned");
  await app.set({ lat: 48.141 });
  await app.sees("Alignment ended: you have walked away.");
});

test("a recording played from the panel turns the rose", async ({ app, page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await app.open("compass");
  await expectHeading(page, 0);
  // A flat phone whose right edge points to magnetic north, 4.4° east of true.
  const rows = Array.from({ length: 1500 }, (_, row) => `${row / 50},0,0,1,0,0,0,21,0,-44,,,,`);
  const buffer = Buffer.from(["t,ax,ay,az,gx,gy,gz,mx,my,mz,qx,qy,qz,qw", ...rows].join("\n"));
  await page.getByLabel("Recording").setInputFiles({ name: "west.csv", mimeType: "text/csv", buffer });
  await expectHeading(page, "27[45]");
});

test("the compass keeps the screen awake, and leaves nothing running", async ({ app, page }) => {
  expect(await app.running()).toEqual([]);
  await app.open("compass");
  await page.getByTestId("view-toggle").click();
  await expect.poll(app.running).toEqual(expect.arrayContaining(["keepAwake", "motion", "positions", "camera"]));
  await app.set({ foreground: false });
  await expect.poll(app.running).toEqual([]);
  await app.set({ foreground: true, headingDeg: 130 });
  await expectHeading(page, 130);
  await app.tap("Back");
  await expect.poll(app.running).toEqual([]);
});

test("the drawings follow every change of theme while the phone turns", async ({ app, page }) => {
  await app.set({ turnDegS: 60 });
  await app.open("compass");
  const icon = app.control("Back").locator("[dir=auto]");
  for (let round = 0; round < 20; round += 1) {
    await page.emulateMedia({ colorScheme: "dark" });
    await expect(icon).toHaveCSS("color", "rgb(245, 245, 247)");
    await page.emulateMedia({ colorScheme: "light" });
    await expect(icon).toHaveCSS("color", "rgb(28, 28, 30)");
  }
});

test("one hand: the rose and its targets", async ({ app, page }) => {
  await addPlaces(page, [{ name: LONG_NAME, lat: 48.1425, lon: 11.5826 }]);
  await app.set({ headingDeg: 308 });
  await app.open("compass");
  await app.audit("rose-north");
  await page.getByTestId("target-picker").click();
  await app.audit("compass-targets");
  await page.getByTestId("target-place").click();
  await app.audit("compass-places");
  await app.tap(/^Oberammergau/);
  await app.set({ steelUt: 40 });
  await app.sees("Steel nearby");
  await app.audit("rose-place");
  await pointTo(page, "coordinate");
  await app.type("Coordinate", "48.15, 11.6");
  await app.audit("compass-coordinate");
  await app.tap("Go");
  await app.set({ denied: ["location"] });
  await app.audit("rose-denied");
});

test("one hand: the compass's other sheets", async ({ app }) => {
  await app.open("compass");
  await app.tap("More");
  await app.audit("compass-more");
  await app.tap("Guide");
  await app.audit("compass-guide");
  await app.tap("Close");
  await app.tap("More");
  await app.tap("Align");
  await app.audit("compass-align");
  await app.tap(/^On a shadow/);
  await app.audit("compass-align-step");
});
