import { inListOrder, jobAtHand, parseNote, RADIUS_LIMITS, siteOf, totalsMs } from "../../../src/domain/time/jobs.js";
import { parseLength } from "../../../src/utils/parseLength.js";

const at = (time) => `2027-04-14T${time}:00.000Z`;
const job = (id, time, archived = false) => ({ id, createdAt: at(time), archived });
const session = (jobId, start, end) => ({ jobId, start: at(start), end: end && at(end) });
const JOBS = [job("old", "06:00"), job("new", "07:00"), job("done", "07:30", true)];

test("jobs are listed newest first, with archived ones last", () => {
  expect(inListOrder(JOBS).map(({ id }) => id)).toEqual(["new", "old", "done"]);
});

test("the job at hand is the running one, else the last worked on or added, and never an archived one", () => {
  expect(jobAtHand(JOBS, []).id).toBe("new");
  expect(jobAtHand(JOBS, [session("old", "08:00", "09:00"), session("done", "09:00", "10:00")]).id).toBe("old");
  expect(jobAtHand(JOBS, [session("old", "06:30", null)]).id).toBe("old");
  expect(jobAtHand(JOBS.slice(2), [])).toBeUndefined();
});

test("a total counts a running session up to now", () => {
  const sessions = [session("old", "06:00", "07:00"), session("new", "07:00", "07:15"), session("old", "08:00", null)];
  expect(Object.fromEntries(totalsMs(sessions, Date.parse(at("08:30"))))).toEqual({ old: 5_400_000, new: 900_000 });
});

test("a site on the equator is a site", () => {
  expect(siteOf({ siteLat: 0, siteLon: 0 })).toEqual({ lat: 0, lon: 0 });
});

test("a note is trimmed, and refused past 2000 characters", () => {
  expect(parseNote(" Gate code\n4711 ")).toEqual({ note: "Gate code\n4711" });
  expect(parseNote("x".repeat(2001)).error).toMatch("2000 characters");
});

test.each([
  ["metric", "100 m"],
  ["imperial", "328 ft"],
])("the least radius that a %s error names is accepted", (units, least) => {
  expect(parseLength("50", { units, ...RADIUS_LIMITS }).error).toMatch(least);
  expect(parseLength(least, { units, ...RADIUS_LIMITS }).lengthM).toBeCloseTo(100, 1);
});
