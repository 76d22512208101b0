import { findRunning } from "../domain/time/timer.js";
import useRecords from "./useRecords.js";
import { useAppState } from "./useServices.js";

/**
 * `{ jobs, sessions, running, status }`; with a `jobId`, the sessions of that job alone.
 * It lists no job until the sessions are read too, so that none seems to have lost its hours.
 */
export default function useJobs(jobId) {
  const state = useAppState();
  const jobs = useRecords(state.jobs);
  const all = useRecords(state.jobs.sessions);
  const status = jobs.status === "ready" ? all.status : jobs.status;
  const sessions = jobId ? all.records.filter((session) => session.jobId === jobId) : all.records;
  return { jobs: status === "ready" ? jobs.records : [], sessions, running: findRunning(sessions), status };
}
