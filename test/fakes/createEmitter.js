/** A source that a test or the simulated phone fires by hand. `count()` is how many are listening. */
export function createEmitter() {
  const entries = new Set();
  return {
    watch(listener) {
      const entry = { listener };
      entries.add(entry);
      return () => void entries.delete(entry);
    },
    emit: (value) => [...entries].map((entry) => entry.listener(value)),
    count: () => entries.size,
  };
}
