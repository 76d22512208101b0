import { floorTime } from "../../utils/dates.js";
import { formatSession, spanOf, toIso } from "./spans.js";

/** A picked "12:00" follows on from a timer that stopped at 12:00:40, since both read the same. */
function followOn({ startMs, endMs }, others) {
  const ends = others.map((other) => spanOf(other).endMs);
  return Math.max(startMs, ...ends.filter((atMs) => floorTime(atMs) === startMs && atMs < endMs));
}

/**
 * Checks a session with new times against the others. Returns `{ error }`, or `{ session, clashes }`: the record to
 * store, and the sessions of other jobs that it overlaps.
 */
export function reviewSession(session, sessions, nowMs) {
  const span = spanOf(session);
  if (span.endMs <= span.startMs) return { error: "The end must be later than the start." };
  // Hours entered in advance would collide with the timer when it reaches them.
  if (span.startMs > nowMs) return { error: "The start is in the future. Check the day and the time." };
  if (session.end && span.endMs > nowMs) return { error: "The end is in the future. Check the day and the time." };

  const others = sessions.filter((other) => other.id !== session.id);
  const start = toIso(followOn(span, others));
  // Stored instants are all UTC in one format, so they compare as text.
  const clashes = others.filter(
    (other) => (!other.end || start < other.end) && (!session.end || other.start < session.end),
  );
  const own = clashes.find((other) => other.jobId === session.jobId);
  if (own) return { error: `This overlaps another session of this job: ${formatSession(own)}.` };
  return { session: { ...session, start }, clashes };
}
