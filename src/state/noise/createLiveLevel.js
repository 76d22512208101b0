import { createStore } from "zustand/vanilla";
import { isGap, slotOf } from "../../domain/noise/levels.js";
import { summariseNoise } from "../../domain/noise/summariseNoise.js";
import { extendTrace } from "../../domain/noise/trace.js";

// A figure that follows every level flickers too fast to read.
const STEADIED_LEVELS = 5;
const CLIPPED_SHOWS_S = 1;
// A microphone may begin with a moment of silence, which is no reason for a warning.
const PATIENCE_S = 1;
const IDLE = { signal: "waiting", db: null, levelsDb: [] };

/**
 * What the microphone hears now: `db` for the readout and the recent `levelsDb` for the graph.
 * `signal` is "waiting", "live", "clipped" or "none".
 */
export function createLiveLevel({ device, settings }) {
  const store = createStore(() => IDLE);
  let stopMeter = null;

  function stop() {
    stopMeter?.();
    stopMeter = null;
    store.setState(IDLE);
  }

  /** Listens until `stop` is called. Needs the microphone permission. */
  function start() {
    let [lastSlot, heardAtS, clippedAtS] = [Infinity, 0, -Infinity];
    stopMeter ??= device.meter.watch(({ t, db, clipped }) => {
      const levelDb = isGap(db) ? null : db + settings.get("noiseOffsetDb");
      const levelsDb = extendTrace(store.getState().levelsDb, slotOf(t) - lastSlot - 1, levelDb);
      lastSlot = slotOf(t);
      if (levelDb === null) {
        return store.setState(t - heardAtS < PATIENCE_S ? { levelsDb } : { signal: "none", db: null, levelsDb });
      }
      heardAtS = t;
      if (clipped) clippedAtS = t;
      const { avgDb } = summariseNoise(levelsDb.slice(-STEADIED_LEVELS), Infinity);
      store.setState({ signal: t - clippedAtS < CLIPPED_SHOWS_S ? "clipped" : "live", db: avgDb, levelsDb });
    });
  }

  return { ...store, start, stop };
}
