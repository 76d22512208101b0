import { LONG_NAME, test } from "./support/app.js";

test("imperial units reach the other tools", async ({ app }) => {
  await app.open("settings");
  await app.tap("Imperial", "radio");
  await app.tap("Back");
  await app.open("navigate");
  await app.type("Coordinate", "48.15, 11.58");
  await app.sees("3648 ft");
});

test("one hand: settings", async ({ app }) => {
  await app.open("settings");
  await app.tap(/^Default watermark text/);
  await app.type("Text", LONG_NAME);
  await app.tap("Save");
  await app.audit("settings");
  await app.tap("Delete all data");
  await app.audit("settings-delete");
});
