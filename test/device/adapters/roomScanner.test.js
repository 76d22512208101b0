import { act, render } from "@testing-library/react-native";
import { Platform } from "react-native";
import { roomScanner } from "../../../src/device/adapters/roomScanner.js";
import { createFakeRoomScanner } from "../../fakes/createFakeRoomScanner.js";

const JSON_TEXT = '{"walls":[]}';
const mockPhone = { modelId: null, disk: new Map(), view: null, locked: false };

jest.mock("expo-device", () => ({
  get modelId() {
    return mockPhone.modelId;
  },
}));

jest.mock("expo-file-system", () => ({
  Paths: { document: { parentDirectory: "file:///app" } },
  File: function (uri) {
    this.text = async () => mockPhone.disk.get(uri) ?? Promise.reject(new Error("no such file"));
  },
  Directory: function (...parts) {
    const inside = [...mockPhone.disk.keys()].filter((uri) => uri.startsWith(`${parts.join("/")}/`));
    this.exists = inside.length > 0;
    this.delete = () => {
      if (!this.exists || mockPhone.locked) throw new Error("Unable to delete");
      inside.forEach((uri) => mockPhone.disk.delete(uri));
    };
  },
}));

jest.mock("expo-roomplan", () => {
  // No model is set while this file's imports run, so an eager import fails here as it would on Android.
  if (!mockPhone.modelId) throw new Error("Cannot find native module 'ExpoRoomPlan'");
  return { RoomPlanView: (props) => void Object.assign(mockPhone, { view: props }) };
});

const sendStatus = (status, errorMessage) => mockPhone.view.onStatus({ nativeEvent: { status, errorMessage } });

/** What the native view does with its present props. */
function runNativeView({ error, writesJson = true }) {
  const { running, finishTrigger, exportOnFinish, sendFileLoc, scanName, onExported } = mockPhone.view;
  if (running && error) return sendStatus("Error", error);
  if (!running || finishTrigger === undefined || !exportOnFinish || mockPhone.exported) return;
  mockPhone.exported = true;
  sendStatus("OK");
  const [jsonUrl, scanUrl] = ["json", "usdz"].map((kind) => `file:///app/tmp/Export/${scanName}.${kind}`);
  if (writesJson) mockPhone.disk.set(jsonUrl, JSON_TEXT);
  mockPhone.disk.set(scanUrl, "furniture");
  if (sendFileLoc) onExported({ nativeEvent: { jsonUrl, scanUrl } });
  sendStatus("OK");
}

/** Starts and finishes a scan, and returns the results heard before finishing and in all. */
async function scan({ Scanner }, run = () => {}) {
  const results = [];
  const view = (finishing) => <Scanner finishing={finishing} onResult={(result) => results.push(result)} />;
  const { rerender } = render(view(false));
  await act(async () => run());
  const early = [...results];
  rerender(view(true));
  await act(async () => run());
  return { early, results };
}

const NATIVE_ERRORS = { unsupported: "RoomPlan is not supported on this device.", failed: "World tracking failure" };

beforeEach(() => {
  Object.assign(mockPhone, { modelId: "iPhone16,1", disk: new Map(), locked: false, exported: false });
  Platform.OS = "ios";
});

describe.each([
  ["the adapter", (failure) => scan(roomScanner, () => runNativeView({ error: NATIVE_ERRORS[failure] }))],
  [
    "the stand-in",
    (failure) => scan(Object.assign(createFakeRoomScanner(), { lidar: true, json: JSON_TEXT, failure })),
  ],
])("%s", (_, scanWith) => {
  test("gives the JSON once, and only after finishing", async () => {
    expect(await scanWith(null)).toEqual({ early: [], results: [{ json: JSON_TEXT }] });
  });

  test.each(["unsupported", "failed"])("reports “%s” at once, and once", async (failure) => {
    expect(await scanWith(failure)).toEqual({ early: [{ failure }], results: [{ failure }] });
  });
});

test.each([
  [true, { json: JSON_TEXT }],
  [false, { failure: "failed" }],
])("the scan's files are deleted, whether or not they could be read (%s)", async (writesJson, result) => {
  mockPhone.disk.set("file:///app/tmp/other", "kept");
  const { results } = await scan(roomScanner, () => runNativeView({ writesJson }));
  expect(results).toEqual([result]);
  await roomScanner.clearFiles();
  expect([...mockPhone.disk.values()]).toEqual(["kept"]);
});

test("files that cannot be deleted do not cost the scan, and go with the next sweep", async () => {
  mockPhone.locked = true;
  expect((await scan(roomScanner, () => runNativeView({}))).results).toEqual([{ json: JSON_TEXT }]);
  await expect(roomScanner.clearFiles()).rejects.toThrow();
  mockPhone.locked = false;
  await roomScanner.clearFiles();
  expect(mockPhone.disk.size).toBe(0);
});

test.each([
  ["iPhone 11 Pro", "ios", "iPhone12,3", false],
  ["iPhone 12", "ios", "iPhone13,2", false],
  ["iPhone 12 Pro", "ios", "iPhone13,3", true],
  ["iPhone 15", "ios", "iPhone15,4", false],
  ["iPhone 17 Pro Max", "ios", "iPhone18,2", true],
  ["iPad Pro of 2018", "ios", "iPad8,1", false],
  ["iPad Pro of 2020", "ios", "iPad8,11", true],
  ["iPad Air 5", "ios", "iPad13,16", false],
  ["iOS simulator", "ios", "arm64", false],
  ["Android phone", "android", null, false],
])("%s (%s, %s) can scan: %s", (_, os, modelId, supported) => {
  Platform.OS = os;
  mockPhone.modelId = modelId;
  expect(roomScanner.isSupported()).toBe(supported);
});
