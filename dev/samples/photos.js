import { HOUR_MS } from "../../src/utils/dates.js";

const TEXTS = ["Kitchen, before work", "Meter cupboard", null, "Loft, north gable"];

/** Records of photos that have since been deleted from the gallery. */
export async function addPhotoSamples(device, scale = 1) {
  const count = 50 * scale;
  const records = Array.from({ length: count }, (_, index) => ({
    id: device.ids.next(),
    uri: `content://media/sample-${index}`,
    takenAt: new Date(device.clock.now() - (count - index) * 7 * HOUR_MS).toISOString(),
    lat: index % 2 ? null : 48.14 + index * 0.0001,
    lon: index % 2 ? null : 11.58,
    watermarkText: TEXTS[index % TEXTS.length],
  }));
  await device.store.put("photos", records);
}
