import { vec3 } from "gl-matrix";
import { pointingOf, steadyDeg } from "../../../src/domain/heading/pointing.js";
import { createRandom } from "../../fakes/physics.js";
import { ramp, walk, worstDeg } from "../../support/walk.js";

const lookingAround = (tS) => ({ headingDeg: 350 + 70 * Math.sin(tS / 2), tiltDeg: 60 + 55 * Math.sin(tS / 3) });
const withoutGyro = (sample) => ({ ...sample, gyro: null, attitude: null });

test.each([5, 20, 50, 100])("settles within two seconds and stays right at %i Hz", (hz) => {
  expect(worstDeg(walk({ seconds: 20, hz, pose: lookingAround }), 2)).toBeLessThan(3.5);
});

test("lags under 50 ms in a turn of 90° a second", () => {
  const steps = walk({ seconds: 6, pose: (tS) => ({ headingDeg: 360 * ramp(tS, 2, 6) }) });
  expect((worstDeg(steps, 2) / 90) * 1000).toBeLessThan(50);
});

test.each([
  ["with", undefined],
  ["without", withoutGyro],
])("a still phone's figure does not flicker %s a gyroscope, even between two degrees", (_, alter) => {
  let shownDeg = null;
  const figures = walk({ seconds: 30, alter, pose: () => ({ headingDeg: 40.5 }) }).map(({ attitude }) => {
    shownDeg = steadyDeg(shownDeg, pointingOf(attitude, 0).headingDeg);
    return Math.round(shownDeg);
  });
  const changes = figures.filter((figure, index) => index > 180 && figure !== figures[index - 1]);
  expect(changes.length).toBeLessThanOrEqual(1);
});

test("works from accelerometer and magnetometer alone", () => {
  const pose = (tS) => ({ headingDeg: 300 + 120 * ramp(tS, 2, 4), tiltDeg: 100 * ramp(tS, 2, 4) });
  expect(worstDeg(walk({ seconds: 10, pose, alter: withoutGyro }), 7)).toBeLessThan(1.5);
});

test("survives dropped, repeated, zero and NaN samples", () => {
  const random = createRandom(5);
  const faults = [
    () => [],
    (sample) => [sample, sample],
    (sample) => ({ ...sample, tS: NaN }),
    (sample) => ({ ...sample, mag: [0, 0, 0] }),
    ...["accel", "gyro", "mag", "attitude"].map((part) => (sample) => ({
      ...sample,
      [part]: sample[part].map(() => NaN),
    })),
  ];
  const alter = (sample) => (random() < 0.3 ? faults[Math.floor(random() * faults.length)](sample) : sample);
  expect(worstDeg(walk({ seconds: 30, pose: lookingAround, alter }), 2)).toBeLessThan(4);
});

test("finds north at once after the phone was turned in the background", () => {
  const pose = (tS) => ({ headingDeg: 150 * ramp(tS, 6, 7) });
  const steps = walk({ seconds: 12, pose, alter: (sample) => (sample.tS > 5 && sample.tS < 10 ? [] : sample) });
  expect(worstDeg(steps, 10)).toBeLessThan(4);
});

test("drops the phone's own attitude when gravity contradicts it", () => {
  const pose = () => ({ headingDeg: 90, tiltDeg: 80 });
  const { attitude } = walk({ seconds: 5, pose, alter: (sample) => ({ ...sample, attitude: [0, 0, 0, 1] }) }).at(-1);
  expect(pointingOf(attitude, 0).sight).toEqual({
    azimuthDeg: expect.closeTo(90, -0.5),
    altitudeDeg: expect.closeTo(-10, 0),
  });
});

test.each([
  ["Singapore", 42.3, -13],
  ["Cape Town", 25, -65],
  ["Tromsø", 53.8, 78.5],
])("is right, and sees no trouble, in the field of %s", (_, strengthUt, dipDeg) => {
  const steps = walk({ seconds: 15, pose: lookingAround, earth: { strengthUt, dipDeg } });
  expect(worstDeg(steps, 3)).toBeLessThan(2);
  expect(steps.at(-1).trouble).toBeNull();
});

test("says so near a magnetic pole", () => {
  const last = walk({ seconds: 3, earth: { strengthUt: 57, dipDeg: 88.5 } }).at(-1);
  expect(last.trouble).toBe("pole");
  expect(last.uncertaintyDeg).toBeGreaterThan(45);
});

describe.each([[[15, 0, 0]], [[25, 10, -20]], [[-40, -30, 10]], [[-12, 8, 25]]])("steel of %j µT", (steelUt) => {
  test("is within 5° ten seconds after starting beside it and walking clear", () => {
    const steps = walk({
      seconds: 25,
      pose: lookingAround,
      steel: (tS) => vec3.scale([], steelUt, 1 - ramp(tS, 10, 12)),
    });
    expect(Math.abs(steps[300].errorDeg)).toBeGreaterThan(15);
    expect(worstDeg(steps, 20)).toBeLessThan(5);
  });

  test("holds the heading on coming near it, says why, and widens the ±", () => {
    const steps = walk({ seconds: 35, pose: lookingAround, steel: (tS) => vec3.scale([], steelUt, ramp(tS, 15, 17)) });
    expect(worstDeg(steps, 2)).toBeLessThan(5);
    expect(steps.at(-1).trouble).toBe("steel");
    expect(steps.at(-1).uncertaintyDeg).toBeGreaterThan(1.5 * steps[900].uncertaintyDeg);
  });
});

test("learns a gyroscope's bias, and so holds through steel", () => {
  const alter = (sample) => ({ ...sample, gyro: vec3.add([], sample.gyro, [0, 0, (0.5 * Math.PI) / 180]) });
  const steps = walk({ seconds: 90, alter, steel: (tS) => [40 * ramp(tS, 60, 61), 0, 0] });
  expect(worstDeg(steps, 60)).toBeLessThan(4);
});

test("finds a magnetic case once the phone has been turned about", () => {
  const pose = (tS) => ({ headingDeg: 720 * ramp(tS, 3, 15), tiltDeg: 20 + 25 * Math.sin(2 * tS) });
  const steps = walk({
    seconds: 25,
    pose,
    alter: (sample) => ({ ...sample, mag: vec3.add([], sample.mag, [30, -15, 20]) }),
  });
  expect(Math.abs(steps[60].errorDeg)).toBeGreaterThan(30);
  expect(worstDeg(steps, 18)).toBeLessThan(3);
});

test("an alignment holds on a steel roof, and its ± widens with age", () => {
  const after = ({ tS, errorDeg }, filter) => tS === 5 && filter.align(-errorDeg, 1);
  const steps = walk({ seconds: 65, pose: lookingAround, steel: () => [20, -5, 10], after });
  expect(worstDeg(steps, 5.1)).toBeLessThan(2);
  expect(steps[310].uncertaintyDeg).toBeLessThan(2);
  expect(steps.at(-1)).toMatchObject({ aligned: true });
  expect(steps.at(-1).uncertaintyDeg).toBeGreaterThan(3);
});
