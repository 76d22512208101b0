import { cardinalPoint, wholeDegrees, wrap180 } from "../../../src/domain/angles.js";
import { findReference, measureAlignment } from "../../../src/domain/heading/alignment.js";
import { hasArrived, isArrivalUnsure, wayTo } from "../../../src/domain/heading/guidance.js";
import { facingDeg, hasVisiblyMoved, pointingOf } from "../../../src/domain/heading/pointing.js";
import { attitudeOf } from "../../fakes/physics.js";

test.each([
  [0, 0],
  [45, 0],
  [89, 0],
  [90, 0],
  [91, 0],
  [120, 0],
  [170, 0],
  [90, 10],
  [120, -30],
  [90, 90],
  [90, 180],
  [-50, 0],
  [-70, 0],
  [180, 0],
])("faces 090° at %i° of tilt and %i° of roll", (tiltDeg, rollDeg) => {
  expect(pointingOf(attitudeOf({ headingDeg: 90, tiltDeg, rollDeg }), 0).headingDeg).toBeCloseTo(90, 5);
});

test("with the top edge tipped down, a slight roll moves the heading slightly", () => {
  const { headingDeg } = pointingOf(attitudeOf({ headingDeg: 90, tiltDeg: -45, rollDeg: 1 }), 0);
  expect(Math.abs(headingDeg - 90)).toBeLessThan(1.5);
});

test("a camera held sideways and looking down faces where its reticle does", () => {
  const { headingDeg, sight } = pointingOf(attitudeOf({ headingDeg: 90, tiltDeg: 50, rollDeg: 90 }), 0);
  expect(facingDeg({ headingDeg, ...sight }, true)).toBeCloseTo(90, 5);
});

test.each([
  ["turns first", { azimuthDeg: 130, altitudeDeg: 30 }, 0, { move: "right", byDeg: 40 }],
  ["then tilts", { azimuthDeg: 91, altitudeDeg: 65 }, 0, { move: "up", byDeg: 65, missDeg: 65 }],
  ["is on it across the zenith", { azimuthDeg: 270, altitudeDeg: 89.5 }, 89.5, { missDeg: expect.closeTo(1) }],
])("looking for the sun, the camera %s", (_, sun, altitudeDeg, way) => {
  const figures = { headingDeg: 90, azimuthDeg: 90, altitudeDeg };
  expect(wayTo(sun, figures, { inCamera: true, inSky: true })).toMatchObject(way);
});

test("an easterly declination is added to a magnetic heading", () => {
  expect(pointingOf(attitudeOf({ headingDeg: 85.2 }), 14.8).headingDeg).toBeCloseTo(100, 5);
});

test("figures wrap at north, and turns go the short way", () => {
  expect([359 + 4, 5 - 14, 359.6].map(wholeDegrees)).toEqual([3, 351, 0]);
  expect(wrap180(1 - 359)).toBe(2);
  expect([359.6, 71, 224].map(cardinalPoint)).toEqual(["N", "E", "SW"]);
});

test("arrival begins at 10 m and does not flicker on a wandering fix", () => {
  let arrived = false;
  expect([12, 10.1, 10, 11, 9, 13, 20].map((distanceM) => (arrived = hasArrived(distanceM, arrived)))).toEqual([
    false,
    false,
    true,
    true,
    true,
    true,
    false,
  ]);
  expect([isArrivalUnsure(5, 4), isArrivalUnsure(5, 30), isArrivalUnsure(5, null), isArrivalUnsure(500, 30)]).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

describe("Align", () => {
  const munich = { lat: 48.14, lon: 11.58, accuracyM: 4 };
  // By astronomy-engine the sun then bears 270°, 32.3° high.
  const evening = Date.parse("2027-06-21T17:44:00+02:00");

  test("measures the error from the sun and from its shadow", () => {
    const onSun = { sight: { azimuthDeg: 250, altitudeDeg: 32 } };
    const alongShadow = { headingDeg: 100, sight: { altitudeDeg: -89 } };
    expect(measureAlignment({ kind: "sun" }, munich, evening, onSun).errorDeg).toBeCloseTo(20, 0);
    expect(measureAlignment({ kind: "shadow" }, munich, evening, alongShadow).errorDeg).toBeCloseTo(-10, 0);
    expect(measureAlignment({ kind: "sun" }, munich, evening, alongShadow).error).toMatch("not on the sun");
    expect(measureAlignment({ kind: "shadow" }, munich, evening, onSun).error).toMatch("flat");
  });

  test("refuses a body that is down or overhead, and a place too close for the fix", () => {
    const place = (northM) => ({ kind: "place", place: { lat: 48.14 + northM / 111_195, lon: 11.58 } });
    expect(findReference({ kind: "sun" }, munich, Date.parse("2027-06-21T23:00Z")).error).toMatch("below the horizon");
    expect(findReference({ kind: "shadow" }, { lat: 23.4, lon: 0 }, Date.parse("2027-06-21T12:00Z")).error).toMatch(
      "overhead",
    );
    expect(findReference(place(30), munich, evening).error).toMatch("too close");
    expect(findReference(place(500), { ...munich, accuracyM: null }, evening).error).toMatch("too close");
    expect(findReference(place(500), munich, evening).azimuthDeg).toBeCloseTo(0);
  });
});

// A degree spans 11 points of a 26 mm lens on a 390×844 screen, so these are a ninth and two thirds of a point.
test.each(["headingDeg", "tiltDeg", "rollDeg"])(
  "a change of %s by 0.01° is not redrawn, and one of 0.06° is",
  (angle) => {
    const pose = { headingDeg: 45, tiltDeg: 110, rollDeg: 20 };
    const turnedBy = (turnDeg) => pointingOf(attitudeOf({ ...pose, [angle]: pose[angle] + turnDeg }), 0);
    expect([0.01, 0.06].map((turnDeg) => hasVisiblyMoved(turnedBy(0), turnedBy(turnDeg)))).toEqual([false, true]);
  },
);
