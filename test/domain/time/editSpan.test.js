import { lastHour, withDay, withEndTime, withStartTime } from "../../../src/domain/time/editSpan.js";
import { formatSpan, spanOf, workedMs } from "../../../src/domain/time/spans.js";

// The tests run in Europe/Berlin, where the clocks go forward on 28 March 2027 and back on 31 October.
const span = (start, end) => spanOf({ start, end });
const time = (text) => new Date(`2027-06-01T${text}`);
const minutes = (edited) => workedMs(edited) / 60_000;
const MORNING = span("2027-04-14T09:00+02:00", "2027-04-14T10:00+02:00");

test("a new session is the last whole-minute hour", () => {
  expect(lastHour(Date.parse("2027-04-14T10:00:42+02:00"))).toEqual(MORNING);
});

test("22:00 to 01:30 is 3 h 30 and marked next day, whichever is picked first", () => {
  const edited = withEndTime(withStartTime(MORNING, time("22:00")), time("01:30"));
  expect([minutes(edited), formatSpan(edited)]).toEqual([210, "22:00–01:30 next day"]);
  expect(withStartTime(withEndTime(MORNING, time("01:30")), time("22:00"))).toEqual(edited);
});

test("an end comes back from the next day once the start is before it", () => {
  expect(minutes(withStartTime(withEndTime(MORNING, time("07:00")), time("06:00")))).toBe(60);
});

test("it comes back from a 25-hour day too", () => {
  const eve = span("2027-10-30T09:00+02:00", "2027-10-30T10:00+02:00");
  expect(minutes(withStartTime(withEndTime(eve, time("08:30")), time("06:00")))).toBe(150);
});

test.each([
  ["2027-10-31T02:30+02:00", "06:00", 270, "02:30–06:00, clocks went back"],
  ["2027-10-31T02:30+01:00", "06:00", 210, "02:30–06:00"],
  ["2027-10-31T02:30+02:00", "02:15", 45, "02:30–02:15, clocks went back"],
  ["2027-10-31T02:10+01:00", "02:50", 40, "02:10–02:50"],
  ["2027-10-30T22:00+02:00", "06:00", 540, "22:00–06:00 next day, clocks went back"],
  ["2027-03-27T22:00+01:00", "06:00", 420, "22:00–06:00 next day, clocks went forward"],
  ["2027-12-31T22:00+01:00", "00:00", 120, "22:00–24:00"],
])("from %s, an end of %s gives %i minutes", (start, end, expected, words) => {
  const edited = withEndTime({ startMs: Date.parse(start), endMs: Date.parse(start) + 60_000 }, time(end));
  expect([minutes(edited), formatSpan(edited)]).toEqual([expected, words]);
});

test("a time that is not changed keeps its seconds and its side of the clock change", () => {
  const timed = span("2027-10-31T01:00:20+02:00", "2027-10-31T02:30:40+01:00");
  expect(withEndTime(withStartTime(timed, time("01:00")), time("02:30"))).toEqual(timed);
  expect(withDay(timed, new Date("2027-10-31T12:00"))).toEqual(timed);
  expect(withStartTime(timed, time("00:30")).endMs).toBe(timed.endMs);
});

test("another day keeps both times", () => {
  expect(withDay(MORNING, new Date("2027-01-05T00:00"))).toEqual(
    span("2027-01-05T09:00+01:00", "2027-01-05T10:00+01:00"),
  );
});

test("a timer forgotten over a weekend keeps its end until that is edited", () => {
  const forgotten = span("2027-04-16T08:00+02:00", "2027-04-19T07:00+02:00");
  expect(formatSpan(withStartTime(forgotten, time("07:30")))).toBe("07:30–07:00, 3 days later");
  expect(minutes(withEndTime(forgotten, time("16:00")))).toBe(480);
});

test("a running session stays open", () => {
  const edited = withDay(
    withStartTime(span("2027-04-16T08:00+02:00", null), time("07:30")),
    new Date("2027-04-15T00:00"),
  );
  expect(edited).toEqual({ startMs: Date.parse("2027-04-15T07:30+02:00"), endMs: Infinity });
});
