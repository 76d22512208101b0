import { alignPhoto, createHoldTracker } from "../../../src/domain/measure/createHoldTracker.js";
import { createMotionSensors } from "../../fakes/physics.js";

const PORTRAIT = { width: 3000, height: 4000 };
const LANDSCAPE = { width: 4000, height: 3000 };

/** The hold after the phone has rested in each pose in turn. */
function holdAfter(...poses) {
  const tracker = createHoldTracker();
  const sense = createMotionSensors();
  poses.forEach((pose, index) =>
    tracker.update(sense({ tS: 2 * index, pose: { headingDeg: 0, ...pose }, field: [0, 20, -40], noisy: false })),
  );
  return tracker.read();
}

function align(photo, ...poses) {
  const hold = holdAfter(...poses);
  return alignPhoto(photo, hold, hold);
}

test("there is no hold before the first sample", () => {
  expect(holdAfter()).toBeNull();
});

test.each([
  [0, PORTRAIT, 0],
  [90, LANDSCAPE, 90],
  [180, PORTRAIT, 180],
  [-90, LANDSCAPE, 270],
])("with the right edge raised by %p°, the upright photo is turned back onto the screen", (rollDeg, photo, turnDeg) => {
  expect(align(photo, { tiltDeg: 60, rollDeg }).turnDeg).toBe(turnDeg);
});

test("a phone that points straight down keeps the turn that it had last", () => {
  expect(align(LANDSCAPE, { tiltDeg: 80, rollDeg: -90 }, { tiltDeg: 5 }).turnDeg).toBe(270);
  expect(align(PORTRAIT, { tiltDeg: 80 }, { tiltDeg: -10 }).turnDeg).toBe(0);
});

test("where Android has turned and iOS has not, the photo's shape decides", () => {
  expect(align(LANDSCAPE, { tiltDeg: 46, rollDeg: 90 }).turnDeg).toBe(90);
  expect(align(PORTRAIT, { tiltDeg: 46, rollDeg: 90 }).turnDeg).toBe(0);
});

test("a photo that could be either way up is refused", () => {
  expect(align(PORTRAIT, { tiltDeg: 80 }, { tiltDeg: -35 }).error).toMatch(/which way up/);
  expect(align(LANDSCAPE, { tiltDeg: 60 }).error).toMatch(/which way up/);
});

test("a little sway during the shot is reported, and more is refused", () => {
  const before = holdAfter({ tiltDeg: 45 });
  expect(alignPhoto(PORTRAIT, before, holdAfter({ tiltDeg: 46.5 })).swayDeg).toBeCloseTo(1.5, 3);
  expect(alignPhoto(PORTRAIT, before, holdAfter({ tiltDeg: 48 })).error).toMatch(/phone moved/);
});
