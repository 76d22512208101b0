import * as fc from "fast-check";
import { fileName } from "../../src/utils/fileName.js";

test.each([
  ["Timesheet 2027-01-01", "Timesheet 2027-01-01.csv"],
  ["Küche; OG", "Küche OG.csv"],
  ["台所 रसोई", "台所 रसोई.csv"],
  ["../Flat 2/3", "Flat 2 3.csv"],
  [`a\\b:c*d?"e"<f>|50% #1\n`, "a b c d e f 50 1.csv"],
  ["- .hidden", "hidden.csv"],
  ["🔨", "Thumbrule.csv"],
  ["", "Thumbrule.csv"],
])("%j becomes %s", (title, expected) => {
  expect(fileName(title, "csv")).toBe(expected);
});

test("a long title is cut between characters, within the 255 bytes of a file name", () => {
  const name = fileName(`a${"𠮷".repeat(300)}`, "pdf");
  expect(name).toMatch(/^a𠮷+\.pdf$/u);
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});

test("any title gives one visible file with the right extension and nothing that a path or a URI would read", () => {
  const isSafe = (title) => void expect(fileName(title, "csv")).toMatch(/^(?![ -])[^./\\:*?"<>|%#\p{C}]+\.csv$/u);
  fc.assert(fc.property(fc.string({ unit: "binary", maxLength: 300 }), isSafe), { seed: 1 });
  fc.assert(fc.property(fc.string({ maxLength: 300 }), isSafe), { seed: 1 });
});
