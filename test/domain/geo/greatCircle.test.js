import { bearingDeg, distanceM } from "../../../src/domain/geo/greatCircle.js";
import { localField } from "../../../src/domain/geo/magneticModel.js";

// From GeographicLib, on a sphere of 6,371 km.
test.each([
  [-29.948336, -144.416644, -29.948393429, -144.417024742, 37.2353, 260.12492],
  [18.407937, -83.563316, -32.107411161, -112.732657567, 6419000.3088, 209.22743],
  [-89.991287, 170.804208, -89.93720451, -172.806940798, 6059.2332, 18.97464],
])("from %d, %d to %d, %d", (fromLat, fromLon, lat, lon, expectedM, expectedDeg) => {
  const ends = [
    { lat: fromLat, lon: fromLon },
    { lat, lon },
  ];
  expect(distanceM(...ends)).toBeCloseTo(expectedM, 2);
  expect(bearingDeg(...ends)).toBeCloseTo(expectedDeg, 3);
});

test("the magnetic model gives NOAA's WMM2025 values", () => {
  expect(localField({ lat: -33, lon: 109, heightKm: 51 }, 2025)).toEqual({
    declinationDeg: -5.49,
    dipDeg: -67.5,
    strengthUt: expect.closeTo(57.0548, 3),
  });
  expect(localField({ lat: 47.61, lon: -122.33 }, new Date("2027-01-07")).declinationDeg).toBeCloseTo(14.8, 1);
});
