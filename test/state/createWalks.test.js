import { createAppState } from "../../src/state/createAppState.js";
import { pointsOf } from "../../src/state/createWalks.js";
import { createFakeDevice } from "../fakes/createFakeDevice.js";

const KIND = "gpsDistance";
const fixAt = (lon) => ({ lat: 0, lon, accuracyM: 3, atMs: 0 });

async function walked() {
  const device = createFakeDevice();
  const { walks } = createAppState(device);
  await Promise.all([0, 0.001].map((lon) => walks.addPoint(KIND, fixAt(lon))));
  const afterRestart = (name) => createFakeDevice({ keyValues: device.keyValues }).store.list(name);
  return { device, walks, afterRestart, storedPoints: async () => pointsOf(await afterRestart("walks"), KIND) };
}

test("finishing, even twice at once, saves one Measurement and clears only that walk", async () => {
  const { walks, afterRestart } = await walked();
  await walks.addPoint("gpsArea", fixAt(5));
  await Promise.all([walks.finish(KIND, "Trench"), walks.finish(KIND, "Trench")]);

  expect(await afterRestart("measurements")).toEqual([
    {
      id: expect.any(String),
      kind: KIND,
      name: "Trench",
      points: [0, 0.001].map((lon) => ({ lat: 0, lon })),
      valueMeters: expect.closeTo(111.195, 3),
      areaSqm: null,
      perimeterMeters: null,
      margin: expect.closeTo(Math.hypot(3, 3)),
      createdAt: expect.any(String),
    },
  ]);
  expect(await afterRestart("walks")).toMatchObject([{ id: "gpsArea" }]);
});

test("a double tap adds one point", async () => {
  const { walks, storedPoints } = await walked();
  const results = await Promise.all([walks.addPoint(KIND, fixAt(0.002)), walks.addPoint(KIND, fixAt(0.002))]);
  expect(results).toEqual([{}, { error: expect.stringMatching(/here already/) }]);
  expect(await storedPoints()).toHaveLength(3);
});

test("while writes fail, every action says so and the walk stays whole", async () => {
  const { device, walks, storedPoints } = await walked();
  device.keyValues.faults.write = true;
  const actions = [walks.addPoint(KIND, fixAt(1)), walks.undo(KIND), walks.finish(KIND, "Trench"), walks.discard(KIND)];
  for (const { error } of await Promise.all(actions)) expect(error).toMatch(/Not saved/);
  expect(await storedPoints()).toHaveLength(2);
});

test("a walk that was saved but could not be cleared is not saved twice", async () => {
  const { device, walks, afterRestart } = await walked();
  const { setItem } = device.keyValues;
  device.keyValues.setItem = (key, text) =>
    /walks/.test(key) ? Promise.reject(new Error("full")) : setItem(key, text);
  expect(await walks.finish(KIND, "Trench")).toHaveProperty("error");
  device.keyValues.setItem = setItem;
  expect(await walks.finish(KIND, "Trench")).toEqual({});
  expect(await afterRestart("measurements")).toHaveLength(1);
});

test("the next walk does not replace the last one's result", async () => {
  const { walks, afterRestart } = await walked();
  await walks.finish(KIND, "First");
  await Promise.all([1, 2].map((lon) => walks.addPoint(KIND, fixAt(lon))));
  await walks.finish(KIND, "Second");
  expect(await afterRestart("measurements")).toMatchObject([{ name: "First" }, { name: "Second" }]);
});
