import { LIGHT_NAMES } from "../../../domain/sky/light.js";
import { nextMoonMs } from "../../../domain/sky/moonPhase.js";
import { formatDay, formatTime, MINUTE_MS, nearestMinute } from "../../../utils/dates.js";
import { formatFixed } from "../../../utils/numbers.js";
import { TARGETS } from "../targets.js";

const LIGHT_LOOKS = { golden: { icon: "sunny", color: "sun-ink" }, blue: { icon: "cloudy-night", color: "action" } };

/** The rows of the day sheet, in order: `{ atMs, icon, color, title, detail }`. */
export function dayMoments(day, shownMs, north) {
  const { name, color } = TARGETS[day.body];
  const moment = (icon, title, { atMs, azimuthDeg }, more = "") => ({
    atMs,
    icon,
    color,
    title,
    detail: north.bearing(azimuthDeg) + more,
  });

  const events = [
    ...day.rises.map((rise) => moment("arrow-up", `${name}rise`, rise)),
    ...day.sets.map((set) => moment("arrow-down", `${name}set`, set)),
    ...(day.highest
      ? [moment("caret-up", "Highest", day.highest, ` · ${formatFixed(day.highest.altitudeDeg)}° high`)]
      : []),
  ];
  const lights = day.light
    .filter(({ light }) => light in LIGHT_LOOKS)
    .map(({ light, fromMs, toMs }) => ({
      ...LIGHT_LOOKS[light],
      atMs: fromMs,
      title: LIGHT_NAMES[light],
      detail: `Until ${formatTime(nearestMinute(toMs))}`,
    }));
  const phases = (day.body === "moon" ? ["full", "new"] : []).map((which) => {
    const atMs = nearestMinute(nextMoonMs(which, shownMs + MINUTE_MS));
    return {
      atMs,
      color,
      icon: which === "full" ? "ellipse" : "ellipse-outline",
      title: `Next ${which} moon`,
      detail: formatDay(atMs),
    };
  });

  return [events, phases, lights].flatMap((group) => group.sort((a, b) => a.atMs - b.atMs));
}
