import { createEmitter } from "../../test/fakes/createEmitter.js";

const PICTURES = "pictures";

/**
 * A folder of pictures like the tests' own, in IndexedDB: it survives a reload, and leaves localStorage to the store.
 * Its URIs last only until then, as an iPhone's last only until an update.
 */
export function createBrowserFolder(folderName, clock) {
  const uris = new Map();
  const changes = createEmitter();
  let opening;

  const open = () =>
    new Promise((resolve, reject) => {
      const request = indexedDB.open(folderName);
      request.onupgradeneeded = () => request.result.createObjectStore(PICTURES, { keyPath: "name" });
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });

  async function transact(mode, ask) {
    const transaction = (await (opening ??= open())).transaction(PICTURES, mode);
    const request = ask(transaction.objectStore(PICTURES));
    await new Promise((oncomplete, onabort) => Object.assign(transaction, { oncomplete, onabort }));
    if (mode === "readwrite") changes.emit();
    return request.result;
  }

  function withUri({ name, atMs, blob }) {
    if (!uris.has(name)) uris.set(name, URL.createObjectURL(blob));
    return { name, atMs, uri: uris.get(name) };
  }

  return {
    watch: changes.watch,
    async list() {
      const stored = await transact("readonly", (pictures) => pictures.getAll());
      return stored.sort((a, b) => a.atMs - b.atMs).map(withUri);
    },
    async add(name, source) {
      const picture = { name, atMs: clock.now(), blob: await (await fetch(source)).blob() };
      await transact("readwrite", (pictures) => pictures.put(picture));
      return withUri(picture).uri;
    },
    remove: (name) => transact("readwrite", (pictures) => pictures.delete(name)),
    clear: () => transact("readwrite", (pictures) => pictures.clear()),
  };
}
