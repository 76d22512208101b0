import { printToFileAsync } from "expo-print";
import { files } from "../../../src/device/adapters/files.js";
import { createFakeFiles } from "../../fakes/createFakeFiles.js";
import { disk, resetDisk } from "../../support/expoFileSystemDouble.js";

const A4 = { widthPt: 595, heightPt: 842, marginPt: 48 };
const mockShared = [];

jest.mock("expo-file-system", () => require("../../support/expoFileSystemDouble.js"));
jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async ({ html }) => {
    const { disk } = require("../../support/expoFileSystemDouble.js");
    if (disk.full) throw new Error("No space left on device");
    const uri = "file:///cache/Print/0f8fad5b.pdf";
    disk.entries.set("file:///cache/Print", null).set(uri, html);
    return { uri };
  }),
}));
jest.mock("expo-sharing", () => ({
  async shareAsync(uri, { mimeType }) {
    if (!uri.startsWith("file://")) throw new Error("Only local file URLs are supported");
    mockShared.push({ uri, mimeType });
  },
}));

function onAdapter() {
  resetDisk();
  mockShared.length = 0;
  const read = (uri) => disk.entries.get(uri);
  return { files, read, shared: mockShared, fill: () => void (disk.full = true) };
}

function onStandIn() {
  const standIn = createFakeFiles();
  const read = (uri) => standIn.written.get(uri);
  return { files: standIn, read, shared: standIn.shared, fill: () => void (standIn.failing = true) };
}

describe.each([
  ["the adapter", onAdapter],
  ["the stand-in", onStandIn],
])("%s", (_, setUp) => {
  test("writes text piece by piece under its name, and shares it with its type", async () => {
    async function* pieces() {
      yield "\uFEFFKüche;";
      yield "7,5 🔨";
    }
    const { files, read, shared } = setUp();
    const uri = await files.writeText("Küche OG.csv", pieces());
    expect([decodeURI(uri), read(uri)]).toEqual(["file:///cache/Exports/Küche OG.csv", "\uFEFFKüche;7,5 🔨"]);
    await files.share(uri, "text/csv");
    expect(shared).toMatchObject([{ uri, mimeType: "text/csv" }]);
  });

  test("replaces an earlier export of the same name", async () => {
    const { files, read } = setUp();
    await files.writeText("April.csv", ["the longer first"]);
    await files.writePdf("April.pdf", "the longer first", A4);
    const uris = [await files.writeText("April.csv", ["second"]), await files.writePdf("April.pdf", "second", A4)];
    expect(uris.map(read)).toEqual(["second", "second"]);
    expect(uris[1]).toBe("file:///cache/Exports/April.pdf");
  });

  test("rejects when the disk is full", async () => {
    const { files, fill } = setUp();
    fill();
    await expect(files.writeText("April.csv", ["a"])).rejects.toThrow("No space");
    await expect(files.writePdf("April.pdf", "a", A4)).rejects.toThrow("No space");
  });

  test("clears its exports, twice over, and can export again", async () => {
    const { files, read } = setUp();
    const uri = await files.writeText("April.csv", ["a"]);
    await files.clearCache();
    await files.clearCache();
    expect(read(uri)).toBeUndefined();
    expect(read(await files.writeText("April.csv", ["b"]))).toBe("b");
  });
});

test("the adapter closes its handle after a failed write", async () => {
  onAdapter().fill();
  await expect(files.writeText("April.csv", ["a"])).rejects.toThrow();
  expect(disk.openHandles).toBe(0);
});

test("the adapter prints on the given paper, not the library's US Letter without margins", async () => {
  await onAdapter().files.writePdf("April.pdf", "a", A4);
  const margins = { top: 48, right: 48, bottom: 48, left: 48 };
  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: "a", width: 595, height: 842, margins });
});

test("the adapter also clears what printing left behind, and nothing else", async () => {
  onAdapter();
  for (const path of ["Print", "Print/a.pdf", "Camera", "font.ttf"]) disk.entries.set(`file:///cache/${path}`, null);
  await files.clearCache();
  expect([...disk.entries.keys()]).toEqual(["file:///cache/Camera", "file:///cache/font.ttf"]);
});
