import { formatCsv, inBatches, minuteCell, secondCell } from "../../src/utils/csv.js";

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

  test.each([
    ...["007", "1e5", "2E-3", "1.e5", "1,5", "1 000", "50%", "£5", "5 €", "(5)", "0171 5550123", "１２", "＝1+1"],
    ...["1/2", "1 1/2", "3-4", "3.4.", "12:30", "3 pm", "2027-01-04 08:00", "2027-01-04T08:00"],
    ...["3 May", "MAR1", "Sept 2", "Mon 4 January 2027", "true", "#N/A"],
  ])("%j is not left to be read as a number, a date or a constant", (text) => {
    expect(formatCsv([[text]], separator)).toBe(`"'${text}"\r\n`);
  });

  test.each(["Flat 2", "12 Mill Lane", "12 May Street", "12a", "E5", "May", "#12", "2x4", "5 m", "Truefitt"])(
    "%j is text anyway, and is written as typed",
    (text) => expect(formatCsv([[text]], separator)).toBe(`${text}\r\n`),
  );

  test("the app's own times are left to be read as dates", () => {
    const atMs = Date.parse("2027-01-04T08:05:09+01:00");
    const rows = [[minuteCell(atMs)], [secondCell(atMs)]];
    expect(formatCsv(rows, separator)).toBe("2027-01-04 08:05\r\n2027-01-04 08:05:09\r\n");
  });

  test("a missing value is an empty cell, zero is not, and no rows are no text", () => {
    expect(formatCsv([[null, 0, undefined, ""]], separator).split(/[,;]/)).toEqual(["", "0", "", "\r\n"]);
    expect(formatCsv([], separator)).toBe("");
  });
});

test("a long list comes in several batches that hold each row once, in order", () => {
  const items = Array.from({ length: 1201 }, (_, index) => index);
  const batches = [...inBatches(items, (item) => [item])];
  expect(batches.length).toBeGreaterThan(1);
  expect(batches.flat(2)).toEqual(items);
});
