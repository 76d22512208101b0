import * as Location from "expo-location";
import { watchHeadingAccuracy, watchPosition } from "../../../src/device/adapters/location.js";
import { createFakeSensors } from "../../fakes/createFakeSensors.js";

jest.mock("expo-location", () => {
  const { createEmitter } = require("../../fakes/createEmitter.js");
  const [fixes, headings] = [createEmitter(), createEmitter()];
  return {
    fixes,
    headings,
    Accuracy: { BestForNavigation: 6 },
    watchPositionAsync: jest.fn(async (_, listener) => ({ remove: fixes.watch(listener) })),
    watchHeadingAsync: async (listener) => ({ remove: headings.watch(listener) }),
  };
});

const { fixes, headings } = jest.requireMock("expo-location");
const settle = () => new Promise(setImmediate);
const fake = createFakeSensors();
const emitRaw = ({ lat, lon, accuracyM, atMs }) =>
  fixes.emit({ coords: { latitude: lat, longitude: lon, accuracy: accuracyM }, timestamp: atMs });
const FIX = { lat: 48.14, lon: 11.58, accuracyM: 4, atMs: 1_800_000_000_000 };

test.each([
  ["the adapter", watchPosition, emitRaw, fixes],
  ["the stand-in", fake.watchPosition, fake.positions.emit, fake.positions],
])("%s reports fixes until it is stopped, even before it has finished starting", async (_, watch, emit, source) => {
  const listener = jest.fn();
  const stop = watch(listener, () => {});
  emit(FIX);
  stop();
  emit(FIX);
  await settle();
  expect(listener.mock.calls).toEqual([[FIX]]);
  expect(source.count()).toBe(0);
});

test.each([0, -1, null])("an accuracy of %s is unknown", (accuracyM) => {
  const listener = jest.fn();
  const stop = watchPosition(listener, () => {});
  emitRaw({ ...FIX, accuracyM });
  stop();
  expect(listener).toHaveBeenCalledWith({ ...FIX, accuracyM: null });
  expect(Location.watchPositionAsync.mock.lastCall[0]).toEqual({
    accuracy: 6,
    distanceInterval: 0,
    timeInterval: 1000,
    mayShowUserSettingsDialog: false,
  });
});

test("a watch that is refused reports its end", async () => {
  Location.watchPositionAsync.mockRejectedValueOnce(new Error("Location services are disabled"));
  const onEnd = jest.fn();
  watchPosition(() => {}, onEnd);
  await settle();
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test("two heading listeners share one subscription, and accuracy 1 or less is low", () => {
  const lows = [];
  const stops = [watchHeadingAccuracy(({ low }) => lows.push(low)), watchHeadingAccuracy(() => {})];
  [-1, 0, 1, 2, 3].forEach((accuracy) => headings.emit({ accuracy }));
  expect(headings.count()).toBe(1);
  expect(lows).toEqual([true, true, true, false, false]);
  stops.forEach((stop) => stop());
});
