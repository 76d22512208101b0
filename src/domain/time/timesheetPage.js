import { formatDate, formatDuration, HOUR_MS } from "../../utils/dates.js";
import { escapeHtml } from "../../utils/escapeHtml.js";
import { palette } from "../../utils/theme.js";
import { formatCoordinate } from "../geo/formatCoordinate.js";
import { siteOf } from "./jobs.js";
import { formatSpan, formatWorkDay } from "./spans.js";

const LETTER_REGIONS = ["BZ", "CA", "CL", "CO", "CR", "GT", "MX", "NI", "PA", "PH", "PR", "SV", "US", "VE"];
const LETTER = { widthPt: 612, heightPt: 792, marginPt: 48 };
const A4 = { widthPt: 595, heightPt: 842, marginPt: 48 };

export const paperFor = (regionCode) => (LETTER_REGIONS.includes(regionCode) ? LETTER : A4);

const { ink, secondary, line, action } = palette.light;
// System fonts only: the phone prints without waiting for any other.
const STYLE = `
  body { margin: 0; color: ${ink}; font: 10pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; font-variant-numeric: tabular-nums; overflow-wrap: anywhere }
  header { display: flex; justify-content: space-between; padding-bottom: 10pt; border-bottom: 2pt solid ${action} }
  h1, .sum { margin: 0; font-size: 20pt; font-weight: bold }
  h2 { margin: 20pt 0 2pt; font-size: 13pt }
  p { margin: 0; color: ${secondary} }
  p, td { white-space: pre-line }
  .about { break-inside: avoid; break-after: avoid }
  table { width: 100%; margin-top: 6pt; border-collapse: collapse; table-layout: fixed }
  tr { break-inside: avoid }
  th, td { padding: 4pt 8pt 4pt 0; border-bottom: 0.5pt solid ${line}; text-align: left; vertical-align: top }
  th { color: ${secondary}; font-size: 9pt }
  .end { padding-right: 0; text-align: right }
  .total { break-before: avoid }
  .total td { border-top: 1.5pt solid ${ink}; border-bottom: 0; font-weight: bold }`;

const rowHtml = (row) =>
  `<tr><td>${formatWorkDay(row.startMs)}</td>` +
  `<td>${formatSpan(row)}${row.clipped ? "<p>part of a longer session</p>" : ""}</td>` +
  `<td dir="auto">${escapeHtml(row.note)}</td><td class="end">${formatDuration(row.workedMs)}</td></tr>`;

const sectionHtml = ({ job, rows, workedMs }, inHours) => `
  <div class="about">
    <h2 dir="auto">${escapeHtml(job.name)}</h2>
    ${job.note ? `<p dir="auto">${escapeHtml(job.note)}</p>` : ""}
    ${siteOf(job) ? `<p>Site: ${formatCoordinate(siteOf(job), "dd")}</p>` : ""}
  </div>
  <table>
    <thead><tr><th width="21%">Day</th><th width="27%">Time</th><th>Note</th><th width="17%" class="end">Worked</th></tr></thead>
    <tbody>
      ${rows.map(rowHtml).join("\n")}
      <tr class="total"><td colspan="2">Total for <bdi>${escapeHtml(job.name)}</bdi></td><td class="end">${inHours(workedMs)}</td><td class="end">${formatDuration(workedMs)}</td></tr>
    </tbody>
  </table>`;

/** A timesheet as a page to print, for a `{ regionCode, decimalSeparator }`. It can run nothing and load nothing. */
export function timesheetPage({ from, to, sections, workedMs }, { regionCode, decimalSeparator }) {
  const { widthPt, heightPt, marginPt } = paperFor(regionCode);
  const inHours = (durationMs) => `${(durationMs / HOUR_MS).toFixed(2).replace(".", decimalSeparator)} hours`;
  return `<!DOCTYPE html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <title>Timesheet</title>
  <style>@page { size: ${widthPt}pt ${heightPt}pt; margin: ${marginPt}pt }${STYLE}</style>
</head>
<body>
  <header>
    <div><h1>Timesheet</h1><p>${formatDate(from)} to ${formatDate(to)}</p></div>
    <div class="end"><div class="sum">${formatDuration(workedMs)}</div><p>${inHours(workedMs)} in total</p></div>
  </header>
  ${sections.map((section) => sectionHtml(section, inHours)).join("")}
</body>
</html>`;
}
