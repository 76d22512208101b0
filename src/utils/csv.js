import Papa from "papaparse";

// Papa's own pattern misses a cell of several lines.
const FORMULA_START = /^[=+\-@\t\r]/;

/**
 * Rows as CSV lines for a spreadsheet of the user's region: semicolons where the decimal separator is a comma.
 * Numbers take that separator. Strings stay text, even if they look like a formula.
 */
export function formatCsv(rows, decimalSeparator) {
  const comma = decimalSeparator === ",";
  // Papa escapes only strings, so a negative number goes in as an object.
  const withComma = (cell) => (typeof cell === "number" ? { toString: () => String(cell).replace(".", ",") } : cell);
  const cells = comma ? rows.map((row) => row.map(withComma)) : rows;
  return rows.length
    ? `${Papa.unparse(cells, { delimiter: comma ? ";" : ",", escapeFormulae: FORMULA_START })}\r\n`
    : "";
}
