import { Directory, File, Paths } from "expo-file-system";

const keptFolder = () => new Directory(Paths.document, "Photos");

/** Where expo-camera writes its pictures. */
export const capturesFolder = () => new Directory(Paths.cache, "Camera");

async function remove(entry) {
  if (entry.exists) entry.delete();
}

export const photoFiles = {
  /** Copies a picture to where the system will not purge it, and resolves to the copy's URI. */
  async keep(uri, id) {
    const folder = keptFolder();
    folder.create({ idempotent: true });
    const copy = new File(folder, `${id}.jpg`);
    try {
      await new File(uri).copy(copy);
    } catch (problem) {
      // Half a file would be listed as a kept photo.
      await remove(copy);
      throw problem;
    }
    return copy.uri;
  },

  /** `[{ id, uri, keptAtMs }]`. iOS moves the folder when the app updates, so these URIs must not be stored. */
  async listKept() {
    const folder = keptFolder();
    return (folder.exists ? folder.list() : []).map((file) => ({
      id: file.name.replace(/\.jpg$/, ""),
      uri: file.uri,
      keptAtMs: file.lastModified,
    }));
  },

  /** Deletes one picture, and never rejects. Whatever stays behind goes with `clear`. */
  discard: (uri) =>
    Promise.resolve()
      .then(() => remove(new File(uri)))
      .catch(() => {}),

  /** Deletes the kept photos and every leftover capture. */
  async clear() {
    await Promise.all([keptFolder(), capturesFolder()].map(remove));
  },
};
