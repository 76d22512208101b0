import Papa from "papaparse";

// Papa's own escaping misses a cell of several lines, and turns a negative number with a decimal comma into text.
const FORMULA_START = /^[=+\-@\t\r]/;

/**
 * Rows as CSV lines for a spreadsheet of the user's region: semicolons where the decimal separator is a comma.
 * Numbers take that separator. Strings stay text, even if they look like a formula.
 */
export function formatCsv(rows, decimalSeparator) {
  function formatCell(cell) {
    if (typeof cell === "number") return decimalSeparator === "," ? String(cell).replace(".", ",") : cell;
    return typeof cell === "string" ? cell.replace(FORMULA_START, "'$&") : cell;
  }

  const cells = rows.map((row) => row.map(formatCell));
  const options = { delimiter: decimalSeparator === "," ? ";" : ",", quotes: (cell) => cell[0] === "'" };
  return rows.length ? `${Papa.unparse(cells, options)}\r\n` : "";
}
