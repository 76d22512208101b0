import { readTape } from "../../src/domain/measure/tape.js";
import { createAppState } from "../../src/state/createAppState.js";
import { deleteAllData } from "../../src/state/deleteAllData.js";
import { createFakeDevice } from "../fakes/createFakeDevice.js";

const PHOTO = { uri: "file:///cache/Camera/1.jpg", width: 3000, height: 4000 };
// Straight down through a 26 mm lens, whose frame is 34.62 mm long: from 1.3 m up, 400 points are one metre.
const SHOT = {
  view: { width: 500, height: 692.4 },
  readHold: () => ({ axes: [1, 0, 0, 0, 1, 0, 0, 0, 1], turnsDeg: [0, 0] }),
  takePhoto: async () => PHOTO,
};

const settle = () => new Promise(setImmediate);

function setUp(device = createFakeDevice()) {
  const discard = jest.spyOn(device.photoFiles, "discard");
  const state = createAppState(device);
  const { tape, settings } = state;
  return {
    state,
    device,
    discard,
    tape,
    settings,
    markAt: (...ys) => ys.map((y) => tape.mark({ x: 250, y })).at(-1),
    totalM: () => readTape(tape.getState(), settings.get("tapeHeightM")).total?.lengthM,
  };
}

test("a known length beats the typed height, but only in its own picture", async () => {
  const { tape, markAt, totalM } = setUp();
  await tape.freeze(SHOT);
  markAt(100, 500);
  expect(totalM()).toBeUndefined();
  await tape.scaleByHeight(1.3);
  expect(totalM()).toBeCloseTo(1);
  tape.scaleByKnown(0.6);
  markAt(200, 400);
  expect(totalM()).toBeCloseTo(1.2);

  tape.unfreeze();
  await tape.freeze(SHOT);
  markAt(100, 500);
  expect(totalM()).toBeCloseTo(1.2 + 1);
});

test("there is no total while a segment lacks its scale", async () => {
  const { tape, markAt } = setUp();
  tape.addTyped(2);
  await tape.freeze(SHOT);
  markAt(100, 500);
  expect(await tape.save("Hall")).toHaveProperty("error");
});

test("the calibrated focal length is used", async () => {
  const { tape, settings, markAt, totalM } = setUp();
  await Promise.all([settings.set("focalLengthMm", 32.5), tape.scaleByHeight(1.3)]);
  await tape.freeze(SHOT);
  markAt(100, 500);
  expect(totalM()).toBeCloseTo(26 / 32.5);
});

test("a second tap on the same spot, and a known length too small to scale by, are refused", async () => {
  const { tape, markAt } = setUp();
  await tape.freeze(SHOT);
  expect(markAt(100, 101).error).toMatch(/same spot/);
  tape.scaleByKnown(0.3);
  expect(markAt(200, 210).error).toMatch(/too small/);
  expect(markAt(224)).toEqual({});
  expect(tape.nudge(0, -1).error).toMatch(/too small/);
});

test("saving stores the points on the surface once, and a failed save loses nothing", async () => {
  const { device, discard, tape, markAt } = setUp();
  await tape.scaleByHeight(1.3);
  await tape.freeze(SHOT);
  markAt(346.2, 146.2);
  tape.addTyped(2);

  device.keyValues.faults.write = true;
  expect((await tape.save("Hall")).error).toMatch(/Not saved/);
  device.keyValues.faults.write = false;
  await Promise.all([tape.save("Hall"), tape.save("Hall")]);

  const point = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y), z: 0 });
  const points = [point(0, 0), point(0, 0.5), point(0, 0), point(2, 0)];
  expect(await device.store.list("measurements")).toMatchObject([
    { kind: "ar", name: "Hall", points, valueMeters: expect.closeTo(2.5), areaSqm: null, perimeterMeters: null },
  ]);
  expect(discard.mock.calls).toEqual([[PHOTO.uri]]);
});

test("a double tap takes one picture, and a failed one can be tried again", async () => {
  const { tape } = setUp();
  const takePhoto = jest.fn(SHOT.takePhoto).mockRejectedValueOnce(new Error("The camera did not answer."));
  expect((await tape.freeze({ ...SHOT, takePhoto })).error).toMatch(/no picture/);
  await Promise.all([tape.freeze({ ...SHOT, takePhoto }), tape.freeze({ ...SHOT, takePhoto })]);
  expect(takePhoto).toHaveBeenCalledTimes(2);
  expect(tape.getState().frame.uri).toBe(PHOTO.uri);
});

test.each([
  ["is replaced", (tape) => tape.freeze(SHOT).then(tape.unfreeze)],
  ["is wiped", (tape) => tape.freeze(SHOT).then(tape.reset)],
  ["arrives after the user has left", (tape) => Promise.all([tape.freeze(SHOT), tape.unfreeze()])],
  ["is refused", (tape) => tape.freeze({ ...SHOT, takePhoto: async () => ({ ...PHOTO, width: 5000 }) })],
])("a picture that %s is deleted", async (_, act) => {
  const { tape, discard } = setUp();
  await act(tape);
  expect(discard.mock.calls).toEqual([[PHOTO.uri]]);
  expect(tape.getState()).toMatchObject({ frame: null, shot: null });
});

describe("after a kill", () => {
  async function kill({ device: { keyValues } }) {
    await settle();
    return setUp(createFakeDevice({ keyValues }));
  }

  async function killedAtThreeMetres() {
    const run = setUp();
    run.tape.addTyped(2);
    await run.tape.scaleByHeight(1.3);
    await run.tape.freeze(SHOT);
    run.markAt(100, 500, 300);
    return kill(run);
  }

  test("typed and measured lengths come back once, and can be undone", async () => {
    const { tape, totalM } = await killedAtThreeMetres();
    await Promise.all([tape.load(), tape.load()]);
    expect(totalM()).toBeCloseTo(3);
    tape.undo();
    await tape.load();
    expect(totalM()).toBe(2);
  });

  test("lengths that could not be read at first are not overwritten", async () => {
    const run = await killedAtThreeMetres();
    run.device.keyValues.faults.read = true;
    expect(await run.tape.load()).toHaveProperty("error");
    run.device.keyValues.faults.read = false;
    run.tape.addTyped(4);
    const { tape, totalM } = await kill(run);
    await tape.load();
    expect(totalM()).toBeCloseTo(7);
  });

  test.each([
    ["saved", ({ tape }) => tape.load().then(() => tape.save("Hall"))],
    ["cleared", ({ tape }) => tape.load().then(tape.reset)],
  ])("a tape that was %s stays empty", async (_, act) => {
    const run = await killedAtThreeMetres();
    await act(run);
    const { tape } = await kill(run);
    await tape.load();
    expect(tape.getState().steps).toEqual([]);
  });

  test("Delete all leaves no length behind", async () => {
    const { device, state, tape } = await killedAtThreeMetres();
    await tape.load();
    await deleteAllData(device, state);
    await settle();
    expect([tape.getState().steps, device.keyValues.disk.size]).toEqual([[], 0]);
  });
});
