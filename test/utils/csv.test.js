import { formatCsv } from "../../src/utils/csv.js";

test("a region with a decimal point gets commas, and one with a decimal comma gets semicolons", () => {
  const rows = [
    ["Küche; OG", 7.5],
    ["Hall, 1.2", -0.25],
  ];
  expect(formatCsv(rows, ".")).toBe(`Küche; OG,7.5\r\n"Hall, 1.2",-0.25\r\n`);
  expect(formatCsv(rows, ",")).toBe(`"Küche; OG";7,5\r\nHall, 1.2;-0,25\r\n`);
});

test("quotes and line breaks are written as RFC 4180 has them", () => {
  expect(formatCsv([[`2" pipe`, "a\nb"]], ".")).toBe(`"2"" pipe","a\nb"\r\n`);
});

describe.each([".", ","])("with %s as the decimal separator", (separator) => {
  test.each(["=1+1", "+44 20", "-5", "@home", "\tx", "\rx", "=1+1\nsecond line"])("%j stays text", (text) => {
    expect(formatCsv([[text]], separator)).toBe(`"'${text}"\r\n`);
  });

  test("a missing value is an empty cell, zero is not, and no rows are no text", () => {
    expect(formatCsv([[null, 0, undefined, ""]], separator).split(/[,;]/)).toEqual(["", "0", "", "\r\n"]);
    expect(formatCsv([], separator)).toBe("");
  });
});
