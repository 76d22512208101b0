import { isGap, LEVELS_PER_S } from "./levels.js";

const MERGE_UNDER_S = 1;

/**
 * Sums up levels at 10 Hz as they come. The average is of energy (Leq), over measured time only. An event is a span
 * above the threshold, and spans less than a second apart are one event.
 */
export function createNoiseSummary(thresholdDb) {
  const events = [];
  let [count, measured, energy, maxDb] = [0, 0, 0, null];

  function addLoud(slot, db) {
    const event = events.at(-1);
    if (event && slot - event.endSlot < MERGE_UNDER_S * LEVELS_PER_S) {
      event.endSlot = slot + 1;
      event.peakDb = Math.max(event.peakDb, db);
    } else {
      events.push({ slot, endSlot: slot + 1, peakDb: db });
    }
  }

  return {
    add(db) {
      const slot = count++;
      if (isGap(db)) return;
      measured += 1;
      energy += 10 ** (db / 10);
      maxDb = Math.max(maxDb ?? db, db);
      if (db > thresholdDb) addLoud(slot, db);
    },
    /** `maxDb` and `avgDb` are null until something has been measured. */
    figures: () => ({
      maxDb,
      avgDb: measured ? 10 * Math.log10(energy / measured) : null,
      eventCount: events.length,
      gapS: (count - measured) / LEVELS_PER_S,
    }),
    events: () =>
      events.map(({ slot, endSlot, peakDb }) => ({
        atS: slot / LEVELS_PER_S,
        durationS: (endSlot - slot) / LEVELS_PER_S,
        peakDb,
      })),
  };
}

/** `{ maxDb, avgDb, eventCount, gapS, events }` of levels at 10 Hz, with null for a gap. */
export function summariseNoise(levelsDb, thresholdDb) {
  const summary = createNoiseSummary(thresholdDb);
  for (const db of levelsDb) summary.add(db);
  return { ...summary.figures(), events: summary.events() };
}
