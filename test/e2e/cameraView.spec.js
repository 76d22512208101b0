import { expect, LONG_NAME, test } from "./support/app.js";
import { addPlaces, APRIL_EVENING, centreOf, hold, pointTo } from "./support/compass.js";

// Half a degree in the middle of a 390×844 view of a 26 mm lens, where a degree spans the fewest points.
const HALF_DEGREE_PT = 5.5;
const FOCAL_PT = (844 * 26) / 34.62;

async function expectMarkerOn(page, body) {
  await expect
    .poll(async () => {
      const [marker, real] = [
        await centreOf(page.getByTestId("ar-marker")),
        await centreOf(page.getByTestId(`scene-${body}`)),
      ];
      return Math.hypot(marker.x - real.x, marker.y - real.y);
    })
    .toBeLessThan(HALF_DEGREE_PT);
}

async function openCamera(app, page, target, world) {
  await app.set({ ...APRIL_EVENING, noisy: false, tiltDeg: 90, ...world });
  await app.open("compass");
  await pointTo(page, target);
  await page.getByTestId("view-toggle").click();
}

test("the marker lies within 0.5° of the scene's sun across headings, tilts and rolls", async ({ app, page }) => {
  await openCamera(app, page, "sun");
  const poses = [
    { headingDeg: 257, tiltDeg: 114, rollDeg: 0 },
    { headingDeg: 247, tiltDeg: 95, rollDeg: 0 },
    { headingDeg: 268, tiltDeg: 120, rollDeg: 25 },
    { headingDeg: 240, tiltDeg: 105, rollDeg: -60 },
    { headingDeg: 275, tiltDeg: 112, rollDeg: 90 },
    { headingDeg: 170, tiltDeg: 135, rollDeg: -15, now: "2027-04-14T13:14:00+02:00" },
    { headingDeg: 355, tiltDeg: 125, rollDeg: 10, lat: -33.9, lon: 18.4 },
  ];
  for (const pose of poses) {
    await hold(app, page, pose);
    await expectMarkerOn(page, "sun");
  }
});

test("the horizon's marks stand where a pinhole camera puts them, out to the edges", async ({ app, page }) => {
  await openCamera(app, page, "north");
  await hold(app, page, { headingDeg: 35 });
  for (const markDeg of [20, 30, 40, 45, 50]) {
    const expectedX = 195 + FOCAL_PT * Math.tan(((markDeg - 35) * Math.PI) / 180);
    const miss = async () => Math.abs((await centreOf(page.getByTestId(`horizon-${markDeg}`))).x - expectedX);
    await expect.poll(miss, `the mark at ${markDeg}°`).toBeLessThan(HALF_DEGREE_PT / 2);
  }
  await expect(page.getByTestId("horizon-45")).toHaveText("NE");
  await expect(page.getByTestId("horizon-220")).toBeHidden();
});

test("an edge arrow leads to a target that is behind the user or under the dock", async ({ app, page }) => {
  await openCamera(app, page, "north", { headingDeg: 170 });
  const arrow = page.getByTestId("ar-edge-arrow");
  await expect(arrow).toBeVisible();
  await expect(page.getByTestId("ar-marker")).toBeHidden();
  await expect.poll(async () => (await centreOf(arrow)).x).toBeLessThan(60);

  await hold(app, page, { headingDeg: 0, tiltDeg: 118 });
  const dock = await page.getByTestId("dock").boundingBox();
  await expect.poll(async () => (await centreOf(arrow)).y).toBeGreaterThan(dock.y - 120);
  expect((await centreOf(arrow)).y).toBeLessThan(dock.y);

  await app.set({ tiltDeg: 90 });
  await expect(arrow).toBeHidden();
});

test("labels of nearby places do not overlap", async ({ app, page }) => {
  const names = ["Gate", LONG_NAME, "Well"];
  await addPlaces(
    page,
    names.map((name, index) => ({ name, lat: 48.143 + index / 1000, lon: 11.5801 + index / 10_000 })),
  );
  await openCamera(app, page, "north");
  const labels = page.getByTestId("ar-place").filter({ visible: true });
  await expect(labels).toHaveCount(3);
  await expect(labels.last()).toHaveText("Gate · 334 m");
  const [low, middle, high] = await Promise.all((await labels.all()).map((label) => label.boundingBox()));
  expect([low.y >= middle.y + middle.height, middle.y >= high.y + high.height]).toEqual([true, true]);
  await app.audit("camera-places");
});

for (const [world, words] of [
  [{ denied: ["camera"] }, "Camera access is off"],
  [{ missing: ["camera"] }, "This phone has no camera"],
]) {
  test(`${words}: the overlay works on a plain sky and ground`, async ({ app, page }) => {
    await openCamera(app, page, "north", world);
    await app.sees(words);
    await expect(page.getByTestId("plain-ground")).toBeVisible();
    await expect
      .poll(() => centreOf(page.getByTestId("ar-marker")))
      .toEqual({ x: expect.closeTo(195, -1), y: expect.closeTo(422, -1) });
  });
}

test("aligning on the sun uses the real time, and not the picked one", async ({ app, page }) => {
  await openCamera(app, page, "sun", { steelUt: 30, headingDeg: 256.55 });
  await page.getByRole("slider").click({ position: { x: 130, y: 20 } });
  await app.sees("Not now");
  await page.getByTestId("status").click();
  await app.tap(/^On the sun/);
  await app.sees("never look at the sun itself");
  await app.tap("Align now");
  await app.sees("The reticle is not on the sun");

  await hold(app, page, { ...APRIL_EVENING, tiltDeg: 114.3 });
  await app.tap("Align now");
  await app.tap("Now");
  await expectMarkerOn(page, "sun");

  await page.getByTestId("status").click();
  await app.tap("Clear alignment");
  await app.sees("Alignment ended: you cleared it.");
  await expect(page.getByTestId("ar-marker")).toBeHidden();
});

test("calibration finds the simulated 26 mm lens and remembers it", async ({ app, page }) => {
  await openCamera(app, page, "north");
  await app.tap("More");
  await app.tap("Calibrate the camera");
  await hold(app, page, { tiltDeg: 90 });
  await app.tap("Next");
  const ring = await centreOf(page.getByTestId("lens-ring"));
  await hold(app, page, { tiltDeg: 90 - (Math.atan((422 - ring.y) / FOCAL_PT) * 180) / Math.PI });
  await app.audit("camera-calibration");
  await app.tap("Finish");
  await app.sees("a 26 mm lens");
  await app.restart();
  expect((await page.evaluate(() => window.phone.device.store.get("settings", "focalLengthMm"))).value).toBeCloseTo(
    26,
    1,
  );
});
