import { createStore } from "zustand/vanilla";
import { createQueue } from "../utils/createQueue.js";
import { createPhotoDelivery } from "./createPhotoDelivery.js";
import { createPhotoLedger } from "./createPhotoLedger.js";
import { createWatermarker } from "./createWatermarker.js";

const NOTICE_ID = "photos";
const NOT_NOTED = "The photo is in the gallery, but Thumbrule could not record it. Free some storage space.";
export const NOT_TAKEN = "The camera gave no picture. Check that the phone has storage space, then try again.";

/**
 * Photos, from the shutter to the gallery. Each is kept as a file from the start, so neither a failure nor a kill
 * loses it. `unsaved` lists those that wait for another try, and `last` is the latest to reach the gallery.
 */
export function createPhotos(context) {
  const { device, notices } = context;
  const store = createStore(() => ({ unsaved: [], last: null, taking: false, savingCount: 0, typed: null }));
  const ledger = createPhotoLedger(context);
  const watermarker = createWatermarker(context);
  const delivery = createPhotoDelivery(context, watermarker);
  // Deleting waits behind the photos that are on their way, so that none arrives after it.
  const enqueue = createQueue();
  const findUnsaved = (id) => store.getState().unsaved.find((photo) => photo.id === id);

  function fail(error) {
    notices.show({ id: NOTICE_ID, tone: "danger", text: error });
    return { error };
  }

  function whileSaving(task) {
    const count = (step) => store.setState(({ savingCount }) => ({ savingCount: savingCount + step }));
    count(1);
    return enqueue(task).finally(() => count(-1));
  }

  async function release({ id, fileUri }) {
    store.setState(({ unsaved }) => ({ unsaved: unsaved.filter((photo) => photo.id !== id) }));
    if (store.getState().unsaved.length === 0) notices.dismiss(NOTICE_ID);
    await device.photoFiles.discard(fileUri);
  }

  async function deliver(photo) {
    const { uri, inAlbum, error } = await delivery.toGallery(photo);
    if (error) return { error };
    const { fileUri, pending, ...record } = { ...photo, uri };
    const noted = await ledger.noteSaved(record);
    store.setState({ last: record });
    await release(photo);
    if (noted.error) notices.show({ tone: "caution", text: NOT_NOTED });
    else notices.confirm(inAlbum ? "Photo saved" : "Photo saved, but not to the Thumbrule album");
    return {};
  }

  async function deliverNew(photo) {
    const { error } = await deliver(photo);
    if (!error) return {};
    store.setState(({ unsaved }) => ({ unsaved: [...unsaved, photo] }));
    return fail(`${error} The photo is kept: tap Unsaved to try again or share it.`);
  }

  async function shoot(takePhoto, watermark) {
    store.setState({ taking: true });
    const atMs = device.clock.now();
    const picture = await takePhoto().catch(() => null);
    store.setState({ taking: false });
    if (!picture) return null;
    const { record, fileUri } = await ledger.keep({ ...picture, atMs }, watermark);
    await ledger.save(record);
    if (fileUri) await device.photoFiles.discard(picture.uri);
    // With no room for a copy, the camera's own file has to do.
    return { ...record, fileUri: fileUri ?? picture.uri };
  }

  return {
    ...store,
    watermarker,
    load: () =>
      enqueue(async () => {
        const left = await ledger.recover();
        const { unsaved, last } = store.getState();
        store.setState({ unsaved: [...left, ...unsaved], last: last ?? ledger.saved().at(-1) ?? null });
      }),

    /** Takes a photo and saves it, with a watermark of `{ lines, text, fix }` if given. Shows its own outcome. */
    async take(takePhoto, watermark) {
      if (store.getState().taking) return {};
      const shooting = shoot(takePhoto, watermark);
      return whileSaving(() => shooting.then((photo) => (photo ? deliverNew(photo) : fail(NOT_TAKEN))));
    },

    /** Likewise saves a copy of `{ uri, width, height, atMs }`. The result has `kept` once that copy is safe. */
    saveCopy: (picture) =>
      whileSaving(async () => {
        const { record, fileUri } = await ledger.keep(picture);
        if (!fileUri) return fail("The picture was not saved. Free some storage space, then try again.");
        await ledger.save(record);
        return { ...(await deliverNew({ ...record, fileUri })), kept: true };
      }),

    /** Tries every unsaved photo again. */
    retry: () =>
      whileSaving(async () => {
        let result = {};
        for (const photo of store.getState().unsaved) result = { ...result, ...(await deliver(photo)) };
        return result;
      }),

    share: async (id) => (findUnsaved(id) ? delivery.share(findUnsaved(id)) : {}),

    /** Deletes an unsaved photo. The file goes first, since on a full phone that makes room for the write. */
    remove: (id) => enqueue(() => (findUnsaved(id) ? release(findUnsaved(id)).then(() => ledger.remove(id)) : {})),

    /** Uses `text` for watermarks until the app closes, or until the default is no longer `insteadOf`. */
    setText: (text, insteadOf) => store.setState({ typed: { text, insteadOf } }),

    /** Call it before the store is wiped: only the records can tell whether an album out of reach matters. */
    deleteAlbum: () =>
      enqueue(async () => {
        const { error } = await ledger.load();
        return delivery.deleteAlbum({
          mayHoldPhotos: Boolean(error || store.getState().last || ledger.saved().length),
        });
      }),
    deleteFiles: () => enqueue(delivery.deleteFiles),

    reset() {
      ledger.reset();
      store.setState({ unsaved: [], last: null, typed: null });
    },
  };
}
