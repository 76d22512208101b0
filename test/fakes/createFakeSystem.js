import { createEmitter } from "./createEmitter.js";

/** Stand-ins for the small interfaces. Each keeps what it was asked to do. */
export function createFakeSystem() {
  const foregroundChanges = createEmitter();
  const awakeTags = new Set();
  const idPrefix = Math.random().toString(36).slice(2, 10);
  let [foreground, offsetMs, idCount] = [true, 0, 0];

  const haptics = { presses: 0, ticks: 0, press: () => void haptics.presses++, tick: () => void haptics.ticks++ };
  const messages = { shared: [], share: async (text) => void messages.shared.push(text) };
  const region = {
    decimalSeparator: ".",
    regionCode: "GB",
    read: () => ({ decimalSeparator: region.decimalSeparator, regionCode: region.regionCode }),
  };

  return {
    haptics,
    messages,
    region,
    ids: { next: () => `${idPrefix}-${++idCount}` },
    clock: {
      now: () => Date.now() + offsetMs,
      /** The clock runs on from here. */
      set(at) {
        offsetMs = new Date(at).getTime() - Date.now();
      },
    },
    lifecycle: {
      isForeground: () => foreground,
      watch: foregroundChanges.watch,
      setForeground(next) {
        foreground = next;
        foregroundChanges.emit(next);
      },
    },
    display: {
      keepAwake(tag) {
        awakeTags.add(tag);
        return () => void awakeTags.delete(tag);
      },
      running: () => (awakeTags.size ? ["keepAwake"] : []),
    },
  };
}
