import { formatDayMonth, formatTime, HOUR_MS, nearestMinute } from "../../utils/dates.js";
import { nextEvent } from "./riseAndSet.js";

const NOUNS = { rises: "rise", sets: "set" };

function describeCount(day, kind) {
  const event = `${day.body}${NOUNS[kind]}`;
  if (day[kind].length > 0) return day[kind].length > 1 ? `Two ${event}s on this day.` : null;
  const next = nextEvent(kind, day);
  const when = next && `${formatDayMonth(nearestMinute(next))} ${formatTime(nearestMinute(next))}`;
  return `No ${event} on this day${next ? `; next ${NOUNS[kind]} ${when}` : ""}.`;
}

/** Sentences on whatever is unusual about a planned day. */
export function describeDay(day) {
  const hours = (day.toMs - day.fromMs) / HOUR_MS;
  const clockChange = hours === 24 ? null : `The clocks change: this day has ${hours} hours.`;
  const polar = day.body === "sun" ? `Polar ${day.upMs ? "day" : "night"}: the` : "The";
  const events =
    day.rises.length + day.sets.length === 0
      ? [`${polar} ${day.body} is ${day.upMs ? "up" : "down"} all day.`]
      : [describeCount(day, "rises"), describeCount(day, "sets")];
  return [...events, clockChange].filter(Boolean);
}
