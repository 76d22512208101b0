import { format } from "date-fns/format";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;

const twoDigits = (value) => String(value).padStart(2, "0");

// Each takes a Date, epoch milliseconds or an ISO string, and answers in the phone's time zone.
export function formatTime(at) {
  // Without a pattern to parse, since a timesheet asks for thousands.
  const date = new Date(at);
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}
export const formatDayMonth = (at) => format(at, "d MMM");
export const formatDay = (at) => format(at, "EEE d MMM");
export const formatDate = (at) => format(at, "d MMM yyyy");
export const formatLongDay = (at) => format(at, "EEEE d MMMM");
export const formatDateTime = (at) => format(at, "d MMM yyyy, HH:mm");

/** Epoch milliseconds, rounded down to the minute or to another step. */
export const floorTime = (atMs, stepMs = MINUTE_MS) => Math.floor(atMs / stepMs) * stepMs;

export const nearestMinute = (at) => Math.round(at / MINUTE_MS) * MINUTE_MS;

/** "7 h 30 min", to the nearest minute. */
export function formatDuration(durationMs) {
  const minutes = Math.round(durationMs / MINUTE_MS);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${twoDigits(minutes % 60)} min`;
}

/** "2:14:09", as a running stopwatch shows it. */
export function formatStopwatch(durationMs) {
  const seconds = Math.max(0, Math.floor(durationMs / 1000));
  return `${Math.floor(seconds / 3600)}:${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
}
