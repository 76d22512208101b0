// fixtures/format1.json is a store as release 1.0.0 wrote it. It never changes: every later release must open it.
import { createAppState } from "../../src/state/createAppState.js";
import { createFakeKeyValues } from "../fakes/createFakeKeyValues.js";
import { createHeadlessDevice } from "../fakes/createHeadlessDevice.js";
import format1 from "../fixtures/format1.json";

test("a store of format 1 opens whole", async () => {
  const device = createHeadlessDevice({ keyValues: createFakeKeyValues(new Map(Object.entries(format1))) });
  const state = createAppState(device);
  const { settings, places, measurements, walks, surveys, jobs, noise, level, photos } = state;
  const collections = {
    settings,
    places,
    measurements,
    walks,
    surveys,
    jobs,
    sessions: jobs.sessions,
    noiseLogs: noise.logs,
    levelCalibration: level.calibration,
  };

  for (const [name, collection] of Object.entries(collections)) {
    await collection.load();
    expect(collection.getState().records).not.toEqual([]);
    expect(collection.getState().records).toEqual(JSON.parse(format1[`thumbrule:${name}`]).records);
  }
  await photos.load();
  await noise.logs.shareCsv(noise.logs.getState().records[0].id);

  expect(photos.getState().last.uri).toMatch("content://media/");
  expect(device.files.shared[0].text).toMatch(/,60\b[^]*,90\b[^]*,60\b/);
  expect(state.compass.aim.instant.getState().point.name).toBe("Pump shed");
  expect(state.notices.getState().shown).toEqual([]);
});
