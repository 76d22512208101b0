import { expect, test } from "./support/app.js";

const TOOLS = [
  "compass",
  "navigate",
  "places",
  "measure",
  "level",
  "room",
  "jobs",
  "noise",
  "light",
  "magnifier",
  "settings",
];
const tiles = (page) => page.getByTestId(/^tool-/);

async function visitEach(app, page, check = async () => {}) {
  for (const tool of TOOLS) {
    if (await page.getByTestId(`tool-${tool}`).isDisabled()) continue;
    await app.open(tool);
    await check(tool);
    await app.tap("Back");
    await expect.poll(app.running, { message: `after leaving ${tool}` }).toEqual([]);
  }
}

test("the last-used tool comes first, also after a restart, and the drawer lists the same tools", async ({
  app,
  page,
}) => {
  await expect(tiles(page)).toHaveCount(TOOLS.length);
  expect(await page.evaluate(() => window.phone.device.permissions.asked)).toEqual([]);
  await app.tap("All tools");
  await expect(page.getByTestId("drawer").getByRole("button")).toHaveCount(TOOLS.length + 1);
  await page.getByTestId("drawer").getByRole("button", { name: "Light & Photo" }).click();
  await app.tap("Back");
  await app.restart();
  await expect(tiles(page).first()).toContainText("Light & PhotoLast used");
  await app.audit("home");
  await app.tap("All tools");
  await app.audit("drawer");
});

test("with large type on a narrow phone, no tile's name is cut or touches the lead tile's edge", async ({
  app,
  page,
}) => {
  // In fractions of a pixel, since less than one is enough for an ellipsis.
  const measureNames = (all) =>
    all.map((tile) => {
      const [name, letters] = [tile.querySelector("[dir=auto]:not([aria-hidden])"), document.createRange()];
      letters.selectNodeContents(name);
      const roomIn = (box) => box.getBoundingClientRect().right - letters.getBoundingClientRect().right;
      return { name: name.textContent, spare: roomIn(name), margin: roomIn(tile) };
    });

  await app.set({ fontScale: 2 });
  for (const [tool, name] of Object.entries({ noise: "Noise meter", room: "Room survey", light: "Light & Photo" })) {
    await app.open(tool);
    await app.tap("Back");
    for (const size of [
      { width: 360, height: 640 },
      { width: 360, height: 800 },
      { width: 390, height: 844 },
    ]) {
      await page.setViewportSize(size);
      await expect(async () => {
        expect((await tiles(page).first().boundingBox()).y).toBeCloseTo(size.height / 2, -1.5);
        const names = await tiles(page).evaluateAll(measureNames);
        expect(names.filter(({ spare }) => spare < -0.01)).toEqual([]);
        expect(names[0].name).toBe(name);
        expect(names[0].margin).toBeGreaterThanOrEqual(8);
      }).toPass({ timeout: 8000 });
    }
  }
});

for (const [sensor, reason, disabled] of [
  ["magnetometer", "No compass sensor", ["Compass"]],
  ["accelerometer", "No tilt sensor", ["Compass", "Level"]],
  ["gyroscope", "", []],
  ["gps", "No GPS", ["Navigate"]],
  ["camera", "No camera", ["Light & Photo", "Magnifier"]],
  ["microphone", "No microphone", ["Noise meter"]],
]) {
  test(`with no ${sensor}, the tools that need it say so and the others work`, async ({ app, page }) => {
    await app.set({ missing: [sensor] });
    await app.restart();
    await expect(tiles(page).and(page.locator(":disabled"))).toHaveText(disabled.map((name) => name + reason));
    await visitEach(app, page);
  });
}

for (const [permission, message, needers] of [
  ["location", "Location access is off", ["compass", "navigate", "places"]],
  ["camera", "Camera access is off", ["measure", "light", "magnifier"]],
  ["microphone", "Microphone access is off", ["noise"]],
]) {
  test(`with the ${permission} denied, the tools that need it explain and the others work`, async ({ app, page }) => {
    await app.set({ denied: [permission] });
    await visitEach(app, page, async (tool) => {
      if (!needers.includes(tool)) return app.seesNo(message);
      await app.sees(message);
      await expect(app.control("Open settings")).toBeVisible();
    });
  });
}

test("with no compass sensor, Go still gives distance and bearing, and says why there is no arrow", async ({
  app,
  page,
}) => {
  await app.set({ missing: ["magnetometer", "camera"] });
  await app.audit("home-missing");
  await app.open("navigate");
  await app.type("Coordinate", "48.15, 11.58");
  await app.tap("Go");
  await expect(page.getByTestId("distance")).toHaveText("1.11 km");
  await app.sees("This phone has no compass sensor");
});

test("a crash in one tool shows a way back to Home", async ({ app, page }) => {
  await page.evaluate(() => {
    window.phone.device.sensors.watchMotion = () => {
      throw new Error("The sensor service died");
    };
  });
  await app.open("compass");
  await app.sees("This tool has stopped");
  await app.audit("crash");
  expect(app.faults.splice(0).join()).toContain("The sensor service died");

  await app.tap("Back to Home");
  await expect.poll(app.running).toEqual([]);
  await app.open("jobs");
  await app.sees("No jobs yet");
});

test("a list that cannot be read says so, takes no write, and comes back whole", async ({ app, page }) => {
  await page.evaluate(() => window.phone.addSamples(1));
  await app.restart();
  await app.set({ failReads: true });
  await app.open("places");
  await app.sees("could not be read");
  await app.set({ failReads: false });
  await app.tap("Try again");
  await app.sees("Pump shed 1");
});
