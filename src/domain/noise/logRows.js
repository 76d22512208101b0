import { format } from "date-fns/format";
import { lightFormat } from "date-fns/lightFormat";
import { LEVEL_MS, LEVELS_PER_S, roundLevel } from "./levels.js";
import { logDurationMs } from "./logRules.js";
import { createNoiseSummary } from "./summariseNoise.js";
import { DISCLAIMER } from "./wording.js";

// Spreadsheets of every region read this as a date and time.
const stamp = (atMs) => lightFormat(atMs, "yyyy-MM-dd HH:mm:ss");

function headRows(log, startMs, summary) {
  const { maxDb, avgDb, eventCount, gapS } = summary.figures();
  return [
    ["Noise log", log.name],
    ["Start", stamp(startMs), format(log.start, "'UTC'xxx")],
    ["End", stamp(Date.parse(log.end)), format(log.end, "'UTC'xxx")],
    ["Length (s)", logDurationMs(log) / 1000],
    ["Not measured (s)", gapS],
    ["Too loud for the microphone (s)", log.clippedS],
    ["Maximum dB(A)", maxDb],
    ["Energy average dB(A)", roundLevel(avgDb)],
    ["Threshold dB(A)", log.thresholdDb],
    ["Events", eventCount],
    ["Offset (dB)", log.offsetDb],
    ["Note", DISCLAIMER],
    [],
    ["Event start", "Seconds", "Peak dB(A)", "Length (s)"],
    ...summary.events().map(({ atS, peakDb, durationS }) => [stamp(startMs + atS * 1000), atS, peakDb, durationS]),
    [],
    ["Time", "Seconds", "dB(A)", "Note"],
  ];
}

/**
 * A log as batches of spreadsheet rows: its figures, its events, then every level. `readLevels()` yields the levels
 * in pieces. It is called twice, so that the events can come first without the whole log being in memory.
 */
export async function* logRows(log, readLevels) {
  const startMs = Date.parse(log.start);
  const summary = createNoiseSummary(log.thresholdDb);
  for await (const levelsDb of readLevels()) levelsDb.forEach(summary.add);
  yield headRows(log, startMs, summary);

  let [slot, second, time] = [0, null, null];
  for await (const levelsDb of readLevels()) {
    yield levelsDb.map((db) => {
      const atS = Math.floor((startMs + slot * LEVEL_MS) / 1000);
      if (atS !== second) [second, time] = [atS, stamp(atS * 1000)];
      return [time, slot++ / LEVELS_PER_S, db, db === null ? "gap" : null];
    });
  }
}

/** The date comes first, because a file name is cut short at its end. */
export const logFileTitle = (log) => `${format(log.start, "yyyy-MM-dd HHmm")} ${log.name}`;
