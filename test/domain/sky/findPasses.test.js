import { closestApproaches, findPasses, visibleApproaches } from "../../../src/domain/sky/findPasses.js";
import { skyPosition } from "../../../src/domain/sky/skyPosition.js";
import { createRandom } from "../../fakes/physics.js";
import { scanForPasses } from "../../support/scanForPasses.js";

const YEAR_MS = 365 * 86_400_000;
const random = createRandom(11);
const cases = [0.5, -12, 23, 48, -55, 69.6, 82].flatMap((lat) =>
  ["sun", "moon"].map((body) => {
    const observer = { lat, lon: 360 * random() - 180 };
    const fromMs = Date.UTC(1990 + Math.floor(80 * random()), 0, 1 + Math.floor(365 * random()));
    const { azimuthDeg, altitudeDeg } = skyPosition(body, fromMs + Math.round(YEAR_MS * random()), observer);
    return { body, lat, observer, fromMs, direction: { azimuthDeg, altitudeDeg: altitudeDeg + random() - 0.5 } };
  }),
);

test.each(cases)(
  "agrees with a minute scan for the $body at latitude $lat",
  ({ body, direction, fromMs, observer }) => {
    const found = findPasses(body, direction, new Date(fromMs), new Date(fromMs + YEAR_MS), observer);
    // Looking only once a minute, the scan sees a 1° pass as up to 1.008°.
    const scanned = scanForPasses(body, direction, fromMs, fromMs + YEAR_MS, observer, 1.01);
    const same = (pass, seen) => Math.abs(pass.at - seen.atMs) <= 60_000 && pass.missDeg <= seen.missDeg + 0.001;

    expect(found.length).toBeGreaterThan(0);
    expect(found.length).toBeLessThanOrEqual(scanned.length);
    expect(found.filter((pass) => !scanned.some((seen) => same(pass, seen)))).toEqual([]);
    expect(scanned.filter((seen) => seen.missDeg <= 1 && !found.some((pass) => same(pass, seen)))).toEqual([]);
  },
);

describe("where the sun never passes in Munich", () => {
  const munich = { lat: 48.14, lon: 11.58 };
  const fromMs = Date.UTC(2027, 0, 1);
  const search = (direction) =>
    visibleApproaches(closestApproaches("sun", direction, fromMs, fromMs + YEAR_MS, munich), "sun", direction, munich);

  test("too high: the nearest is midsummer noon, 90 − 48.14 + 23.44 = 65.3° high", () => {
    const { passes, nearest } = search({ azimuthDeg: 180, altitudeDeg: 80 });
    expect(passes).toEqual([]);
    expect(nearest.missDeg).toBeCloseTo(14.7, 1);
    expect(new Date(nearest.atMs).toISOString()).toMatch("2027-06-21T11:1");
  });

  test("due north: the nearest is on the horizon, and not under it at midnight", () => {
    expect(search({ azimuthDeg: 0, altitudeDeg: 0 }).nearest.missDeg).toBeCloseTo(52, 0);
  });
});
