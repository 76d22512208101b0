import { watermarkedSize, watermarkLines } from "../../../src/domain/photo/watermark.js";

const NOTHING = { text: null, fix: null, atMs: null, coordinateFormat: "dd", units: "metric" };
const fix = { lat: 48.141667, lon: 11.575, accuracyM: 3.048 };

test.each([
  [{}, []],
  [
    { text: "<b>Küche</b>", fix, atMs: Date.parse("2027-01-07T23:05Z") },
    ["<b>Küche</b>", "48.141667, 11.575 ±3 m", "8 Jan 2027, 00:05"],
  ],
  [{ fix, coordinateFormat: "dms", units: "imperial" }, [`48°08'30.0"N 11°34'30.0"E ±10 ft`]],
  [{ fix: { ...fix, accuracyM: null } }, ["48.141667, 11.575"]],
])("a watermark of %j reads %j", (parts, lines) => {
  expect(watermarkLines({ ...NOTHING, ...parts })).toEqual(lines);
});

test.each([
  [1200, 1600, 1200, 1600],
  [4032, 3024, 4032, 3024],
  [6000, 8000, 3072, 4096],
])("a photo of %d×%d is watermarked at %d×%d", (fromWidth, fromHeight, width, height) => {
  expect(watermarkedSize({ width: fromWidth, height: fromHeight })).toEqual({ width, height });
});
