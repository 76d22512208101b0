import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { lastDayOfMonth } from "date-fns/lastDayOfMonth";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMonth } from "date-fns/startOfMonth";
import { subMonths } from "date-fns/subMonths";
import { spanOf, workedMs } from "./spans.js";

const total = (parts) => parts.reduce((sum, part) => sum + part.workedMs, 0);

export function monthBefore(nowMs, monthsAgo) {
  const from = subMonths(startOfMonth(nowMs), monthsAgo);
  return { from, to: lastDayOfMonth(from) };
}

/**
 * The finished sessions of these jobs, clipped to the local days `from` to `to`, both included. Returns `{ error }` or
 * `{ from, to, workedMs, sessionCount, sections }`, with a `{ job, rows, workedMs }` for each job that has any.
 */
export function buildTimesheet(jobs, sessions, { from, to }) {
  const [fromMs, untilMs] = [from, addDays(to, 1)].map((day) => startOfDay(day).getTime());
  if (untilMs <= fromMs) return { error: "The last day is before the first. Change one of them." };

  const rowsByJob = new Map(jobs.map((job) => [job.id, []]));
  for (const session of sessions) {
    if (!session.end || !rowsByJob.has(session.jobId)) continue;
    const { startMs, endMs } = spanOf(session);
    const part = { startMs: Math.max(startMs, fromMs), endMs: Math.min(endMs, untilMs) };
    if (part.endMs <= part.startMs) continue;
    const clipped = startMs < fromMs || endMs > untilMs;
    rowsByJob.get(session.jobId).push({ ...part, workedMs: workedMs(part), clipped, note: session.note });
  }

  const sections = jobs
    .map((job) => ({ job, rows: rowsByJob.get(job.id).sort((a, b) => a.startMs - b.startMs) }))
    .filter(({ rows }) => rows.length > 0)
    .map((section) => ({ ...section, workedMs: total(section.rows) }));
  if (sections.length === 0) return { error: "No finished sessions on these days. Choose other days." };
  const sessionCount = sections.reduce((count, { rows }) => count + rows.length, 0);
  return { from, to, sections, sessionCount, workedMs: total(sections) };
}

/** The name comes last, since a long file name is cut short. */
export function timesheetTitle({ from, to, sections }) {
  const days = [from, to].map((day) => format(day, "yyyy-MM-dd")).join(" to ");
  return `Timesheet ${days} ${sections.length === 1 ? sections[0].job.name : ""}`;
}
