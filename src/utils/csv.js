import { formatISO9075 } from "date-fns/formatISO9075";
import Papa from "papaparse";
import { readsAsValue } from "./readsAsValue.js";

// Cells for a local time, in the one order that spreadsheets of every region read as a date.
export const secondCell = (atMs) => ({ time: formatISO9075(atMs) });
export const minuteCell = (atMs) => ({ time: formatISO9075(atMs).slice(0, -":00".length) });

/**
 * Rows as CSV lines for a spreadsheet of the user's region: semicolons where the decimal separator is a comma.
 * Numbers take that separator. Strings stay text: one that would not gets an apostrophe, since quotes do not stop it.
 */
export function formatCsv(rows, decimalSeparator) {
  const decimalComma = decimalSeparator === ",";
  const delimiter = decimalComma ? ";" : ",";
  // Checking and quoting is most of the work, and the same few texts fill row after row.
  const texts = new Map();

  function formatText(text) {
    const marked = readsAsValue(text);
    const cell = Papa.unparse([[marked ? `'${text}` : text]], { delimiter, quotes: marked });
    texts.set(text, cell);
    return cell;
  }

  function formatCell(cell) {
    if (typeof cell === "number") return decimalComma ? String(cell).replace(".", ",") : cell;
    return typeof cell === "string" ? (texts.get(cell) ?? formatText(cell)) : cell?.time;
  }

  return rows.map((row) => `${row.map(formatCell).join(delimiter)}\r\n`).join("");
}

const BATCH_ROWS = 500;

/** Yields the rows of a long list a few hundred at a time, so that they are never all in memory. */
export function* inBatches(items, toRow) {
  for (let from = 0; from < items.length; from += BATCH_ROWS) yield items.slice(from, from + BATCH_ROWS).map(toRow);
}
