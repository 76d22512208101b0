import { Body, Equator, Horizon, Observer, SearchMoonPhase } from "astronomy-engine";
import { angleBetweenDeg, toVector } from "../../../src/domain/directions.js";
import { bearingPasses } from "../../../src/domain/sky/bearingPasses.js";
import { describeDay } from "../../../src/domain/sky/describeDay.js";
import { litSideDeg, moonPhase, nextMoonMs } from "../../../src/domain/sky/moonPhase.js";
import { planDay, shadowPerHeight } from "../../../src/domain/sky/planDay.js";
import { riseAndSet } from "../../../src/domain/sky/riseAndSet.js";
import { skyPosition } from "../../../src/domain/sky/skyPosition.js";

const MUNICH = { lat: 48.14, lon: 11.58 };
const TROMSO = { lat: 69.65, lon: 18.96 };
const dayOf = (body, date, observer = MUNICH) => planDay(body, Date.parse(`${date}T12:00`), observer);
const minutesOff = (atMs, expected) => Math.abs(atMs - new Date(expected)) / 60_000;

function byAstronomyEngine(body, date, { lat, lon }) {
  const observer = new Observer(lat, lon, 0);
  const { ra, dec } = Equator(body, date, observer, true, true);
  return Horizon(date, observer, ra, dec);
}

// From PyEphem.
test.each([
  ["sun", "2038-01-19T03:14:08Z", 35.68, 139.69, 186.29096, 33.7655],
  ["moon", "2012-10-11T23:56:36Z", 46.2608, 40.4514, 84.51548, 2.03377],
  ["moon", "2040-03-28T15:03:34Z", -14.2255, 144.7446, 331.71032, 73.04824],
])("places the %s at %s", (body, at, lat, lon, azimuthDeg, altitudeDeg) => {
  const found = skyPosition(body, new Date(at), { lat, lon });
  expect(angleBetweenDeg(toVector(found), toVector({ azimuthDeg, altitudeDeg }))).toBeLessThan(0.02);
});

test("a day without a moonrise says so, and borrows none from the next", () => {
  const day = dayOf("moon", "2027-01-28");
  expect(day.rises).toEqual([]);
  expect(minutesOff(day.sets[0].atMs, "2027-01-28T10:05")).toBeLessThan(1);
  expect(describeDay(day)).toEqual(["No moonrise on this day; next rise 29 Jan 01:03."]);
});

test("two moonsets in a day, as PyEphem has them", () => {
  const day = dayOf("moon", "2024-06-17", { lat: 69.6878, lon: 18.9257 });
  expect(minutesOff(day.sets[0].atMs, "2024-06-16T22:27:01Z")).toBeLessThan(1);
  expect(minutesOff(day.sets[1].atMs, "2024-06-17T21:49:27Z")).toBeLessThan(1);
  expect(day.arcs).toHaveLength(2);
  expect(describeDay(day)).toEqual(["Two moonsets on this day."]);
});

test("polar day and night", () => {
  const [summer, winter] = [dayOf("sun", "2027-06-21", TROMSO), dayOf("sun", "2027-12-21", TROMSO)];
  expect([summer.upMs, describeDay(summer)]).toEqual([86_400_000, ["Polar day: the sun is up all day."]]);
  expect([winter.upMs, describeDay(winter)]).toEqual([0, ["Polar night: the sun is down all day."]]);
  expect(winter.light.map(({ light }) => light)).toEqual(["night", "blue", "golden", "blue", "night"]);
});

test("in Reykjavík at midsummer the sun sets before it rises", () => {
  const { rises, sets } = riseAndSet("sun", new Date("2027-06-21T00:00Z"), new Date("2027-06-22T00:00Z"), {
    lat: 64.15,
    lon: -21.94,
  });
  expect(minutesOff(sets[0], "2027-06-21T00:04Z")).toBeLessThan(1);
  expect(minutesOff(rises[0], "2027-06-21T02:55Z")).toBeLessThan(1);
});

test("the clocks change on the right day", () => {
  expect(minutesOff(dayOf("sun", "2027-03-27").rises[0].atMs, "2027-03-27T06:03")).toBeLessThan(1);
  expect(minutesOff(dayOf("sun", "2027-03-28").rises[0].atMs, "2027-03-28T07:01")).toBeLessThan(1);
  expect(describeDay(dayOf("sun", "2027-03-28"))).toEqual(["The clocks change: this day has 23 hours."]);
  expect(describeDay(dayOf("sun", "2027-10-31"))).toEqual(["The clocks change: this day has 25 hours."]);
});

test("the blue and golden hours change at −6°, −4° and 6°", () => {
  const heights = dayOf("sun", "2027-04-14")
    .light.slice(1)
    .map(({ fromMs }) => byAstronomyEngine(Body.Sun, new Date(fromMs), MUNICH).altitude);
  expect(heights).toEqual([-6, -4, 6, 6, -4, -6].map((heightDeg) => expect.closeTo(heightDeg, 0.5)));
});

test("the sun reaches a west window at 17:44, 32.3° high, and never a north one", () => {
  const day = dayOf("sun", "2027-06-21");
  const { passes } = bearingPasses(day, 270);
  expect(passes).toMatchObject([{ altitudeDeg: expect.closeTo(32.3, 1) }]);
  expect(minutesOff(passes[0].atMs, "2027-06-21T17:44")).toBeLessThan(1);
  expect(bearingPasses(day, 0).passes).toEqual([]);
});

test("shadows", () => {
  expect([45, 30, -3].map(shadowPerHeight)).toEqual([expect.closeTo(1), expect.closeTo(Math.sqrt(3)), null]);
});

test.each([
  ["full", 180, "Full moon", 100],
  ["new", 0, "New moon", 0],
])("finds the next %s moon when astronomy-engine does", (which, phaseDeg, name, litPercent) => {
  const from = new Date("2027-04-14T00:00Z");
  const atMs = nextMoonMs(which, from.getTime());
  expect(minutesOff(atMs, SearchMoonPhase(phaseDeg, from, 40).date)).toBeLessThan(3);
  expect(moonPhase(atMs)).toEqual({ name, litPercent });
});

test.each([MUNICH, { lat: -33.9, lon: 18.4 }])("the moon's lit side faces the sun at latitude $lat", (observer) => {
  const date = new Date("2027-04-10T17:00Z");
  const [sun, moon] = [Body.Sun, Body.Moon].map((body) => byAstronomyEngine(body, date, observer));
  const [sunUp, moonUp, across] = [sun.altitude, moon.altitude, sun.azimuth - moon.azimuth].map(
    (deg) => (deg * Math.PI) / 180,
  );
  const towardsSun = Math.atan2(
    Math.cos(sunUp) * Math.sin(across),
    Math.cos(moonUp) * Math.sin(sunUp) - Math.sin(moonUp) * Math.cos(sunUp) * Math.cos(across),
  );
  expect(Math.cos((litSideDeg(date.getTime(), observer) * Math.PI) / 180 - towardsSun)).toBeGreaterThan(0.999);
});
