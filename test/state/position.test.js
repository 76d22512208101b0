import { createAppState } from "../../src/state/createAppState.js";
import { createFakeDevice } from "../fakes/createFakeDevice.js";

let device, position, stop;
const signal = () => position.getState().signal;
const report = (ageMs = 0) => device.sensors.positions.emit({ lat: 1, lon: 2, accuracyM: 4, atMs: Date.now() - ageMs });

beforeEach(async () => {
  jest.useFakeTimers();
  device = createFakeDevice();
  ({ position } = createAppState(device));
  stop = position.start();
  await jest.advanceTimersByTimeAsync(0);
});
afterEach(() => jest.useRealTimers());

test("a fix goes stale after ten seconds, and a cached one is stale from the start", async () => {
  report(60_000);
  expect([signal(), position.freshFix()]).toEqual(["stale", null]);
  report();
  expect([signal(), position.freshFix()?.lat]).toEqual(["live", 1]);
  await jest.advanceTimersByTimeAsync(11_000);
  expect([signal(), position.freshFix()]).toEqual(["stale", null]);
});

test("a fix from before a pause is not trusted after it", async () => {
  report();
  stop();
  expect(device.sensors.running()).toEqual([]);
  position.start();
  await jest.advanceTimersByTimeAsync(0);
  expect(position.freshFix()).toBeNull();
});

test("a long search ends in a message, and switching location off and on starts the watch again", async () => {
  await jest.advanceTimersByTimeAsync(31_000);
  expect(signal()).toBe("lost");
  device.sensors.locationOn = false;
  await jest.advanceTimersByTimeAsync(1000);
  expect([signal(), device.sensors.running()]).toEqual(["off", []]);
  device.sensors.locationOn = true;
  await jest.advanceTimersByTimeAsync(1000);
  report();
  expect(signal()).toBe("live");
});
