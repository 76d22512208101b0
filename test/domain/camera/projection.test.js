import { measureFocalLength } from "../../../src/domain/camera/measureFocalLength.js";
import { edgeArrow } from "../../../src/domain/camera/overlay.js";
import { createLens, project, rayThrough, toAxes } from "../../../src/domain/camera/projection.js";
import { toDirection, toVector } from "../../../src/domain/directions.js";
import { attitudeOf } from "../../fakes/physics.js";

const facingNorth = (tiltDeg = 90) => toAxes(attitudeOf({ headingDeg: 0, tiltDeg }));
const onHorizon = (azimuthDeg) => ({ azimuthDeg, altitudeDeg: 0 });
const sixtyWide = { width: 400, height: 800, focalPx: 200 / Math.tan(Math.PI / 6) };

test("a marker follows perspective and not a linear scale", () => {
  expect(project(facingNorth(), sixtyWide, toVector(onHorizon(15)))).toEqual({
    x: expect.closeTo(292.8, 1),
    y: expect.closeTo(400),
  });
});

test("a target behind has no marker, and an arrow on the side of the shorter turn", () => {
  const box = { left: 30, right: 370, top: 100, bottom: 600 };
  expect(project(facingNorth(), sixtyWide, toVector(onHorizon(190)))).toBeNull();
  expect(edgeArrow({ axes: facingNorth(110), headingDeg: 0 }, sixtyWide, onHorizon(190), box)).toEqual({
    x: expect.closeTo(30),
    y: expect.closeTo(400),
    angle: expect.closeTo(-Math.PI / 2),
  });
});

test("a 390×844 view crops a 26 mm picture to 34° by 67°", () => {
  const lens = createLens({ width: 390, height: 844 }, null);
  expect(2 * toDirection(rayThrough(facingNorth(), lens, { x: 390, y: 422 })).azimuthDeg).toBeCloseTo(34, 0);
  expect(2 * toDirection(rayThrough(facingNorth(), lens, { x: 195, y: 0 })).altitudeDeg).toBeCloseTo(67, 0);
});

test("calibration finds a 30 mm lens, and refuses a phone that was not tilted", () => {
  // The ring is 0.3 of the frame's 34.62 mm above its middle: atan(10.386 / 30) = 19.096°.
  const view = { width: 390, height: 844 };
  expect(measureFocalLength([0, 1, 0], facingNorth(90 - 19.096), view).focalLengthMm).toBeCloseTo(30, 1);
  expect(measureFocalLength([0, 1, 0], facingNorth(), view).error).toMatch("does not fit");
});
