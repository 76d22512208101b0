import { formatTapeLength } from "../../../src/domain/measure/formatMeasurement.js";

test.each([
  [1.234, 0, "1.234 m", "as typed"],
  [2.5, 0, "2.50 m", "as typed"],
  [0.455, 0, "45.5 cm", "as typed"],
  [1.234, 0.025, "1.23 m", "±3 cm"],
])("%p m with a margin of %p m shows as %p, %p", (lengthM, marginM, value, margin) => {
  expect(formatTapeLength({ lengthM, marginM }, "metric")).toEqual({ value, margin });
});
