/** Pictures by name, in memory, as `{ name, uri, atMs }`. `source` is the URI that each was copied from. */
export function createFakePictureFolder(path) {
  const pictures = new Map();
  return {
    list: async () => [...pictures.values()],
    async add(name, source) {
      pictures.set(name, { name, uri: `file:///${path}/${name}.jpg`, atMs: Date.now(), source });
      return pictures.get(name).uri;
    },
    remove: async (name) => void pictures.delete(name),
    clear: async () => pictures.clear(),
  };
}
