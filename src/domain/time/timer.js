// Starting and stopping each take all the sessions and return those to write, together, or throw a Refusal.
import { isSameDay } from "date-fns/isSameDay";
import { formatDay, formatTime, MINUTE_MS } from "../../utils/dates.js";
import { Refusal } from "../../utils/Refusal.js";
import { formatSession, toIso } from "./spans.js";

export const findRunning = (sessions) => sessions.find((session) => session.end === null);

/** The time if it began today, and else the day: in large type a row has no room for both. */
export const describeRunning = ({ start }, nowMs) =>
  `Running since ${isSameDay(start, nowMs) ? formatTime(start) : formatDay(start)}`;

const lastInstant = (session) => session.end ?? session.start;

/** Now, but after all of `session`. A network time correction can set the clock back a little; more is a wrong clock. */
function instantAfter(session, nowMs) {
  const earliestMs = Date.parse(lastInstant(session)) + (session.end ? 0 : 1);
  if (earliestMs - nowMs > MINUTE_MS) {
    throw new Refusal(
      `The phone's clock is behind a session (${formatSession(session)}). Correct the clock, or edit that session.`,
    );
  }
  return toIso(Math.max(nowMs, earliestMs));
}

const ended = ({ presence, ...session }, end) => ({ ...session, end });

/** The running session ends at the very instant when the new one starts. */
export function startTimer(sessions, { id, jobId, nowMs }) {
  const running = findRunning(sessions);
  if (running?.jobId === jobId) return [];
  const latest = sessions.reduce((a, b) => (lastInstant(b) >= lastInstant(a) ? b : a), sessions[0]);
  const start = latest ? instantAfter(latest, nowMs) : toIso(nowMs);
  const started = { id, jobId, start, end: null, source: "timer", note: "" };
  return running ? [ended(running, start), started] : [started];
}

/** Ends that very session, and nothing if it has ended already. */
export function stopTimer(sessions, sessionId, atMs) {
  const running = findRunning(sessions);
  return running && running.id === sessionId ? [ended(running, instantAfter(running, atMs))] : [];
}
