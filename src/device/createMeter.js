import { createLevelDetector } from "../domain/noise/createLevelDetector.js";
import { createTimeline } from "../domain/noise/createTimeline.js";
import { shareStream } from "../utils/shareStream.js";

// The watchdog counts its own checks and not time, so that one busy spell is not taken for a dead microphone.
const CHECK_EVERY_MS = 500;
const DEAD_AFTER_CHECKS = 4;
const MAX_CHECKS_BETWEEN_RESTARTS = 16;

/**
 * The Meter. `watch(listener)` emits `{ t, db, clipped }` at 10 Hz: seconds since the microphone was opened, the level
 * in dB(A), and whether the sound overloaded the microphone. Where nothing is heard `db` is null, and `t` may skip.
 *
 * `listen(onBuffer)` opens a microphone that delivers `{ samples, sampleRateHz }`, and returns how to close it.
 * `fullScaleDb` is the sound level at which its samples have an RMS of 1. No sample is kept.
 */
export function createMeter({ listen, fullScaleDb, hearsInBackground, clock, lifecycle }) {
  const watch = shareStream((emit) => {
    const timeline = createTimeline(clock.now());
    let [detect, rateHz] = [null, null];
    let [idleChecks, restartAt] = [0, DEAD_AFTER_CHECKS];

    function receive({ samples, sampleRateHz }) {
      if (sampleRateHz !== rateHz) [detect, rateHz] = [createLevelDetector(sampleRateHz), sampleRateHz];
      [idleChecks, restartAt] = [0, DEAD_AFTER_CHECKS];
      const levels = detect(samples).map(({ dbfs, clipped }) => ({
        db: dbfs === null ? null : dbfs + fullScaleDb,
        clipped,
      }));
      timeline.stamp(levels, clock.now()).forEach(emit);
    }

    // A call ends the stream without any event, and only opening it again brings it back.
    function check() {
      idleChecks += 1;
      if (idleChecks < DEAD_AFTER_CHECKS) return;
      if (idleChecks >= restartAt) {
        restartAt = idleChecks + Math.min(idleChecks, MAX_CHECKS_BETWEEN_RESTARTS);
        rateHz = null;
        close();
        close = listen(receive);
      }
      // Last, because a listener may answer by stopping the meter.
      emit(timeline.stampNow({ db: null, clipped: false }, clock.now()));
    }

    let close = listen(receive);
    const timer = setInterval(check, CHECK_EVERY_MS);
    const stopLifecycle = lifecycle.watch((foreground) => {
      if (foreground) restartAt = DEAD_AFTER_CHECKS;
    });
    return () => {
      clearInterval(timer);
      stopLifecycle();
      close();
    };
  });

  return { watch, hearsInBackground };
}
