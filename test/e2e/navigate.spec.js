import { expect, test } from "./support/app.js";
import { hold, pointToCoordinate } from "./support/compass.js";

test("acceptance check 2: degrees, minutes and seconds are accepted", async ({ app, page }) => {
  await app.open("navigate");
  await app.type("Coordinate", `48°08'30"N 11°34'30"E`);
  await app.sees("48.141667, 11.575");
  await app.tap("DMS", "radio");
  await app.sees(`48°08'30.0"N 11°34'30.0"E`);

  await page.getByTestId("go").click();
  await expect(page.getByTestId("distance")).toHaveText("415 m");
  await app.tap("Back");
  await app.sees("Thumbrule");
});

test("acceptance check 3: latitude 95 gets an inline error and no Go", async ({ app, page }) => {
  await app.open("navigate");
  await app.type("Coordinate", "95");
  await expect(page.getByRole("alert")).toContainText("Latitude is out of range");
  await expect(page.getByTestId("go")).toBeDisabled();
});

test("the thumb keys type at the caret", async ({ app, page }) => {
  await app.open("navigate");
  await page.getByTestId("coordinate-input").click();
  for (const key of ["33", "degrees", "30", "minutes", "south", "70", "degrees", "15", "minutes", "west"]) {
    await (/\d/.test(key) ? page.keyboard.type(key) : app.tap(`Insert ${key}`));
  }
  await app.sees("Read as -33.5, -70.25");

  await app.type("Coordinate", "3.5, 70.25");
  await page.keyboard.press("Home");
  await app.tap("Insert minus");
  await page.keyboard.type("1");
  await app.sees("Read as -13.5, 70.25");
});

test("a new user pastes a message and follows the arrow to arrival", async ({ app, page }) => {
  await hold(app, page, { headingDeg: 327, noisy: false });
  await app.open("compass");
  await pointToCoordinate(page, "The pump is here: https://maps.google.com/?q=48.1405,11.58 thanks");
  await expect(page.getByTestId("turn")).toHaveText("Turn right 33°");
  await expect(page.getByTestId("distance")).toHaveText("56 m");

  await app.set({ headingDeg: 0 });
  await expect(page.getByTestId("turn")).toHaveText("On target");
  expect(await page.evaluate(() => window.phone.device.haptics.ticks)).toBe(1);

  await app.set({ walkMS: 5 });
  await expect(page.getByTestId("turn")).toHaveText("You have arrived");
  await app.set({ walkMS: 0, lat: 48.1405, accuracyM: 40 });
  await app.sees("too poor to tell");
});

test("a position that cannot be trusted says why", async ({ app, page }) => {
  await app.open("compass");
  await pointToCoordinate(page, "48.15, 11.58");
  await expect(page.getByTestId("distance")).toHaveText("1.11 km");
  await app.set({ gpsSignal: false, now: new Date(Date.now() + 60_000).toISOString() });
  await app.sees("The GPS fix is stale");
  await app.set({ gpsSignal: true, locationOn: false });
  await app.sees("Location is switched off");
  await app.set({ locationOn: true, approximate: true });
  await app.sees("Location is only approximate");
});

test("a coordinate is saved as a place, and stays the target after a restart", async ({ app, page }) => {
  await app.open("navigate");
  await app.type("Coordinate", "48.15, 11.58");
  await app.tap("Save as place");
  await app.type("Name", "Pump shed");
  await app.tap("Save");
  await app.tap("Go");
  await expect(page.getByTestId("target-picker")).toContainText("Pump shed");

  await app.restart();
  await app.open("compass");
  await expect(page.getByTestId("target-picker")).toContainText("Pump shed");
});

test("one hand: navigate", async ({ app }) => {
  await app.open("navigate");
  await app.audit("navigate-empty");
  await app.type("Coordinate", "48.15, 11.6");
  await app.audit("navigate");
  await app.type("Coordinate", "21,57,11");
  await app.audit("navigate-error");
});
