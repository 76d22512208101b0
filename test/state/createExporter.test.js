import { createExporter } from "../../src/state/createExporter.js";
import { Refusal } from "../../src/utils/Refusal.js";
import { createFakeFiles } from "../fakes/createFakeFiles.js";
import { createFakeSystem } from "../fakes/createFakeSystem.js";

const A4 = { widthPt: 595, heightPt: 842, marginPt: 48 };
let files, region, exporter;

beforeEach(() => {
  files = createFakeFiles();
  ({ region } = createFakeSystem());
  exporter = createExporter({ device: { files, region } });
});

test("a CSV has one byte order mark, then each batch in the region's style, under a safe name", async () => {
  async function* batches() {
    yield [["Job", "Hours"]];
    yield [];
    yield [["Küche; OG", 7.5]];
  }
  region.decimalSeparator = ",";
  expect(await exporter.shareCsv("Küche/OG", batches())).toEqual({});
  expect(files.shared).toMatchObject([
    { name: "Küche OG.csv", mimeType: "text/csv", text: `\uFEFFJob;Hours\r\n"Küche; OG";7,5\r\n` },
  ]);
});

test("a PDF and an existing file are shared with their types", async () => {
  await exporter.sharePdf("April", "<p>7 h</p>", A4);
  await exporter.shareFile("file:///documents/photo.jpg", "image/jpeg");
  expect(files.shared).toMatchObject([
    { name: "April.pdf", mimeType: "application/pdf", text: "<p>7 h</p>" },
    { uri: "file:///documents/photo.jpg", mimeType: "image/jpeg" },
  ]);
});

test("a failed write says so and opens no share sheet, and the next export works", async () => {
  files.failing = true;
  expect((await exporter.shareCsv("April", [[["a"]]])).error).toMatch("could not be written");
  expect((await exporter.sharePdf("April", "", A4)).error).toMatch("could not be written");
  expect(files.shared).toEqual([]);
  files.failing = false;
  expect(await exporter.shareCsv("April", [[["a"]]])).toEqual({});
});

test("rows that cannot all be read give their own reason, and no half file is shared", async () => {
  async function* batches() {
    yield [["a"]];
    throw new Refusal("The saved data could not be read.");
  }
  expect(await exporter.shareCsv("Log", batches())).toEqual({ error: "The saved data could not be read." });
  expect(files.shared).toEqual([]);
});

test("a share sheet that fails is not blamed on storage", async () => {
  jest.spyOn(files, "share").mockRejectedValue(new Error("No activity"));
  expect((await exporter.shareCsv("April", [])).error).toMatch("share sheet did not open");
});

test("a double tap opens one share sheet", async () => {
  const results = await Promise.all([1, 2].map(() => exporter.shareCsv("April", [[["a"]]])));
  expect(results).toEqual([{}, { error: expect.stringContaining("still open") }]);
  expect(files.shared).toHaveLength(1);
});

test("other work gets its turn during a long export", async () => {
  let [nowMs, served] = [0, false];
  const clock = jest.spyOn(performance, "now").mockImplementation(() => nowMs);
  function* slowBatches() {
    setTimeout(() => (served = true));
    for (; nowMs <= 100; nowMs += 20) yield [[served ? "after" : "before"]];
  }
  await exporter.shareCsv("Log", slowBatches());
  clock.mockRestore();
  expect(files.shared[0].text).toMatch(/^\uFEFF(before\r\n)+(after\r\n)+$/);
});
