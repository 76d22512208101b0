import { NEW_JOB } from "../domain/time/jobs.js";
import { withoutEarlierDeparture } from "../domain/time/presence.js";
import { reviewSession } from "../domain/time/reviewSession.js";
import { formatSession, toIso } from "../domain/time/spans.js";
import { findRunning, startTimer, stopTimer } from "../domain/time/timer.js";
import { timesheetTitle } from "../domain/time/timesheet.js";
import { paperFor, timesheetPage } from "../domain/time/timesheetPage.js";
import { timesheetRows } from "../domain/time/timesheetRows.js";
import { createQueue } from "../utils/createQueue.js";
import { formatCount } from "../utils/numbers.js";
import { Refusal } from "../utils/Refusal.js";
import { createCollection } from "./createCollection.js";

/** The jobs as a collection, with their work sessions as a second one in `sessions`. */
export function createJobs(context) {
  const { device, exporter } = context;
  const jobs = createCollection(context, "jobs", "Jobs");
  const sessions = createCollection(context, "sessions", "Work sessions");
  // Keeps a session from being written for a job that is half way through being deleted.
  const enqueue = createQueue();
  const find = (id) => jobs.getState().records.find((job) => job.id === id);

  const withJob = (id, action) =>
    enqueue(async () => {
      const read = await jobs.load();
      if (read.error) return read;
      return find(id) ? action(find(id)) : { error: "This job has been deleted." };
    });

  /** The sessions go first: a failure in between then leaves no session without its job. */
  const inTwoSteps = (changeSessions, changeJob) =>
    enqueue(async () => {
      const read = await jobs.load();
      const result = read.error ? read : await changeSessions();
      return result.error ? result : changeJob();
    });

  function describeClashes([first, ...more]) {
    const others = more.length ? `, and ${formatCount(more.length, "more session")}` : "";
    return `This overlaps “${find(first.jobId)?.name ?? "another job"}” (${formatSession(first)})${others}.`;
  }

  async function saveSession({ id, jobId, startMs, endMs, note }, { overlapConfirmed = false } = {}) {
    let canConfirm = false;
    const result = await sessions.save((all) => {
      const saved = id ? all.find((each) => each.id === id) : { id: device.ids.next(), jobId, source: "manual" };
      if (!saved) throw new Refusal("This session has been deleted.");
      // The reminder may have stopped a running session while its form was open.
      const edited = { ...saved, start: toIso(startMs), end: endMs === Infinity ? saved.end : toIso(endMs), note };
      if (edited.start === saved.start && edited.end === saved.end) return edited;

      const { session, clashes, error } = reviewSession(edited, all, device.clock.now());
      if (error) throw new Refusal(error);
      canConfirm = clashes.length > 0 && !overlapConfirmed;
      if (canConfirm) throw new Refusal(describeClashes(clashes));
      return withoutEarlierDeparture(session);
    });
    return canConfirm ? { ...result, canConfirm } : result;
  }

  function stopJob(jobId, all) {
    const running = findRunning(all);
    return running?.jobId === jobId ? stopTimer(all, running.id, device.clock.now()) : [];
  }

  return {
    ...jobs,
    sessions,
    find,
    add: (fields) => jobs.add({ ...NEW_JOB, ...fields }),
    /** Stops the job's timer too. Its hours stay in timesheets. */
    archive: (id) =>
      inTwoSteps(
        () => sessions.save((all) => stopJob(id, all)),
        () => jobs.update(id, { archived: true }),
      ),
    remove: (id) =>
      inTwoSteps(
        () => sessions.remove((session) => session.jobId === id),
        () => jobs.remove(id),
      ),

    startTimer: (jobId) =>
      withJob(jobId, ({ archived }) =>
        archived
          ? { error: "This job is archived. Restore it first." }
          : sessions.save((all) => startTimer(all, { id: device.ids.next(), jobId, nowMs: device.clock.now() })),
      ),
    stopTimer: (sessionId, atMs = device.clock.now()) =>
      enqueue(() => sessions.save((all) => stopTimer(all, sessionId, atMs))),
    /** Adds a session or, with an `id`, edits one. An error with `canConfirm` gives way to `overlapConfirmed`. */
    saveSession: (draft, options) => withJob(draft.jobId, () => saveSession(draft, options)),

    /** Shares what buildTimesheet returned, as "csv" or "pdf". */
    shareTimesheet(timesheet, format) {
      const [title, region] = [timesheetTitle(timesheet), device.region.read()];
      if (format === "csv") return exporter.shareCsv(title, timesheetRows(timesheet));
      return exporter.sharePdf(title, timesheetPage(timesheet, region), paperFor(region.regionCode));
    },

    reset() {
      sessions.reset();
      jobs.reset();
    },
  };
}
