// A form shows a span as a day and two times. An instant that the user has not changed is never rebuilt from those:
// it would lose its seconds, and a whole hour on the night when the clocks go back.
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { floorTime, formatDateTime, formatTime, HOUR_MS } from "../../utils/dates.js";

const onDay = (day, time) => new Date(day).setHours(time.getHours(), time.getMinutes(), 0, 0);
const sameTime = (a, b) => formatTime(a) === formatTime(b);

/** When the clock next shows `time`, counting the hour that it shows twice. */
function nextShowing(time, fromMs) {
  const firstMs = onDay(fromMs, time);
  const today = sameTime(firstMs + HOUR_MS, time) ? [firstMs, firstMs + HOUR_MS] : [firstMs];
  return today.find((atMs) => atMs >= floorTime(fromMs)) ?? onDay(addDays(fromMs, 1), time);
}

export const lastHour = (nowMs) => ({ startMs: floorTime(nowMs) - HOUR_MS, endMs: floorTime(nowMs) });

export function withDay(span, day) {
  const days = differenceInCalendarDays(day, span.startMs);
  const move = (atMs) => (atMs === Infinity ? atMs : addDays(atMs, days).getTime());
  return days === 0 ? span : { startMs: move(span.startMs), endMs: move(span.endMs) };
}

/** The end stays within a day of the start, unless it was further off already. */
export function withStartTime(span, time) {
  if (sameTime(span.startMs, time)) return span;
  const startMs = onDay(span.startMs, time);
  if (span.endMs >= addDays(span.startMs, 1).getTime()) return { ...span, startMs };
  const endMs = nextShowing(new Date(span.endMs), startMs);
  return { startMs, endMs: formatDateTime(endMs) === formatDateTime(span.endMs) ? span.endMs : endMs };
}

/** An end time before the start time is on the next day. */
export const withEndTime = (span, time) =>
  sameTime(span.endMs, time) ? span : { ...span, endMs: nextShowing(time, span.startMs) };
