import * as fc from "fast-check";
import { NEW_JOB } from "../../../src/domain/time/jobs.js";
import { buildTimesheet, monthBefore } from "../../../src/domain/time/timesheet.js";
import { timesheetPage } from "../../../src/domain/time/timesheetPage.js";
import { timesheetRows } from "../../../src/domain/time/timesheetRows.js";
import { formatCsv } from "../../../src/utils/csv.js";

const KITCHEN = { ...NEW_JOB, id: "k", name: "Kitchen", note: "Order 12", siteLat: -33.5, siteLon: -70.25 };
const LOFT = { ...NEW_JOB, id: "l", name: "Loft" };
const BRITAIN = { regionCode: "GB", decimalSeparator: "." };
const iso = (at) => at && new Date(at).toISOString();
const session = (start, end, fields) => ({ jobId: "k", start: iso(start), end: iso(end), note: "", ...fields });
const days = (from, to) => ({ from: new Date(`${from}T15:00`), to: new Date(`${to}T09:00`) });
const JANUARY = days("2027-01-01", "2027-01-31");
const minutes = (sessions, range) => (buildTimesheet([KITCHEN], sessions, range).workedMs ?? 0) / 60_000;

test("a shift over the month's end gives January 2 h and February 6 h", () => {
  const shift = [session("2027-01-31T22:00", "2027-02-01T06:00")];
  const lastOfMarch = new Date("2027-03-31T12:00");
  expect([2, 1, 0].map((monthsAgo) => minutes(shift, monthBefore(lastOfMarch, monthsAgo)))).toEqual([120, 360, 0]);
});

test("a day on which the clocks change has 23 or 25 hours", () => {
  const year = [session("2027-01-01T00:00", "2027-12-31T00:00")];
  expect(["2027-03-28", "2027-10-31"].map((day) => minutes(year, days(day, day)) / 60)).toEqual([23, 25]);
});

test("however a stretch of work is cut into sessions and timesheets, no minute is lost or billed twice", () => {
  const startMs = Date.parse("2027-10-29T08:00Z");
  const lengthMs = 96 * 3_600_000;
  const ranges = [days("2027-10-01", "2027-10-30"), days("2027-10-31", "2027-10-31"), days("2027-11-01", "2027-11-30")];
  const cutsMs = fc.uniqueArray(fc.integer({ min: 1, max: lengthMs - 1 }));
  const addsUp = (cuts) => {
    const edges = [0, ...cuts.sort((a, b) => a - b), lengthMs];
    const sessions = edges.slice(1).map((edge, index) => session(startMs + edges[index], startMs + edge));
    expect(ranges.reduce((sum, range) => sum + minutes(sessions, range), 0)).toBe(96 * 60);
  };
  fc.assert(fc.property(cutsMs, addsUp), { seed: 1 });
});

test("a range that is backwards, or has only a running session, says so", () => {
  expect(buildTimesheet([KITCHEN], [], days("2027-01-02", "2027-01-01")).error).toMatch("last day is before the first");
  expect(buildTimesheet([KITCHEN], [session("2027-01-05T08:00", null)], JANUARY).error).toMatch("No finished sessions");
});

test("the spreadsheet has each session in order with its job, client note and site, and then the totals", () => {
  const sessions = [
    session("2027-01-06T08:00:50", "2027-01-06T08:20:10"),
    session("2027-01-05T13:00", "2027-01-05T14:15", { jobId: "l" }),
    session("2027-01-04T08:00", "2027-01-04T15:30", { note: "Tiling" }),
  ];
  const rows = [...timesheetRows(buildTimesheet([KITCHEN, LOFT], sessions, JANUARY))].flat();
  expect(formatCsv(rows, ".").replaceAll(",", "|").trim().split("\r\n")).toEqual([
    "Start|End|Job|Hours|Minutes|Note|Client note|Site latitude|Site longitude",
    "2027-01-04 08:00|2027-01-04 15:30|Kitchen|7.5|450|Tiling|Order 12|-33.5|-70.25",
    "2027-01-06 08:00|2027-01-06 08:20|Kitchen|0.3333|20||Order 12|-33.5|-70.25",
    "2027-01-05 13:00|2027-01-05 14:15|Loft|1.25|75||||",
    "||||||||",
    "Total||Kitchen|7.8333|470||||",
    "Total||Loft|1.25|75||||",
    "Total of all jobs|||9.0833|545||||",
  ]);
});

test("the page has the job, client note, site and totals, and marks a clipped session", () => {
  const html = timesheetPage(
    buildTimesheet([KITCHEN], [session("2027-01-31T21:45", "2027-02-01T06:00")], JANUARY),
    BRITAIN,
  );
  const expected = [
    "1 Jan 2027 to 31 Jan 2027",
    "Kitchen",
    "Order 12",
    "-33.5, -70.25",
    "21:45–24:00",
    "part of a longer session",
    "2 h 15 min",
    "2.25 hours",
  ];
  expect(expected.filter((words) => !html.includes(words))).toEqual([]);
});

test("a user's words stay text on the page", () => {
  const words = "<b>Tiles & grout</b>";
  const sessions = [session("2027-01-04T08:00", "2027-01-04T09:00", { note: words })];
  const html = timesheetPage(buildTimesheet([{ ...KITCHEN, name: words, note: words }], sessions, JANUARY), BRITAIN);
  expect(html).not.toContain("<b>");
  expect(html.match(/&#60;b&#62;Tiles &#38; grout&#60;\/b&#62;/g)).toHaveLength(4);
});
