import { printToFileAsync } from "expo-print";
import { files } from "../../../src/device/adapters/files.js";
import { createFakeFiles } from "../../fakes/createFakeFiles.js";

const A4 = { widthPt: 595, heightPt: 842, marginPt: 48 };
// `entries` maps a URI to a file's bytes, or to null for a folder.
const mockDisk = {};

// As strict as the stricter platform: nothing is created twice, deleted twice or moved onto another file.
jest.mock("expo-file-system", () => {
  function failIf(condition, message) {
    if (condition) throw new Error(message);
  }

  class Directory {
    constructor(parent, name) {
      this.uri = name ? `${parent.uri}/${encodeURIComponent(name)}` : parent;
    }
    get exists() {
      return mockDisk.entries.has(this.uri);
    }
    create({ idempotent } = {}) {
      failIf(this.exists && !idempotent, "It already exists");
      failIf(!mockDisk.entries.has(this.uri.replace(/\/[^/]+$/, "")), "Its folder does not exist");
      mockDisk.entries.set(this.uri, null);
    }
    delete() {
      failIf(!this.exists, "It does not exist");
      for (const uri of mockDisk.entries.keys()) if (`${uri}/`.startsWith(`${this.uri}/`)) mockDisk.entries.delete(uri);
    }
  }

  class File extends Directory {
    open() {
      failIf(!this.exists, "It does not exist");
      mockDisk.openHandles += 1;
      return {
        close: () => void (mockDisk.openHandles -= 1),
        writeBytes: (bytes) => {
          failIf(mockDisk.full, "No space left on device");
          mockDisk.entries.set(this.uri, [...(mockDisk.entries.get(this.uri) ?? []), ...bytes]);
        },
      };
    }
    async move(target) {
      await new Promise((resolve) => setTimeout(resolve));
      target.create();
      mockDisk.entries.set(target.uri, mockDisk.entries.get(this.uri));
      this.delete();
    }
  }

  return { Directory, File, Paths: { cache: new Directory("file:///cache") } };
});
jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async ({ html }) => {
    if (mockDisk.full) throw new Error("No space left on device");
    const uri = "file:///cache/Print/0f8fad5b.pdf";
    mockDisk.entries.set("file:///cache/Print", null).set(uri, Buffer.from(html));
    return { uri };
  }),
}));
jest.mock("expo-sharing", () => ({
  async shareAsync(uri, { mimeType }) {
    if (!uri.startsWith("file://")) throw new Error("Only local file URLs are supported");
    mockDisk.shared.push({ uri, mimeType });
  },
}));

function onAdapter() {
  Object.assign(mockDisk, { entries: new Map([["file:///cache", null]]), shared: [], openHandles: 0, full: false });
  const read = (uri) => mockDisk.entries.get(uri) && Buffer.from(mockDisk.entries.get(uri)).toString();
  return { files, read, shared: mockDisk.shared, fill: () => void (mockDisk.full = true) };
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
  expect(mockDisk.openHandles).toBe(0);
});

test("the adapter prints on the given paper, not the library's US Letter without margins", async () => {
  await onAdapter().files.writePdf("April.pdf", "a", A4);
  const margins = { top: 48, right: 48, bottom: 48, left: 48 };
  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: "a", width: 595, height: 842, margins });
});

test("the adapter also clears what printing and the camera left behind, and nothing else", async () => {
  onAdapter();
  for (const path of ["Print", "Print/a.pdf", "Camera", "Camera/a.jpg", "font.ttf"])
    mockDisk.entries.set(`file:///cache/${path}`, null);
  await files.clearCache();
  expect([...mockDisk.entries.keys()]).toEqual(["file:///cache", "file:///cache/font.ttf"]);
});
