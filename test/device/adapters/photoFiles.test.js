import { photoFiles as adapter } from "../../../src/device/adapters/photoFiles.js";
import { createFakePhotoFiles } from "../../fakes/createFakePhotoFiles.js";
import { disk, resetDisk } from "../../support/expoFileSystemDouble.js";

jest.mock("expo-file-system", () => require("../../support/expoFileSystemDouble.js"));

const CAPTURE = "file:///cache/Camera/1.jpg";

beforeEach(() => {
  resetDisk(Object.entries({ "file:///cache/Camera": null, [CAPTURE]: "pixels" }));
});

describe.each([
  ["the adapter", () => adapter, () => (disk.full = true)],
  ["the stand-in", () => createFakePhotoFiles(), (standIn) => (standIn.failing = true)],
])("%s", (_, create, fillDisk) => {
  test("keeps photos until they are discarded or cleared", async () => {
    const photoFiles = create();
    expect(await photoFiles.listKept()).toEqual([]);
    const [first, second] = [await photoFiles.keep(CAPTURE, "a"), await photoFiles.keep(CAPTURE, "b")];
    await photoFiles.discard(first);
    expect(await photoFiles.listKept()).toEqual([{ id: "b", uri: second, keptAtMs: expect.any(Number) }]);
    expect(second).toBe("file:///documents/Photos/b.jpg");
    await photoFiles.clear();
    await photoFiles.clear();
    expect(await photoFiles.listKept()).toEqual([]);
  });

  test.each(["file:///cache/Camera/gone.jpg", "no URI", undefined])("discarding %p does not reject", async (uri) => {
    await expect(create().discard(uri)).resolves.toBeUndefined();
  });

  test("a full disk rejects, and leaves no half photo", async () => {
    const photoFiles = create();
    fillDisk(photoFiles);
    await expect(photoFiles.keep(CAPTURE, "a")).rejects.toThrow("No space");
    expect(await photoFiles.listKept()).toEqual([]);
  });
});

test("clearing takes leftover captures too", async () => {
  await adapter.keep(CAPTURE, "a");
  await adapter.clear();
  expect([...disk.entries.keys()]).toEqual([]);
});
