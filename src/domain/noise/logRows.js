import { format } from "date-fns/format";
import { inBatches, secondCell } from "../../utils/csv.js";
import { LEVEL_MS, LEVELS_PER_S, roundLevel } from "./levels.js";
import { logDurationMs } from "./logRules.js";
import { createNoiseSummary } from "./summariseNoise.js";
import { DISCLAIMER } from "./wording.js";

function headRows(log, startMs, summary) {
  const { maxDb, avgDb, eventCount, gapS } = summary.figures();
  return [
    ["Noise log", log.name],
    ["Start", secondCell(startMs), format(log.start, "'UTC'xxx")],
    ["End", secondCell(Date.parse(log.end)), format(log.end, "'UTC'xxx")],
    ["Length (s)", logDurationMs(log) / 1000],
    ["Not measured (s)", gapS],
    ["Too loud for the microphone (s)", log.clippedS],
    ["Maximum dB(A)", maxDb],
    ["Energy average dB(A)", roundLevel(avgDb)],
    ["Threshold dB(A)", log.thresholdDb],
    ["Events", eventCount],
    ["Offset (dB)", log.offsetDb],
    ["Note", DISCLAIMER],
  ];
}

/**
 * A log as batches of spreadsheet rows: its figures, its events, then every level. `readLevels()` yields the levels
 * in pieces. It is called twice, so that the events can come first without the whole log being in memory.
 */
export async function* logRows(log, readLevels) {
  const startMs = Date.parse(log.start);
  const summary = createNoiseSummary(log.thresholdDb);
  for await (const levelsDb of readLevels()) {
    levelsDb.forEach(summary.add);
    // No rows yet, but the writer can pause only between batches.
    yield [];
  }
  yield headRows(log, startMs, summary);

  const eventRow = ({ atS, peakDb, durationS }) => [secondCell(startMs + atS * 1000), atS, peakDb, durationS];
  yield [[], ["Event start", "Seconds", "Peak dB(A)", "Length (s)"]];
  yield* inBatches(summary.events(), eventRow);

  yield [[], ["Time", "Seconds", "dB(A)", "Note"]];
  let [slot, second, time] = [0, null, null];
  for await (const levelsDb of readLevels()) {
    yield levelsDb.map((db) => {
      const atS = Math.floor((startMs + slot * LEVEL_MS) / 1000);
      if (atS !== second) [second, time] = [atS, secondCell(atS * 1000)];
      return [time, slot++ / LEVELS_PER_S, db, db === null ? "gap" : null];
    });
  }
}

/** The date comes first, because a file name is cut short at its end. */
export const logFileTitle = (log) => `${format(log.start, "yyyy-MM-dd HHmm")} ${log.name}`;
