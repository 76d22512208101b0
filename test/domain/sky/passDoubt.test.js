import { Body, Equator, Horizon, Observer, SearchAltitude } from "astronomy-engine";
import { spotDoubt } from "../../../src/domain/sky/passDoubt.js";

const DAY_MS = 86_400_000;

/** By astronomy-engine: when, from July to December, the sun sinks through 10° of height nearest to each bearing. */
function autumnPasses({ lat, lon }, bearingsDeg) {
  const observer = new Observer(lat, lon, 0);
  const evenings = Array.from({ length: 170 }, (_, day) => {
    const { date } = SearchAltitude(Body.Sun, observer, -1, new Date(Date.UTC(2027, 6, 1 + day)), 1, 9.91);
    const { ra, dec } = Equator(Body.Sun, date, observer, true, true);
    return { atMs: date.getTime(), azimuthDeg: Horizon(date, observer, ra, dec).azimuth };
  });
  return bearingsDeg.map(
    (bearingDeg) =>
      evenings.sort((a, b) => Math.abs(a.azimuthDeg - bearingDeg) - Math.abs(b.azimuthDeg - bearingDeg))[0].atMs,
  );
}

test.each([
  ["Munich", { lat: 48.14, lon: 11.58 }, 240, 9],
  ["Singapore", { lat: 1.35, lon: 103.82 }, 270, 6],
])(
  "in %s, a doubtful heading moves the sun's pass by minutes and by days",
  (_, observer, azimuthDeg, uncertaintyDeg) => {
    const [atMs, ...besideMs] = autumnPasses(
      observer,
      [0, -1, 1].map((side) => azimuthDeg + side * uncertaintyDeg),
    );
    const { days, timeMs } = spotDoubt(
      { body: "sun", observer, uncertaintyDeg, sight: { azimuthDeg, altitudeDeg: 10 } },
      atMs,
    );

    const furthest = (part) => Math.max(...besideMs.map((ms) => Math.abs(part(ms) - part(atMs))));
    expect(Math.abs(days - furthest((ms) => Math.floor(ms / DAY_MS)))).toBeLessThanOrEqual(1);
    expect(Math.abs(timeMs - furthest((ms) => ms % DAY_MS))).toBeLessThan(3 * 60_000);
    expect(days).toBeGreaterThan(10);
  },
);
