import { expect } from "./app.js";

/** Without a `height`, a wall keeps that of the one before. */
export async function addSurface(app, type, width, height) {
  await app.tap(`Add ${type}`);
  await app.type("Width", width);
  if (height) await app.type("Height", height);
  await app.tap("Add");
}

export async function saveSurveyAs(app, name) {
  await app.tap("Save survey");
  await app.type("Name", name);
  await app.tap("Save");
  await expect(app.control("Saved")).toBeVisible();
}

export async function expectResult(page, area, rolls) {
  await expect(page.getByTestId("net-area")).toHaveText(area);
  await expect(page.getByTestId("rolls")).toHaveText(rolls);
}
