import { createFakePictureFolder } from "./createFakePictureFolder.js";

const toUri = (name) => `content://media/${name}`;

/** A gallery that holds only the app's `album`. Set `failing` to make it throw. */
export function createFakeGallery(album = createFakePictureFolder("Pictures/Thumbrule")) {
  const gallery = {
    album,
    failing: false,
    async save(fileUri) {
      if (gallery.failing) throw new Error("Failed to create asset");
      const name = Math.random().toString(36).slice(2, 10);
      await album.add(name, fileUri);
      return { uri: toUri(name), inAlbum: true };
    },
    locate: async (uri) => (await album.list()).find(({ name }) => toUri(name) === uri)?.uri ?? null,
    async deleteAlbum() {
      if (gallery.failing) throw new Error("The user refused");
      await album.clear();
      return true;
    },
  };
  return gallery;
}
