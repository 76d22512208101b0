/** The record of a photo that is not in the gallery yet. `pending` is what burning in its watermark will take. */
export const photoRecord = (id, { width, height, atMs }, { lines = [], text = null, fix = null } = {}) => ({
  id,
  uri: null,
  takenAt: new Date(atMs).toISOString(),
  lat: fix?.lat ?? null,
  lon: fix?.lon ?? null,
  watermarkText: text,
  pending: lines.length > 0 ? { width, height, lines } : null,
});
