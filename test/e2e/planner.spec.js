import { Body, Equator, Horizon, Observer } from "astronomy-engine";
import { expect, LONG_NAME, test } from "./support/app.js";
import { APRIL_EVENING, centreOf, hold, pointTo } from "./support/compass.js";

/** The pose that puts the reticle where the body stands at this time, by astronomy-engine. */
function aimedAt(body, at) {
  const munich = new Observer(48.14, 11.58, 0);
  const { ra, dec } = Equator(body, new Date(at), munich, true, true);
  const { azimuth, altitude } = Horizon(new Date(at), munich, ra, dec, "normal");
  return { headingDeg: azimuth, tiltDeg: 90 + altitude };
}

async function pickTime(app, page, text) {
  await app.tap(/^Date and time/);
  await page.locator("input[type=datetime-local]").fill(text);
  await app.tap("Set");
}

test.beforeEach(async ({ app }) => {
  await app.set({ ...APRIL_EVENING, noisy: false });
  await app.open("compass");
});

test("a photographer asks when the moon is over the tower", async ({ app, page }) => {
  await pointTo(page, "moon");
  await page.getByTestId("view-toggle").click();
  await hold(app, page, aimedAt(Body.Moon, "2027-09-15T22:10:00+02:00"));
  await app.tap("When is it here?");
  await app.sees(/The heading's ±\d+° means about ±\d+ min/);
  await expect(app.control("Align")).toBeVisible();
  await app.audit("planner-passes");

  await app.tap(/^Wed 15 Sep 2027, Full moon, 100% lit · Night.*22:(09|10|11)$/);
  await app.sees("Not now · 2027");
  await expect
    .poll(() => centreOf(page.getByTestId("ar-marker")))
    .toEqual({ x: expect.closeTo(195, -1), y: expect.closeTo(422, -1) });
});

test("a solar installer asks whether the chimney shades this in December", async ({ app, page }) => {
  await pointTo(page, "sun");
  await page.getByTestId("view-toggle").click();
  await hold(app, page, aimedAt(Body.Sun, "2027-12-10T14:00:00+01:00"));
  await expect(page.getByTestId("solstice-12")).toBeInViewport();
  await expect(page.getByTestId("solstice-12")).toHaveText("21 Dec");
  await app.audit("planner-camera");
  await app.tap("When is it here?");
  await expect(app.control(/^Fri 10 Dec 2027, Daylight.*14:00$/)).toBeVisible();

  await app.tap("Close");
  await hold(app, page, { headingDeg: 180, tiltDeg: 100 });
  await app.tap("When is it here?");
  // The midwinter noon sun stands 90 − 48.14 − 23.44 = 18.4° high, and a little more by refraction.
  await app.sees(/never passes 180° S, 10° high. The nearest it comes is 8.5° away/);
});

test("on the rose it asks by bearing, for the chosen day", async ({ app, page }) => {
  await pointTo(page, "sun");
  await pickTime(app, page, "2027-06-21T09:00");
  await hold(app, page, { headingDeg: 270 });
  await app.tap("When is it here?");
  await app.tap(/^Mon 21 Jun 2027, Daylight · 32° high, 17:44/);
  await expect(page.getByTestId("turn")).toHaveText("On target");
});

test("the scrubber moves through the day, and Now comes back", async ({ app, page }) => {
  await pointTo(page, "sun");
  const { x, y, width } = await page.getByRole("slider").boundingBox();
  await page.mouse.move(x + width * 0.7, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 20, { steps: 5 });
  await app.sees("Wed 14 Apr, 12:00");
  await page.mouse.move(x + width + 15, y + 20, { steps: 40 });
  await page.mouse.up();
  await app.sees("Wed 14 Apr, 23:59");
  await expect(page.getByTestId("turn")).toContainText("below the horizon");
  await app.audit("planner-rose-down");

  await app.tap("Now");
  await app.seesNo("Not now");
  await app.sees(/Wed 14 Apr, 17:3\d/);
  await app.audit("planner-rose");
});

test("the day sheet goes to a tapped time, and the picker reaches 1950 and 2100", async ({ app, page }) => {
  await pointTo(page, "sun");
  await pickTime(app, page, "2027-03-28T12:00");
  await expect(page.getByRole("slider")).toHaveAttribute("aria-valuemax", String(23 * 60));
  await app.tap(/^The day/);
  await app.sees("this day has 23 hours");
  await app.audit("planner-day");
  await app.tap(/^Sunrise/);
  await app.sees("Sun 28 Mar, 07:01");

  await pickTime(app, page, "1950-01-01T00:00");
  await app.sees("Not now · 1950");
  await pickTime(app, page, "2100-12-31T23:59");
  await app.sees("Not now · 2100");
});

test("with location denied it plans from a saved place, says so, and offers no Align", async ({ app, page }) => {
  await app.set({ denied: ["location"] });
  await pointTo(page, "moon");
  await app.tap("Plan from a saved place");
  await app.audit("planner-places");
  await app.tap("Add a place");
  await app.type("Name", LONG_NAME);
  await app.type("Coordinate", "48.14, 11.58");
  await app.tap("Save");

  await app.sees("True north comes from that place's declination. Times are in this phone's time zone.");
  await expect(page.getByTestId("status")).toContainText("True north");
  await pickTime(app, page, "2027-01-28T06:00");
  await app.audit("planner-from-place");
  await app.tap("More");
  await expect(app.control("Align")).toHaveCount(0);
  await app.tap("The day's times");
  await app.sees("No moonrise on this day; next rise 29 Jan 01:03.");
  await app.audit("planner-moon-day");
});

test("the camera asks to be tilted up to the sun, and searches no spot in the ground", async ({ app, page }) => {
  await pointTo(page, "sun");
  await page.getByTestId("view-toggle").click();
  await hold(app, page, { headingDeg: 256.55, tiltDeg: 70.3 });
  await expect(page.getByTestId("turn")).toHaveText("Tilt up 44°");
  await app.tap("When is it here?");
  await app.sees("The reticle is below the horizon.");
});

test("at a tapped sunrise or sunset the sun is not below the horizon", async ({ app, page }) => {
  await pointTo(page, "sun");
  for (const day of [14, 15, 16]) {
    for (const event of [/^Sunrise/, /^Sunset/]) {
      await pickTime(app, page, `2027-04-${day}T12:00`);
      await app.tap(/^The day/);
      const time = (await app.control(event).getAttribute("aria-label")).slice(-5);
      await app.tap(event);
      await app.sees(`${day} Apr, ${time}`);
      await expect(page.getByTestId("turn")).toHaveText(/^Turn \w+ \d+°$/);
    }
  }
});

test("the next full moon is never a past one", async ({ app, page }) => {
  await pointTo(page, "moon");
  // By astronomy-engine it is full on 21 April at 00:27, and then on 20 May.
  await pickTime(app, page, "2027-04-21T22:00");
  await app.tap(/^The day/);
  await expect(app.control(/^Next full moon, Thu 20 May/)).toBeVisible();
});
