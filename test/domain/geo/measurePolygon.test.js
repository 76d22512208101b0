import * as fc from "fast-check";
import { measurePolygon } from "../../../src/domain/geo/measurePolygon.js";

const RADIANS = Math.PI / 180;
const outline = (...pairs) => pairs.map(([lat, lon]) => ({ lat, lon }));
// One unit is 0.001°, which at the equator is 111.195 m.
const grid = (text) => text.split(" ").map(([east, north]) => ({ lat: north / 1000, lon: east / 1000 }));

test("a plot across 180° is 11,837 m², and not a belt round the world", () => {
  const plot = outline([-16.8, 179.9995], [-16.8, -179.9995], [-16.801, -179.9995], [-16.801, 179.9995]);
  expect(measurePolygon(plot).areaSqm).toBeCloseTo(11_837, 0);
});

test("a box of latitude and longitude is within 0.01% of its exact area on the sphere, walked either way", () => {
  const degrees = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      degrees(-80, 80),
      degrees(-180, 180),
      degrees(1e-4, 0.05),
      fc.boolean(),
      (lat, lon, size, backwards) => {
        const east = lon + size > 180 ? lon + size - 360 : lon + size;
        const box = outline([lat, lon], [lat, east], [lat + size, east], [lat + size, lon]);
        const exactSqm = 6_371_000 ** 2 * size * RADIANS * (Math.sin((lat + size) * RADIANS) - Math.sin(lat * RADIANS));
        expect(Math.abs(measurePolygon(backwards ? box.reverse() : box).areaSqm / exactSqm - 1)).toBeLessThan(1e-4);
      },
    ),
  );
});

test.each(["00 20 21 11 12 02", "00 20 20 21 11 12 02 00", "00 10 20 21 11 12 02"])(
  "the L of three squares %p has eight sides' perimeter",
  (corners) => {
    const { areaSqm, perimeterM } = measurePolygon(grid(corners));
    expect(areaSqm).toBeCloseTo(3 * 111.195 ** 2, 0);
    expect(perimeterM).toBeCloseTo(8 * 111.195, 2);
  },
);

test.each([
  ["00 10", /three different corners/],
  ["00 10 00", /three different corners/],
  ["00 10 20", /in one line/],
  ["00 10 01 11", /crosses itself/],
  ["00 11 22 20 11 02", /crosses itself/],
])("refuses %p", (corners, message) => {
  expect(measurePolygon(grid(corners))).toEqual({ error: expect.stringMatching(message) });
});
