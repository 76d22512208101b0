const MAX_READABLE_BYTES = 2 * 1024 * 1024;
const byteLength = (text) => new TextEncoder().encode(text).length;

/**
 * AsyncStorage on a Map, with Android's limits: a value over 2 MB is written but cannot be read, and the whole is
 * capped. Set `faults.read`, `faults.write` or `faults.capacityBytes` to make it fail.
 */
export function createFakeKeyValues(disk = new Map()) {
  const faults = { read: false, write: false, capacityBytes: 64 * 1024 * 1024 };
  const sizes = new Map([...disk].map(([key, text]) => [key, byteLength(text)]));
  let usedBytes = [...sizes.values()].reduce((sum, size) => sum + size, 0);

  function failIf(condition, message) {
    if (condition) throw new Error(message);
  }

  async function multiRemove(keys) {
    failIf(faults.write, "disk I/O error");
    for (const key of keys) {
      disk.delete(key);
      usedBytes -= sizes.get(key) ?? 0;
      sizes.delete(key);
    }
  }

  return {
    disk,
    faults,
    multiRemove,
    clear: () => multiRemove([...disk.keys()]),
    async getAllKeys() {
      failIf(faults.read, "disk I/O error");
      return [...disk.keys()];
    },
    async getItem(key) {
      failIf(faults.read, "disk I/O error");
      failIf(sizes.get(key) > MAX_READABLE_BYTES, "Row too big to fit into CursorWindow");
      return disk.get(key) ?? null;
    },
    async setItem(key, text) {
      const size = byteLength(text);
      const growth = size - (sizes.get(key) ?? 0);
      failIf(faults.write, "disk I/O error");
      failIf(growth > 0 && usedBytes + growth > faults.capacityBytes, "database or disk is full");
      disk.set(key, text);
      sizes.set(key, size);
      usedBytes += growth;
    },
  };
}
