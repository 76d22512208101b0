// expo-file-system as far as the adapters use it, and as strict as the stricter platform: nothing is created twice,
// deleted twice or moved onto another file.

export const Paths = { cache: "file:///cache", document: "file:///documents" };

/** `entries` maps each URI to a file's content, or to null for a folder. While `full`, a copy stops half way. */
export const disk = {};

/** Leaves only these `[uri, content]` entries on the disk. */
export const resetDisk = (entries = []) =>
  void Object.assign(disk, { entries: new Map(entries), full: false, openHandles: 0 });

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf("/"));
const isFolder = (uri) => Object.values(Paths).includes(uri) || disk.entries.get(uri) === null;

function failIf(condition, message) {
  if (condition) throw new Error(message);
}

class Entry {
  constructor(base, ...names) {
    this.uri = [base.uri ?? base, ...names.map(encodeURIComponent)].join("/");
    failIf(!this.uri.startsWith("file:///"), "URI is not absolute");
    this.name = decodeURIComponent(this.uri.split("/").at(-1));
  }

  get exists() {
    return disk.entries.has(this.uri);
  }

  delete() {
    failIf(!this.exists, "path does not exist");
    for (const uri of disk.entries.keys()) if (`${uri}/`.startsWith(`${this.uri}/`)) disk.entries.delete(uri);
  }
}

export class File extends Entry {
  lastModified = Date.now();

  create() {
    failIf(this.exists, "It already exists");
    failIf(!isFolder(parentOf(this.uri)), "Its folder does not exist");
    disk.entries.set(this.uri, "");
  }

  open() {
    failIf(!this.exists, "path does not exist");
    disk.openHandles += 1;
    return {
      close: () => void (disk.openHandles -= 1),
      writeBytes: (bytes) => {
        failIf(disk.full, "No space left on device");
        disk.entries.set(this.uri, disk.entries.get(this.uri) + Buffer.from([...bytes]).toString());
      },
    };
  }

  async copy(to) {
    await new Promise((resolve) => setTimeout(resolve));
    failIf(!this.exists, "path does not exist");
    to.create();
    failIf(disk.full, "No space left on device");
    disk.entries.set(to.uri, disk.entries.get(this.uri));
  }

  async move(to) {
    await this.copy(to);
    this.delete();
  }
}

export class Directory extends Entry {
  create({ idempotent } = {}) {
    failIf(this.exists && !idempotent, "It already exists");
    disk.entries.set(this.uri, null);
  }

  list() {
    failIf(!this.exists, "path does not exist");
    return [...disk.entries.keys()].filter((uri) => parentOf(uri) === this.uri).map((uri) => new File(uri));
  }
}
