/** Files in memory. `written` maps each URI to its text, which for a PDF is its HTML. Set `failing` to make it throw. */
export function createFakeFiles() {
  function write(name, text) {
    if (files.failing) throw new Error("No space left on device");
    const uri = `file:///cache/Exports/${encodeURIComponent(name)}`;
    files.written.set(uri, text);
    return uri;
  }

  const files = {
    written: new Map(),
    shared: [],
    failing: false,
    async writeText(name, pieces) {
      let text = "";
      for await (const piece of pieces) text += piece;
      return write(name, text);
    },
    writePdf: async (name, html) => write(name, html),
    async share(uri, mimeType) {
      files.shared.push({
        uri,
        mimeType,
        name: decodeURIComponent(uri.split("/").at(-1)),
        text: files.written.get(uri),
      });
    },
    async clearCache() {
      if (files.failing) throw new Error("Operation not permitted");
      files.written.clear();
    },
  };
  return files;
}
