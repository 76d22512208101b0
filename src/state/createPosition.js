import { createStore } from "zustand/vanilla";
import { shareStream } from "../utils/shareStream.js";

const STALE_AFTER_MS = 10_000;
const SEARCH_PATIENCE_MS = 30_000;
const CHECK_EVERY_MS = 1000;

/**
 * The GPS position. `fix` is the latest known, however old: `{ lat, lon, accuracyM, atMs }` or null.
 * `signal` says what it is worth: "searching", "live", "stale", "lost" (none after a long search) or "off".
 */
export function createPosition({ device }) {
  const store = createStore(() => ({ fix: null, signal: "searching" }));
  const isFresh = (fix, maxAgeMs = STALE_AFTER_MS) => fix !== null && device.clock.now() - fix.atMs <= maxAgeMs;

  const watch = shareStream(() => {
    const startedMs = device.clock.now();
    let running = true;
    let enabled = true;
    let heard = false;
    let stopFixes = null;

    function signalOf(fix) {
      if (!enabled) return "off";
      if (heard && isFresh(fix)) return "live";
      if (fix && !isFresh(fix)) return "stale";
      return device.clock.now() - startedMs > SEARCH_PATIENCE_MS ? "lost" : "searching";
    }

    const publish = (fix) => store.setState({ fix, signal: signalOf(fix) });

    function receive(fix) {
      heard = true;
      publish(fix);
    }

    function unsubscribe() {
      stopFixes?.();
      stopFixes = null;
    }

    // A watch ends for good when location is switched off, so it is opened again once location is back.
    async function check() {
      enabled = await device.sensors.isLocationOn();
      if (!running) return;
      if (enabled) stopFixes ??= device.sensors.watchPosition(receive, unsubscribe);
      else unsubscribe();
      publish(store.getState().fix);
    }

    check();
    const timer = setInterval(check, CHECK_EVERY_MS);
    return () => {
      running = false;
      clearInterval(timer);
      unsubscribe();
      store.setState({ signal: "searching" });
    };
  });

  return {
    ...store,
    /** Runs the GPS until the returned function is called. Needs the location permission. */
    start: () => watch(() => {}),
    /** The fix if it may be stored or stamped as "here, now", else null. */
    freshFix(maxAgeMs) {
      const { fix, signal } = store.getState();
      return signal === "live" && isFresh(fix, maxAgeMs) ? fix : null;
    },
    reset: () => store.setState({ fix: null, signal: "searching" }),
  };
}
