// A span is `{ startMs, endMs }`. That of a running session ends at Infinity.
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { floorTime, formatDay, formatTime } from "../../utils/dates.js";

export const toIso = (atMs) => new Date(atMs).toISOString();

export const spanOf = ({ start, end }) => ({ startMs: Date.parse(start), endMs: end ? Date.parse(end) : Infinity });

/** The time between the two minutes that are shown, so that a client who checks a row or a total finds it right. */
export const workedMs = ({ startMs, endMs }) => Math.max(0, floorTime(endMs) - floorTime(startMs));

export const formatWorkDay = (at) => format(at, "EEE d MMM yyyy");

/** "07:45", with its day unless that is today. */
export const formatMoment = (at, nowMs) =>
  isSameDay(at, nowMs) ? formatTime(at) : `${formatTime(at)} on ${formatDay(at)}`;

function formatEnd({ startMs, endMs }) {
  const days = differenceInCalendarDays(endMs, startMs);
  const time = formatTime(endMs);
  if (days < 1) return time;
  if (days > 1) return `${time}, ${days} days later`;
  return time === "00:00" ? "24:00" : `${time} next day`;
}

/** "22:00–01:30 next day", with whatever else explains a length that the two times alone do not. */
export function formatSpan(span) {
  if (span.endMs === Infinity) return `from ${formatTime(span.startMs)}, still running`;
  const shift = new Date(span.endMs).getTimezoneOffset() - new Date(span.startMs).getTimezoneOffset();
  const remark = shift ? `, clocks went ${shift > 0 ? "back" : "forward"}` : "";
  return `${formatTime(span.startMs)}–${formatEnd(span)}${remark}`;
}

export const formatSession = (session) => `${formatWorkDay(session.start)}, ${formatSpan(spanOf(session))}`;
