import { createEmitter } from "./createEmitter.js";

/** Sensors that report whatever is emitted on `motion`, `positions` and `headingAccuracy`. */
export function createFakeSensors() {
  const [motion, positions, headingAccuracy] = [createEmitter(), createEmitter(), createEmitter()];
  const sensors = {
    motion,
    positions,
    headingAccuracy,
    missing: [],
    locationOn: true,
    listMissing: async () => sensors.missing,
    isLocationOn: async () => sensors.locationOn,
    watchMotion: motion.watch,
    watchAcceleration: (listener) => motion.watch(({ tS, accel }) => listener({ tS, accel })),
    watchPosition: positions.watch,
    watchHeadingAccuracy: headingAccuracy.watch,
    running: () => Object.keys({ motion, positions, headingAccuracy }).filter((name) => sensors[name].count() > 0),
  };
  return sensors;
}
