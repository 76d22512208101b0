import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";
import { RADIANS } from "../angles.js";
import { lightSpans } from "./light.js";
import { traceSky } from "./traceSky.js";

/** The stretches that are above the horizon, each from its rising to its setting, or to the end of the day. */
function visibleArcs(points, events) {
  const ends = [...(points[0].clearanceDeg > 0 ? [points[0]] : []), ...events, points.at(-1)];
  return Array.from({ length: Math.floor(ends.length / 2) }, (_, arc) => {
    const [first, last] = ends.slice(2 * arc);
    return [first, ...points.filter((point) => point.atMs > first.atMs && point.atMs < last.atMs), last];
  });
}

/** A body's path and events over the phone's calendar day around `atMs`, however many hours that day has. */
export function planDay(body, atMs, observer) {
  const [fromMs, toMs] = [startOfDay(atMs).getTime(), endOfDay(atMs).getTime() + 1];
  const trace = traceSky(body, fromMs, toMs, observer);
  const events = trace.horizonCrossings();
  const arcs = visibleArcs(trace.points, events);
  return {
    body,
    observer,
    fromMs,
    toMs,
    arcs,
    crossings: trace.crossings,
    rises: events.filter((event) => event.upward),
    sets: events.filter((event) => !event.upward),
    highest: trace.points.find((point) => point.highest && point.clearanceDeg > 0) ?? null,
    upMs: arcs.reduce((sum, arc) => sum + arc.at(-1).atMs - arc[0].atMs, 0),
    light: lightSpans(body === "sun" ? trace : traceSky("sun", fromMs, toMs, observer), observer),
  };
}

/** The sun's days at the two solstices of the year around `atMs`. Its path on any day lies between them. */
export const planSolstices = (atMs, observer) =>
  [5, 11].map((month) => planDay("sun", new Date(new Date(atMs).getFullYear(), month, 21, 12), observer));

/** The shadow on level ground of something one unit high, or null with the sun too low to cast one. */
export const shadowPerHeight = (altitudeDeg) => (altitudeDeg > 0.5 ? 1 / Math.tan(altitudeDeg * RADIANS) : null);
