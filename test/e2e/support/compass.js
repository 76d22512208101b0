import { expect } from "@playwright/test";

/** Munich. By astronomy-engine the sun then bears 256.55°, 24.3° high. */
export const APRIL_EVENING = { lat: 48.14, lon: 11.58, now: "2027-04-14T17:30:00+02:00" };

export async function pointTo(page, kind) {
  await page.getByTestId("target-picker").click();
  await page.getByTestId(`target-${kind}`).click();
}

export async function pointToCoordinate(page, text) {
  await pointTo(page, "coordinate");
  await page.getByTestId("coordinate-input").fill(text);
  await page.getByTestId("go").click();
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves the phone, and waits until the hand has finished the move. */
export async function hold(app, page, pose) {
  await app.set(pose);
  await page.waitForTimeout(700);
}

export const expectHeading = (page, degrees) =>
  expect(page.getByTestId("heading")).toHaveText(new RegExp(`^${degrees}°`));

export const addPlaces = (page, places) =>
  page.evaluate(
    (records) => window.phone.device.store.put("places", records),
    places.map((place) => ({ id: place.name, ...place })),
  );
