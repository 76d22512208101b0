import { fromTenths, LEVEL_MS, LEVELS_PER_S, roundLevel, slotOf, toTenths } from "./levels.js";
import { CHUNK_LEVELS, MAX_LOG_LEVELS } from "./logRules.js";
import { createNoiseSummary } from "./summariseNoise.js";

/** A log in the making: its figures so far, and those chunks of its levels that storage does not have yet. */
export function createLogDraft({ thresholdDb, offsetDb }) {
  const summary = createNoiseSummary(thresholdDb);
  const unsaved = new Map();
  let [firstSlot, count, clippedCount, chunk] = [null, 0, 0, []];

  function append(tenthsDb) {
    if (chunk.length === CHUNK_LEVELS) chunk = [];
    chunk.push(tenthsDb);
    // Whatever is not stored reads as a gap, so a gap needs no write.
    if (tenthsDb !== null) unsaved.set(Math.floor(count / CHUNK_LEVELS), chunk);
    // Summed up as stored, so that the figures agree with the export.
    summary.add(fromTenths(tenthsDb));
    count += 1;
  }

  const isFull = () => count === MAX_LOG_LEVELS;

  return {
    isFull,
    durationMs: () => count * LEVEL_MS,

    /** Takes a Meter's sample. Time that it has skipped is a gap. */
    add({ t, db, clipped }) {
      firstSlot ??= slotOf(t);
      const slot = Math.min(slotOf(t) - firstSlot, MAX_LOG_LEVELS);
      while (count < slot) append(null);
      if (isFull()) return;
      const tenthsDb = toTenths(db);
      append(tenthsDb === null ? null : tenthsDb + toTenths(offsetDb));
      if (clipped) clippedCount += 1;
    },

    /** The fields of the log's record that change as it runs. */
    figures(startMs) {
      const { avgDb, ...rest } = summary.figures();
      return {
        start: new Date(startMs).toISOString(),
        end: new Date(startMs + count * LEVEL_MS).toISOString(),
        ...rest,
        avgDb: roundLevel(avgDb),
        clippedS: clippedCount / LEVELS_PER_S,
      };
    },

    unsavedChunks: () => [...unsaved].map(([index, tenthsDb]) => ({ index, tenthsDb: [...tenthsDb] })),

    markSaved({ index, tenthsDb }) {
      if (unsaved.get(index).length === tenthsDb.length) unsaved.delete(index);
    },
  };
}
