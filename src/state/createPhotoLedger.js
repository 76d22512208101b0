import { photoRecord } from "../domain/photo/photoRecord.js";
import { createCollection } from "./createCollection.js";

// No screen lists the records, so the oldest make way before the collection can fill up. Their photos are not touched.
const MAX_RECORDS = 1000;

/**
 * The records of photos, and their kept files. Until the gallery has a photo, its record has no `uri`, and its file
 * is named after its id. The file is the proof: a record that could not be written loses no photo.
 */
export function createPhotoLedger(context) {
  const { ids, photoFiles } = context.device;
  const collection = createCollection(context, "photos", "Photos");
  // Photos that this run of the app has dealt with. Any other kept file is left from an earlier run.
  const known = new Set();
  const saved = () => collection.getState().records.filter((record) => record.uri);

  return {
    ...collection,
    saved,

    /** Copies a picture to safety. Resolves to its unwritten `record`, and a `fileUri` that is null if that failed. */
    async keep(picture, watermark) {
      const record = photoRecord(ids.next(), picture, watermark);
      known.add(record.id);
      return { record, fileUri: await photoFiles.keep(picture.uri, record.id).catch(() => null) };
    },

    /** The photos that earlier runs left unsaved, each with its `fileUri`, and each only once. */
    async recover() {
      // While its record cannot be read, a photo would be saved without its watermark.
      if ((await collection.load()).error) return [];
      const left = [];
      for (const { id, uri, keptAtMs } of await photoFiles.listKept().catch(() => [])) {
        if (known.has(id)) continue;
        known.add(id);
        const record = collection.getState().records.find((each) => each.id === id);
        if (record?.uri) await photoFiles.discard(uri);
        else left.push({ ...(record ?? photoRecord(id, { atMs: keptAtMs })), fileUri: uri });
      }
      return left;
    },

    async noteSaved(record) {
      const result = await collection.save(record);
      const oldest = saved().slice(0, -MAX_RECORDS);
      if (oldest.length > 0) await collection.remove(({ id }) => oldest.some((old) => old.id === id));
      return result;
    },

    reset() {
      known.clear();
      collection.reset();
    },
  };
}
