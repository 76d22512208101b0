// A running session gains `presence`, `{ fenceId, leftAt }`, once its user has been seen on site. `leftAt` is null
// for as long as they are there.
import { siteOf } from "./jobs.js";
import { toIso } from "./spans.js";

/** The circle to watch during a session, or null. Its id tells its events from those of an earlier session or site. */
export function fenceFor(job, session) {
  const site = job?.reminderOn ? siteOf(job) : null;
  if (!site) return null;
  // Rounded, since Android takes ids of up to 100 characters.
  const id = [session.id, site.lat.toFixed(6), site.lon.toFixed(6), Math.round(job.siteRadiusM)].join(" ");
  return { id, ...site, radiusM: job.siteRadiusM };
}

/**
 * The presence after a geofence event, or null if the event is no news. Phones repeat where they are at every
 * registration and launch, so "outside" is a departure only when it follows "inside".
 */
export function nextPresence(presence, { fenceId, inside }, atMs) {
  const wasInside = presence?.fenceId === fenceId && presence.leftAt === null;
  return inside === wasInside ? null : { fenceId, leftAt: inside ? null : toIso(atMs) };
}

/** A session whose start was moved past the departure can no longer end there. */
export function withoutEarlierDeparture(session) {
  const { presence, ...rest } = session;
  return presence?.leftAt && presence.leftAt <= session.start ? rest : session;
}
