import { createFakePictureFolder } from "./createFakePictureFolder.js";

/** Kept photos in a `folder`. Set `failing` to make it throw. */
export function createFakePhotoFiles(folder = createFakePictureFolder("documents/Photos")) {
  const photoFiles = {
    folder,
    failing: false,
    async keep(uri, id) {
      if (photoFiles.failing) throw new Error("No space left on device");
      return folder.add(id, uri);
    },
    listKept: async () => (await folder.list()).map(({ name, uri, atMs }) => ({ id: name, uri, keptAtMs: atMs })),
    async discard(uri) {
      const kept = (await folder.list()).find((picture) => picture.uri === uri);
      if (kept) await folder.remove(kept.name);
    },
    async clear() {
      if (photoFiles.failing) throw new Error("Operation not permitted");
      await folder.clear();
    },
  };
  return photoFiles;
}
