import * as fc from "fast-check";
import { formatAccuracy, formatArea, formatDistance, formatLength } from "../../src/utils/units.js";

// By the international yard of 1959, a foot is 0.3048 m and a mile 1609.344 m.
test.each([
  [0, "0 m", "0 ft"],
  [340.4, "340 m", "1117 ft"],
  [999.6, "1.00 km", "3280 ft"],
  [1609.3, "1.61 km", "1.00 mi"],
  [9996, "10.0 km", "6.21 mi"],
  [99_960, "100 km", "62.1 mi"],
  [20_015_087, "20015 km", "12437 mi"],
])("a distance of %p m is %p or %p", (distanceM, metric, imperial) => {
  expect([formatDistance(distanceM, "metric"), formatDistance(distanceM, "imperial")]).toEqual([metric, imperial]);
});

test.each([
  [0, "0 cm", `0"`],
  [0.0127, "1.3 cm", `1/2"`],
  [0.2, "20 cm", `7 7/8"`],
  [0.304, "30.4 cm", `1' 0"`],
  [0.3112, "31.1 cm", `1' 1/4"`],
  [0.9996, "1.00 m", `3' 3 3/8"`],
  [2.5019, "2.50 m", `8' 2 1/2"`],
])("a length of %p m is %p or %p", (lengthM, metric, imperial) => {
  expect([formatLength(lengthM, "metric"), formatLength(lengthM, "imperial")]).toEqual([metric, imperial]);
});

test("rounding carries into the next unit, and never shows 100 cm or 12 inches", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 300 }), fc.integer({ min: 0, max: 490 }), (feet, shortMicrons) => {
      expect(formatLength(feet * 0.3048 - shortMicrons / 1e6, "imperial")).toBe(`${feet}' 0"`);
      expect(formatLength(1 - shortMicrons / 1e6, "metric")).toBe("1.00 m");
    }),
  );
});

test("an accuracy is never better than a metre, and may be unknown", () => {
  expect(formatAccuracy(0.2, "metric")).toBe("±1 m");
  expect(formatAccuracy(4, "imperial")).toBe("±13 ft");
  expect(formatAccuracy(null, "metric")).toBe("unknown");
});

test("an area follows the units and the digits asked for", () => {
  expect(formatArea(8.2, "metric")).toBe("8.2 m²");
  expect(formatArea(8.2, "imperial")).toBe("88.3 ft²");
  expect(formatArea(4046.8564224, "imperial", 0)).toBe("43560 ft²");
});
