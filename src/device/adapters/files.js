import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

function exportFile(name) {
  const folder = new Directory(Paths.cache, "Exports");
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  if (file.exists) file.delete();
  return file;
}

export const files = {
  // Through a handle, so that a long export is never whole in memory, and a full disk throws instead of crashing.
  async writeText(name, pieces) {
    const file = exportFile(name);
    file.create();
    const handle = file.open();
    try {
      for await (const piece of pieces) handle.writeBytes(new TextEncoder().encode(piece));
    } finally {
      handle.close();
    }
    return file.uri;
  },

  // Only iOS takes `margins`. Android takes them from the page's CSS.
  async writePdf(name, html, { widthPt, heightPt, marginPt }) {
    const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
    const printed = await printToFileAsync({ html, width: widthPt, height: heightPt, margins });
    const file = exportFile(name);
    await new File(printed.uri).move(file);
    return file.uri;
  },

  share: (uri, mimeType) => shareAsync(uri, { mimeType }),

  // Exports, and what expo-print leaves behind. Pictures are for `photoFiles` to clear.
  async clearCache() {
    const folders = ["Exports", "Print"].map((name) => new Directory(Paths.cache, name));
    await Promise.all(folders.map(async (folder) => folder.exists && folder.delete()));
  },
};
