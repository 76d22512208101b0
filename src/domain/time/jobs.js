import { spanOf, workedMs } from "./spans.js";
import { findRunning } from "./timer.js";

// Phones do not notice a circle under 100 m being left. That reads as 328 ft, which is a hair less.
export const RADIUS_LIMITS = { minM: 99.97, maxM: 10_000 };
export const NEW_JOB = { note: "", siteLat: null, siteLon: null, siteRadiusM: 100, reminderOn: false, archived: false };
const MAX_NOTE_LENGTH = 2000;

export const siteOf = (job) => (job.siteLat === null ? null : { lat: job.siteLat, lon: job.siteLon });

/** Reads the note of a job or a session. Returns `{ note }` or `{ error }`. */
export function parseNote(text) {
  const note = text.trim();
  return note.length > MAX_NOTE_LENGTH ? { error: `Shorten the note to ${MAX_NOTE_LENGTH} characters.` } : { note };
}

/** The time worked by job id, with a running session counted up to `nowMs`. */
export function totalsMs(sessions, nowMs) {
  const totals = new Map();
  for (const session of sessions) {
    const span = session.end ? spanOf(session) : { ...spanOf(session), endMs: nowMs };
    totals.set(session.jobId, (totals.get(session.jobId) ?? 0) + workedMs(span));
  }
  return totals;
}

/** Newest first and archived last. The timer has no say, so that no row moves under the thumb. */
export const inListOrder = (jobs) => [...jobs].reverse().sort((a, b) => a.archived - b.archived);

export const newestFirst = (sessions) => [...sessions].sort((a, b) => (a.start < b.start) - (a.start > b.start));

/** The job that the timer is running for, or else the one that was last worked on or added. */
export function jobAtHand(jobs, sessions) {
  const open = new Map(jobs.filter((job) => !job.archived).map((job) => [job.id, job]));
  let latest = { at: "" };
  for (const job of open.values()) if ((job.createdAt ?? "") >= latest.at) latest = { at: job.createdAt ?? "", job };
  for (const { jobId, end } of sessions)
    if (end > latest.at && open.has(jobId)) latest = { at: end, job: open.get(jobId) };
  return open.get(findRunning(sessions)?.jobId) ?? latest.job;
}
