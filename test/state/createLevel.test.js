import { createAppState } from "../../src/state/createAppState.js";
import { createFakeDevice } from "../fakes/createFakeDevice.js";
import { createMotionSensors } from "../fakes/physics.js";

const flat = (...anglesDeg) => ({ face: "back", anglesDeg });

function startLevel({ device = createFakeDevice(), noisy = false, seed = 1, rateHz = 60 } = {}) {
  const { level } = createAppState(device);
  const sense = createMotionSensors(seed);
  const readouts = [];
  let tS = 0;
  level.subscribe((now, before) => now.readout !== before.readout && readouts.push(now.readout));
  const stop = level.start(() => {});

  /** Holds a pose, and returns the angles then on show. */
  function hold(pose, durationS = 3) {
    for (let count = 0; count < durationS * rateHz; count += 1) {
      tS += 1 / rateHz;
      device.sensors.motion.emit(
        sense({ tS, noisy, pose: { headingDeg: 0, tiltDeg: 0, ...pose }, field: [0, 20, -44] }),
      );
    }
    return level.getState().readout?.anglesDeg;
  }
  return { device, level, readouts, hold, stop };
}

describe("the readout", () => {
  test.each([5, 60, 100])("at %i Hz is right within a second of a 5° move", (rateHz) => {
    const { hold } = startLevel({ rateHz });
    hold({});
    expect(hold({ tiltDeg: 5 }, 1)).toEqual([0, 5]);
  });

  test.each([1, 2, 3, 4, 5])("with noise of seed %i rests on 0.0°, and ticks once for each approach", (seed) => {
    const { device, hold, readouts } = startLevel({ noisy: true, seed });
    hold({ tiltDeg: 2 });
    expect(hold({})).toEqual([0, 0]);
    const count = readouts.length;
    hold({}, 20);
    expect([readouts.length, device.haptics.ticks]).toEqual([count, 1]);
    hold({ rollDeg: -1 });
    hold({});
    expect(device.haptics.ticks).toBe(2);
  });

  test("keeps its face around 45°, from either side", () => {
    const { hold, readouts } = startLevel({ noisy: true });
    const facesDuring = (tilts) => {
      hold({ tiltDeg: tilts[0] });
      readouts.length = 0;
      tilts.forEach((tiltDeg) => hold({ tiltDeg }));
      return [...new Set(readouts.map(({ face }) => face))];
    };
    expect(facesDuring([30, 45, 48, 42, 48])).toEqual(["back"]);
    expect(facesDuring([55, 45, 42, 48, 42])).not.toContain("back");
    expect(hold({ tiltDeg: 42 })).toHaveLength(1);
  });

  test("changes at most ten times a second", () => {
    const { hold, readouts } = startLevel();
    for (let step = 0; step < 180; step += 1) hold({ tiltDeg: step / 6 }, 1 / 60);
    expect(readouts.length).toBeGreaterThan(20);
    expect(readouts.length).toBeLessThanOrEqual(30);
  });

  test("ignores a fall, a knock and a broken sample", () => {
    const { device, hold } = startLevel();
    hold({ tiltDeg: 2 });
    for (const x of [0, 4, NaN]) device.sensors.motion.emit({ tS: 3.01, accel: [x, 0, 0] });
    expect(hold({ tiltDeg: 2 }, 0.05)).toEqual([0, 2]);
  });
});

describe("calibration", () => {
  test("takes a camera bump off the flat reading, leaves the edges alone, and survives a restart", async () => {
    const { level, device } = startLevel();
    await level.calibrate(flat(1.2, -0.7), flat(1.2, -0.7));

    const restarted = startLevel({ device: createFakeDevice({ keyValues: device.keyValues }) });
    await restarted.level.calibration.load();
    expect(restarted.hold({ rollDeg: 1.7, tiltDeg: -0.7 })).toEqual([0.5, 0]);
    expect(restarted.hold({ rollDeg: 1.7, tiltDeg: 90 })).toEqual([1.7]);
  });

  test("from +1.5° and −0.5° finds an error of 0.5° and a slope of 1.0°", async () => {
    const { level, hold } = startLevel({ noisy: true });
    async function readAt(rollDeg) {
      const reading = level.takeReading();
      hold({ tiltDeg: 90, rollDeg: rollDeg + 3 }, 0.6);
      hold({ tiltDeg: 90, rollDeg });
      return (await reading).tilt;
    }
    expect(await level.calibrate(await readAt(91.5), await readAt(89.5))).toEqual({
      face: "left",
      offsetsDeg: [expect.closeTo(0.5, 1)],
      surfaceDeg: expect.closeTo(1, 1),
    });
    expect(hold({ tiltDeg: 90, rollDeg: 91.5 })).toEqual([1]);
    expect(hold({ tiltDeg: 90, rollDeg: -88.5 })).toEqual([1.5]);
  });

  test.each([
    ["Keep the same side down", flat(1, 0), { face: "bottom", anglesDeg: [1] }],
    ["do not fit together", flat(8, 0), flat(8, 0)],
    ["Use a flatter one", flat(20, 0), flat(-20, 0)],
    ["Not saved", flat(2, 0), flat(2, 0)],
  ])("is kept as it was after “%s”", async (reason, first, second) => {
    const { device, level, hold } = startLevel();
    await level.calibrate(flat(1, 0), flat(1, 0));
    device.keyValues.faults.write = reason === "Not saved";
    expect(await level.calibrate(first, second)).toEqual({ error: expect.stringContaining(reason) });
    expect(hold({ rollDeg: 1 })).toEqual([0, 0]);
  });

  test("gives up on a phone that never rests, and on a sensor that is stopped", async () => {
    jest.useFakeTimers();
    const { level, hold, stop } = startLevel();
    const restless = level.takeReading();
    for (let tiltDeg = 0; tiltDeg < 20; tiltDeg += 1) hold({ tiltDeg }, 0.5);
    jest.advanceTimersByTime(10_000);
    const interrupted = level.takeReading();
    stop();
    jest.useRealTimers();
    expect((await restless).error).toMatch("did not come to rest");
    expect((await interrupted).error).toMatch("interrupted");
  });
});

test("a temporary zero adds to the calibration on its own face, and is never stored", async () => {
  const { device, level, hold } = startLevel();
  await level.calibrate(flat(0, 1), flat(0, 1));
  const disk = new Map(device.keyValues.disk);
  hold({ tiltDeg: 3 });
  level.zeroHere();
  level.zeroHere();
  expect(hold({ tiltDeg: 7 })).toEqual([0, 4]);
  expect(hold({ tiltDeg: 90, rollDeg: 2 })).toEqual([2]);
  expect(device.keyValues.disk).toEqual(disk);

  await level.resetCalibration();
  expect(hold({ tiltDeg: 7 })).toEqual([0, 7]);
});
