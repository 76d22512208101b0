import { createAppState } from "../../src/state/createAppState.js";
import { createFakeDevice } from "../fakes/createFakeDevice.js";
import { createMotionSensors } from "../fakes/physics.js";

const flat = (...anglesDeg) => ({ face: "back", anglesDeg });

function startLevel({ device = createFakeDevice(), noisy = false, seed = 1, rateHz = 60, without = {} } = {}) {
  const { level } = createAppState(device);
  const sense = createMotionSensors(seed);
  const readouts = [];
  let tS = 0;
  level.subscribe((now, before) => now.readout !== before.readout && readouts.push(now.readout));
  const stop = level.start(() => {});

  /** Holds a pose, and returns the angles then on show. */
  function hold({ field = [0, 20, -44], ...pose }, durationS = 3) {
    for (let count = 0; count < durationS * rateHz; count += 1) {
      tS += 1 / rateHz;
      const sample = sense({ tS, noisy, pose: { headingDeg: 0, tiltDeg: 0, ...pose }, field });
      device.sensors.motion.emit({ ...sample, ...without });
    }
    return level.getState().readout?.anglesDeg;
  }

  async function readAt(pose) {
    const reading = level.takeReading();
    // The press rocks the phone.
    hold({ ...pose, rollDeg: pose.rollDeg + 3 }, 0.6);
    hold(pose);
    return (await reading).tilt;
  }
  const calibrateAt = async (first, second) => level.calibrate(await readAt(first), await readAt(second));
  return { device, level, readouts, hold, stop, readAt, calibrateAt };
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
    const { calibrateAt, device } = startLevel();
    await calibrateAt({ rollDeg: 1.2, tiltDeg: -0.7 }, { rollDeg: 1.2, tiltDeg: -0.7, headingDeg: 180 });

    const restarted = startLevel({ device: createFakeDevice({ keyValues: device.keyValues }) });
    await restarted.level.calibration.load();
    expect(restarted.hold({ rollDeg: 1.7, tiltDeg: -0.7 })).toEqual([0.5, 0]);
    expect(restarted.hold({ rollDeg: 1.7, tiltDeg: 90 })).toEqual([1.7]);
  });

  test("from +1.5° and −0.5° finds an error of 0.5° and a slope of 1.0°", async () => {
    const { calibrateAt, hold } = startLevel({ noisy: true });
    expect(await calibrateAt({ tiltDeg: 90, rollDeg: 91.5 }, { tiltDeg: 90, rollDeg: 89.5, headingDeg: 180 })).toEqual({
      face: "left",
      offsetsDeg: [expect.closeTo(0.5, 1)],
      surfaceDeg: expect.closeTo(1, 1),
    });
    expect(hold({ tiltDeg: 90, rollDeg: 91.5 })).toEqual([1]);
    expect(hold({ tiltDeg: 90, rollDeg: -88.5 })).toEqual([1.5]);
  });

  test.each([
    ["Keep the same side down", flat(1, 0), { face: "bottom", anglesDeg: [1] }],
    ["do not fit together", flat(9, 0), flat(7, 0)],
    ["Use a flatter one", flat(20, 0), flat(-20, 0)],
    ["Not saved", flat(3, 0), flat(1, 0)],
  ])("is kept as it was after “%s”", async (reason, first, second) => {
    const { device, level, hold } = startLevel();
    await level.calibrate(flat(2, 0), flat(0, 0));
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

describe("the half turn of a calibration", () => {
  const NO_GYROSCOPE = { gyro: null, attitude: null };
  const NO_MAGNETOMETER = { mag: null, attitude: null };

  /** A phone that is 0.5° out, lying on a table that rises to the east. */
  function onTable(headingDeg, slopeDeg = 1) {
    const turn = (headingDeg * Math.PI) / 180;
    return { headingDeg, rollDeg: 0.5 + slopeDeg * Math.cos(turn), tiltDeg: slopeDeg * Math.sin(turn) };
  }

  describe.each([
    ["every sensor", {}],
    ["no gyroscope", NO_GYROSCOPE],
    ["no magnetometer", NO_MAGNETOMETER],
  ])("with %s", (_, without) => {
    test.each([0, 90, 135, -90])("%i° is refused, and nothing is stored", async (turnDeg) => {
      const { calibrateAt, device } = startLevel({ without });
      const { error } = await calibrateAt(onTable(0), onTable(turnDeg));
      expect(error).toMatch(`turned about ${Math.abs(turnDeg)}°`);
      expect(device.keyValues.disk.size).toBe(0);
    });

    test.each([172, 180, -174])("%i° finds the error to within 0.1°", async (turnDeg) => {
      const { calibrateAt } = startLevel({ without, noisy: true });
      const { offsetsDeg } = await calibrateAt(onTable(0), onTable(turnDeg));
      expect(Math.hypot(offsetsDeg[0] - 0.5, offsetsDeg[1])).toBeLessThan(0.1);
    });
  });

  test("may be 15° short on a level table, but not on one that slopes by 3°", async () => {
    const { calibrateAt } = startLevel();
    expect((await calibrateAt(onTable(0, 3), onTable(165, 3))).error).toMatch(/turned about 16[456]°/);
    expect((await calibrateAt(onTable(0, 0), onTable(165, 0))).offsetsDeg[0]).toBeCloseTo(0.5);
  });

  test("is judged by the gyroscope where a magnet bends the field", async () => {
    const { calibrateAt } = startLevel();
    const reversed = { field: [0, -20, -44] };
    expect((await calibrateAt(onTable(0), { ...onTable(0), ...reversed })).error).toMatch("turned about 0°");
    expect((await calibrateAt(onTable(0), { ...onTable(180), ...reversed })).offsetsDeg[0]).toBeCloseTo(0.5);
  });

  test("must show in the readings on a phone that cannot sense it", async () => {
    const { calibrateAt } = startLevel({ without: { ...NO_GYROSCOPE, ...NO_MAGNETOMETER }, noisy: true });
    expect((await calibrateAt(onTable(0), onTable(0))).error).toMatch("both readings are the same");
    expect((await calibrateAt(onTable(0), onTable(180))).offsetsDeg[0]).toBeCloseTo(0.5, 1);
  });

  test("is judged by the field if it was made while the sensors were stopped", async () => {
    const { device, level, readAt, stop } = startLevel();
    const first = await readAt(onTable(0));
    stop();
    expect(device.sensors.running()).toEqual([]);
    level.start(() => {});
    expect((await level.calibrate(first, await readAt(onTable(90)))).error).toMatch(
      /turned about 90°.*away from steel/,
    );
  });
});

test("a temporary zero adds to the calibration on its own face, and is never stored", async () => {
  const { device, level, hold } = startLevel();
  await level.calibrate(flat(0, 2), flat(0, 0));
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
