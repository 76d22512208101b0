import * as fc from "fast-check";
import { parseLength } from "../../src/utils/parseLength.js";
import { formatDistance, formatLength } from "../../src/utils/units.js";

const anyUnits = fc.constantFrom("metric", "imperial");

// An inch is 25.4 mm by definition, so 8' 2 1/2" is 98.5 × 0.0254 m.
test.each([
  [
    2.5,
    [
      "2,5",
      "2.5",
      "2.5 m",
      "250 cm",
      "2500mm",
      "  2,50   M ",
      "2.5 metres",
      "2, 5",
      "2 . 5 m",
      "2 500 mm",
      "2\u202F500 mm",
      "2 m 50",
      "2m50cm",
      "２．５",
      "2.5\u00A0m",
    ],
  ],
  [
    2.5019,
    [
      `8' 2 1/2"`,
      `8'2 1/2"`,
      `8'-2 1/2"`,
      "8’ 2½”",
      "8′ 2,5″",
      "8' 2-1/2''",
      "8 FT 2.5 IN",
      "8 ft. 2.5 in.",
      `98.5"`,
      "8 feet, 2 1 / 2 inches",
    ],
  ],
  [0.01905, [`3/4"`, "¾ in", ".75 inch"]],
  [0.079375, [`3.125"`, "3,125 in", `3 1/8"`]],
  [0.5, [",5", "0.500", "1/2 m"]],
  [2.7432, ["3 yd", "9 feet"]],
])("reads %p m however it is typed", (lengthM, texts) => {
  for (const text of texts) expect([text, parseLength(text)]).toEqual([text, { lengthM }]);
});

test("a bare number follows the units setting, and a typed unit overrides it", () => {
  expect(parseLength("10", { units: "imperial" })).toEqual({ lengthM: 3.048 });
  expect(parseLength("10 m", { units: "imperial" })).toEqual({ lengthM: 10 });
  expect(parseLength("10 ft", { units: "metric" })).toEqual({ lengthM: 3.048 });
});

test.each([
  [/Enter a length, such as/, ["", " ", "m", "two", "2.5.1", "2 5", "2 50", "Infinity", `1/0"`]],
  [/“(kg|e|x)” is not a unit/, ["2 KG", "1e3", "4 x 2.5 m"]],
  [/space before the fraction/, [`21/2"`, `8' 113/16"`]],
  [/up to 12 inches/, [`8' 13"`, "2 m 3 in", "2 m 500"]],
  [/cannot be negative/, ["-2", "−2,5 m", " - 3 ft"]],
  [/above zero/, ["0", "0,0 cm", `0' 0"`]],
  [/Too small/, ["0.1 mm"]],
  [/Too large: the most is 100 m/, ["250", "1 km", "9".repeat(90)]],
])("refuses with %p", (message, texts) => {
  for (const text of texts)
    expect([text, parseLength(text)]).toEqual([text, { error: expect.stringMatching(message) }]);
});

test("limits include their ends, and can let zero in", () => {
  expect(parseLength("0", { minM: 0 })).toEqual({ lengthM: 0 });
  expect(parseLength("57 cm", { minM: 0.57, maxM: 0.57 })).toEqual({ lengthM: 0.57 });
});

test("text with two possible meanings is read only where the limits leave one", () => {
  expect(parseLength("2,500 m")).toEqual({ lengthM: 2.5 });
  expect(parseLength("2,500 mm", { minM: 0.1 })).toEqual({ lengthM: 2.5 });
  expect(parseLength("2,500 mm").error).toMatch(/could be .* or 2.50 m/);
  expect(parseLength("2 m 5").error).toMatch(/could be 2.05 m or 2.50 m/);
});

test("a bare number beyond maxBareM is asked for its unit", () => {
  const read = (text, units) => parseLength(text, { units, maxBareM: 0.99 });
  expect(read("2,5")).toEqual({ error: "Add the unit, as in 2,5 cm." });
  expect(read("12", "imperial")).toEqual({ error: "Add the unit, as in 12 in." });
  expect([read("0.64"), read("2.5 m"), read("10’")]).toEqual([0.64, 2.5, 3.048].map((lengthM) => ({ lengthM })));
});

test("any text gives a length within the limits or a message, and never throws", () => {
  const pieces = [..."0129 .,/-'\"’″½", "m", "cm", "ft", "in", "000"];
  const lengthLike = fc.array(fc.constantFrom(...pieces), { maxLength: 8 }).map((parts) => parts.join(""));
  fc.assert(
    fc.property(fc.oneof(lengthLike, fc.string({ unit: "binary" })), anyUnits, (text, units) => {
      const { lengthM, error } = parseLength(text, { units });
      return error ? lengthM === undefined && !/NaN|undefined/.test(error) : lengthM >= 0.001 && lengthM <= 100;
    }),
    { numRuns: 5000 },
  );
});

test.each(["1", "1 ", "1/", "'", "½", "m"])("a megabyte of %p is refused for its size", (piece) => {
  expect(parseLength(piece.repeat(2 ** 20))).toEqual({ error: "That is too long for a length." });
});

test("a formatted length parses back to within half its last digit, under either setting", () => {
  fc.assert(
    fc.property(fc.integer({ min: 2000, max: 99e6 }), anyUnits, anyUnits, (microns, shownIn, units) => {
      const lengthM = microns / 1e6;
      const stepM = shownIn === "imperial" ? 0.0254 / 8 : lengthM < 1 ? 0.001 : 0.01;
      const parsed = parseLength(formatLength(lengthM, shownIn), { units });
      expect(Math.abs(parsed.lengthM - lengthM)).toBeLessThanOrEqual(stepM / 2 + 1e-9);
    }),
    { numRuns: 3000 },
  );
});

test("a formatted distance parses back to within half a metre or half a per cent", () => {
  fc.assert(
    fc.property(fc.double({ min: 1, max: 2e7, noNaN: true }), anyUnits, (distanceM, units) => {
      const { lengthM } = parseLength(formatDistance(distanceM, units), { units, maxM: 3e7 });
      expect(Math.abs(lengthM - distanceM)).toBeLessThanOrEqual(Math.max(0.5, 0.005 * distanceM) + 1e-9);
    }),
    { numRuns: 3000 },
  );
});
