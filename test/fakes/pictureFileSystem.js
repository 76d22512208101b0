// A double of the part of expo-file-system that handles pictures.

/** `entries` maps each URI to a file's content, or to null for a folder. While `full`, a copy stops half way. */
export const disk = { entries: new Map(), full: false };

export const Paths = { cache: "file:///cache", document: "file:///documents" };

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf("/"));

function failIf(condition, message) {
  if (condition) throw new Error(message);
}

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
    failIf(!this.uri.startsWith("file:///"), "URI is not absolute");
    this.name = this.uri.split("/").at(-1);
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

  async copy(to) {
    await null;
    failIf(!this.exists || to.exists || !disk.entries.has(parentOf(to.uri)), "Cannot copy");
    disk.entries.set(to.uri, disk.full ? "" : disk.entries.get(this.uri));
    failIf(disk.full, "No space left on device");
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
