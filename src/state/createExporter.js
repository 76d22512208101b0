import { formatCsv } from "../utils/csv.js";
import { fileName } from "../utils/fileName.js";
import { Refusal } from "../utils/Refusal.js";

// Without it, Excel reads UTF-8 as a legacy code page.
const BYTE_ORDER_MARK = "\uFEFF";
// A pause can cost a whole frame, so one after every batch would make a long export several times slower.
const WORK_BETWEEN_PAUSES_MS = 50;

/** Passes the items on, and every so often lets touches and drawing have their turn. */
async function* withPauses(items) {
  let resumedMs = performance.now();
  for await (const item of items) {
    yield item;
    if (performance.now() - resumedMs < WORK_BETWEEN_PAUSES_MS) continue;
    await new Promise((resolve) => setTimeout(resolve));
    resumedMs = performance.now();
  }
}

/** Writes a file and opens the share sheet on it. Each action resolves to `{}` or `{ error }`. */
export function createExporter({ device: { files, region } }) {
  // Android throws on a second share sheet while one is open.
  let busy = false;

  async function share(write, mimeType) {
    if (busy) return { error: "Another export is still open. Finish that one first." };
    busy = true;
    let failure = "The file could not be written. Free some storage space, then try again.";
    try {
      const uri = await write();
      failure = "The share sheet did not open. Try again.";
      await files.share(uri, mimeType);
      return {};
    } catch (problem) {
      return { error: problem instanceof Refusal ? problem.message : failure };
    } finally {
      busy = false;
    }
  }

  async function* csvPieces(batches) {
    const { decimalSeparator } = region.read();
    yield BYTE_ORDER_MARK;
    for await (const rows of withPauses(batches)) if (rows.length > 0) yield formatCsv(rows, decimalSeparator);
  }

  return {
    /** `batches` is an iterable, plain or async, of arrays of rows. */
    shareCsv: (title, batches) => share(() => files.writeText(fileName(title, "csv"), csvPieces(batches)), "text/csv"),
    /** `paper` is `{ widthPt, heightPt, marginPt }`. */
    sharePdf: (title, html, paper) =>
      share(() => files.writePdf(fileName(title, "pdf"), html, paper), "application/pdf"),
    shareFile: (uri, mimeType) => share(() => uri, mimeType),
  };
}
