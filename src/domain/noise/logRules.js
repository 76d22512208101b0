import { HOUR_MS, MINUTE_MS } from "../../utils/dates.js";
import { LEVEL_MS } from "./levels.js";

export const MAX_LOG_HOURS = 12;
export const MAX_LOG_LEVELS = (MAX_LOG_HOURS * HOUR_MS) / LEVEL_MS;
export const CHUNK_LEVELS = MINUTE_MS / LEVEL_MS;

// A chunk fills one 4 kB page of Android's database, so even with one more full log this is half of its 64 MB.
const BUDGET_HOURS = 120;
export const BUDGET_CHUNKS = (BUDGET_HOURS * HOUR_MS) / MINUTE_MS;
// The list of logs is rewritten every few seconds while one runs.
const MAX_LOGS = 500;

/** Why no further log may start, or null. */
export function findBudgetProblem({ logCount, chunkCount }) {
  if (logCount < MAX_LOGS && chunkCount < BUDGET_CHUNKS) return null;
  const limit = logCount < MAX_LOGS ? `${BUDGET_HOURS} hours of logs` : `${MAX_LOGS} logs`;
  return `There is no room for another log: Thumbrule keeps ${limit}. Export and delete an old one first.`;
}

export const logDurationMs = ({ start, end }) => Date.parse(end) - Date.parse(start);

/** "Noise log 3", after the highest number in use. */
export function nextLogName(logs) {
  const numbers = logs.map(({ name }) => Number(name.match(/^Noise log (\d{1,9})$/)?.[1] ?? 0));
  return `Noise log ${Math.max(logs.length, ...numbers) + 1}`;
}
