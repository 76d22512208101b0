import { DAY_MS } from "../../utils/dates.js";
import { traceSky } from "./traceSky.js";

/** Every rising and setting from `from` until `to`, as Dates. */
export function riseAndSet(body, from, to, observer) {
  const events = traceSky(body, Number(from), Number(to), observer).horizonCrossings();
  const dates = (upward) => events.filter((event) => event.upward === upward).map((event) => new Date(event.atMs));
  return { rises: dates(true), sets: dates(false) };
}

/** The first of the "rises" or "sets" in the two days after `day`, if there is one. */
export const nextEvent = (kind, { body, toMs, observer }) =>
  riseAndSet(body, toMs, toMs + 2 * DAY_MS, observer)[kind][0];
