import { inBatches, minuteCell } from "../../utils/csv.js";
import { HOUR_MS, MINUTE_MS } from "../../utils/dates.js";

const HEADINGS = ["Start", "End", "Job", "Hours", "Minutes", "Note", "Client note", "Site latitude", "Site longitude"];

const times = ({ startMs, endMs }) => [minuteCell(startMs), minuteCell(endMs)];
// With two decimals, three sessions of 20 minutes would add up to 0.99 hours.
const amounts = ({ workedMs }) => [Number((workedMs / HOUR_MS).toFixed(4)), workedMs / MINUTE_MS];
const degrees = (angleDeg) => (angleDeg === null ? "" : Number(angleDeg.toFixed(6)));
const padded = (cells) => HEADINGS.map((_, column) => cells[column] ?? "");

/** A timesheet as batches of spreadsheet rows. An empty row keeps the totals out of a sort or a filter. */
export function* timesheetRows(timesheet) {
  const { sections } = timesheet;
  yield [HEADINGS];
  for (const { job, rows } of sections) {
    const about = [job.note, degrees(job.siteLat), degrees(job.siteLon)];
    yield* inBatches(rows, (row) => [...times(row), job.name, ...amounts(row), row.note, ...about]);
  }
  const totals = sections.map((section) => ["Total", "", section.job.name, ...amounts(section)]);
  if (sections.length > 1) totals.push(["Total of all jobs", "", "", ...amounts(timesheet)]);
  yield [[], ...totals].map(padded);
}
