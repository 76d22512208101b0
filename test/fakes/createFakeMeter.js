import { createEmitter } from "./createEmitter.js";

/** A Meter that replays a scripted series, all at once and with no waiting. */
export function createFakeMeter() {
  const samples = createEmitter();
  let slot = 0;

  return {
    hearsInBackground: false,
    watch(listener) {
      if (samples.count() === 0) slot = 0;
      return samples.watch(listener);
    },
    /** Emits levels a tenth of a second apart. A null is a silent stream. */
    play(levelsDb, { clipped = false } = {}) {
      for (const db of levelsDb) samples.emit({ t: slot++ / 10, db, clipped });
    },
    /** Lets time pass with no sample, as while the app is suspended. */
    skip(durationS) {
      slot += Math.round(durationS * 10);
    },
    running: () => (samples.count() ? ["microphone"] : []),
  };
}
