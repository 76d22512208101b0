/** The ways out of the app for a kept photo, `{ fileUri, pending }`, and the deleting of what went out or stayed. */
export function createPhotoDelivery({ device: { gallery, photoFiles }, permissions, exporter, notices }, watermarker) {
  const finish = ({ fileUri, pending }) => (pending ? watermarker.burn({ uri: fileUri, ...pending }) : fileUri);

  /** Resolves to `{ uri, inAlbum }` or `{ error }`. */
  async function toGallery(photo) {
    if ((await permissions.askOnce("photos")) === "denied") return { error: "Photo access is off." };
    const finishedUri = await finish(photo);
    if (!finishedUri) return { error: "The watermark could not be added." };
    const result = await gallery
      .save(finishedUri)
      .catch(() => ({ error: "The gallery refused the photo. Free some storage space." }));
    if (finishedUri !== photo.fileUri) await photoFiles.discard(finishedUri);
    return result;
  }

  async function deleteAlbum({ mayHoldPhotos }) {
    try {
      const deleted = (await permissions.check("photos")) === "granted" && (await gallery.deleteAlbum());
      if (deleted || !mayHoldPhotos) return {};
      return { error: "Your photos remain, since Thumbrule lacks full photo access. Delete them in the gallery." };
    } catch {
      return { error: "The photos in the Thumbrule album remain. Delete them in the gallery." };
    }
  }

  async function share(photo) {
    const finishedUri = await finish(photo);
    if (!finishedUri) notices.show({ tone: "caution", text: "The watermark failed, so this is the plain photo." });
    return exporter.shareFile(finishedUri ?? photo.fileUri, "image/jpeg");
  }

  const deleteFiles = () =>
    photoFiles.clear().then(
      () => ({}),
      () => ({ error: "Some unsaved photos remain in the app. Restart Thumbrule, then try again." }),
    );

  return { toGallery, share, deleteAlbum, deleteFiles };
}
