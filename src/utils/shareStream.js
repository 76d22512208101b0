/**
 * Lets many listeners share one source. `start(emit)` runs for the first listener and returns a function that stops
 * the source, which runs after the last has left. Returns `watch(listener)`, which returns its own stop function.
 */
export function shareStream(start) {
  const entries = new Set();
  let stop = null;
  const emit = (value) => entries.forEach((entry) => entry.listener(value));

  return (listener) => {
    const entry = { listener };
    entries.add(entry);
    if (entries.size === 1) stop = start(emit);
    return () => {
      if (entries.delete(entry) && entries.size === 0) stop();
    };
  };
}
