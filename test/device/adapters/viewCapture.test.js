import { Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";
import { viewCapture as adapter } from "../../../src/device/adapters/viewCapture.js";
import { createFakeViewCapture } from "../../fakes/createFakeViewCapture.js";
import { disk, resetDisk } from "../../support/expoFileSystemDouble.js";

jest.mock("expo-file-system", () => require("../../support/expoFileSystemDouble.js"));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const VIEW = { pixels: "photo and text" };

// iOS answers with a bare path, releases only by that path, and draws a large view blank with its default renderer.
function phone(os, { failing } = {}) {
  const isIos = os === "ios";
  jest.replaceProperty(Platform, "OS", os);
  resetDisk();
  captureRef.mockImplementation(async (view, { format = "png", useRenderInContext }) => {
    if (failing) throw new Error("Failed to capture view snapshot");
    const path = `/elsewhere/snapshot.${format}`;
    disk.entries.set(`file://${path}`, isIos && !useRenderInContext ? "blank" : view.pixels);
    return isIos ? path : `file://${path}`;
  });
  releaseCapture.mockImplementation((result) => disk.entries.delete(isIos ? `file://${result}` : result));
  return adapter;
}

const strays = () => [...disk.entries.keys()].filter((uri) => !uri.startsWith("file:///cache/Camera"));

afterEach(() => jest.restoreAllMocks());

describe.each([
  ["the adapter on iOS", (faults) => phone("ios", faults)],
  ["the adapter on Android", (faults) => phone("android", faults)],
  ["the stand-in", (faults) => Object.assign(createFakeViewCapture(), faults)],
])("%s", (_, create) => {
  test("gives a JPEG among the camera's captures", async () => {
    expect(await create().capture(VIEW)).toMatch(/^file:\/\/\/cache\/Camera\/\w+\.jpg$/);
  });

  test("rejects when the capture fails", async () => {
    await expect(create({ failing: true }).capture(VIEW)).rejects.toThrow("Failed to capture");
  });
});

describe.each(["ios", "android"])("on %s", (os) => {
  test("the file holds the view, and no copy stays where Delete all does not look", async () => {
    const uri = await phone(os).capture(VIEW);
    expect(disk.entries.get(uri)).toBe(VIEW.pixels);
    expect(strays()).toEqual([]);
  });

  test("a snapshot that cannot be moved is released", async () => {
    const viewCapture = phone(os);
    disk.full = true;
    await expect(viewCapture.capture(VIEW)).rejects.toThrow("No space");
    expect(strays()).toEqual([]);
  });
});
