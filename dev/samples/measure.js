import { measureWalk } from "../../src/domain/measure/walk.js";

const USUAL_COUNT = 30;
const EVERY_MS = 20 * 3_600_000;
const NAMES = {
  ar: ["Hall skirting", "Worktop run", "Shower tray", "Door threshold"],
  gpsDistance: ["Cable trench", "Boundary fence", "Access track"],
  gpsArea: ["Back lawn", "Car park", "Lower paddock"],
};
const OUTLINE = [
  [0, 0],
  [1, 0.2],
  [1.1, 1.6],
  [-0.1, 1.4],
];

function figures(kind, size) {
  if (kind === "ar") {
    const valueMeters = 0.37 * size;
    const points = [0, valueMeters].map((x) => ({ x, y: 1.2, z: 0 }));
    return { points, valueMeters, areaSqm: null, perimeterMeters: null, margin: 0.025 * valueMeters };
  }
  const points = OUTLINE.map(([north, east]) => ({
    lat: 48.14 + north * size * 2e-4,
    lon: 11.58 + east * size * 2e-4,
  }));
  const fixes = points.map((point) => ({ ...point, accuracyM: 4 }));
  return { points, ...measureWalk(kind, fixes) };
}

export async function addMeasureSamples(device, scale = 1) {
  const count = USUAL_COUNT * scale;
  const records = Array.from({ length: count }, (_, index) => {
    const kind = Object.keys(NAMES)[index % 3];
    const round = Math.floor(index / 3);
    return {
      id: device.ids.next(),
      kind,
      name: `${NAMES[kind][round % NAMES[kind].length]}, plot ${round + 1}`,
      ...figures(kind, 1 + (index % 7)),
      createdAt: new Date(device.clock.now() - (count - index) * EVERY_MS).toISOString(),
    };
  });
  await device.store.put("measurements", records);
}
