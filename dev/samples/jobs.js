import { subDays } from "date-fns/subDays";
import { NEW_JOB } from "../../src/domain/time/jobs.js";
import { toIso } from "../../src/domain/time/spans.js";
import { MINUTE_MS } from "../../src/utils/dates.js";

const WORK = ["Kitchen", "Bathroom", "Loft", "Rewiring", "Fence"];
const STREETS = ["Mill Lane", "Station Road", "The Green", "Quarry Hill"];
const NOTES = ["", "First fix", "", "Collected materials", "", "", "Snagging"];
const SESSIONS_A_JOB = 25;

const pick = (list, index) => list[index % list.length];

/** 20 jobs and 500 sessions at scale 1: a morning and an afternoon for each day up to yesterday. */
export async function addJobsSamples({ clock, ids, store }, scale = 1) {
  const count = 20 * scale * SESSIONS_A_JOB;
  const dayOf = (index) => subDays(clock.now(), Math.ceil((count - index) / 2));

  const jobs = Array.from({ length: 20 * scale }, (_, index) => ({
    ...NEW_JOB,
    id: ids.next(),
    name: `${pick(WORK, index)}, ${index + 1} ${pick(STREETS, index)}`,
    note: `Order ${4100 + index}`,
    ...(index % 3 ? { siteLat: 48.14 + (index % 17) / 500, siteLon: 11.58 - (index % 13) / 400 } : {}),
    archived: index < 4 * scale,
    createdAt: toIso(dayOf(index * SESSIONS_A_JOB).setHours(7, 0, 0, 0)),
  }));

  const sessions = Array.from({ length: count }, (_, index) => {
    const startMs = dayOf(index).setHours(index % 2 ? 13 : 8, (index * 7) % 30, 0, 0);
    return {
      id: ids.next(),
      jobId: jobs[Math.floor(index / SESSIONS_A_JOB)].id,
      start: toIso(startMs),
      end: toIso(startMs + (180 + ((index * 11) % 60)) * MINUTE_MS),
      source: index % 9 ? "timer" : "manual",
      note: pick(NOTES, index),
    };
  });

  await store.put("jobs", jobs);
  await store.put("sessions", sessions);
}
