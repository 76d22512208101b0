import aWeight from "a-weighting/a.js";
import { createMeter } from "../../src/device/createMeter.js";
import { clamp } from "../../src/utils/numbers.js";
import { createNoise } from "../../test/fakes/physics.js";

const SAMPLE_RATE_HZ = 48_000;
const BUFFER_MS = 100;
const FULL_SCALE_DB = 132;
const WAVER_DB = 0.15;
// Shares of the A-weighted energy. The hum is so strong that a meter without the weighting would read 3 dB high.
const TONES = [
  { hz: 250, share: 0.2 },
  { hz: 1000, share: 0.6 },
  { hz: 2500, share: 0.2 },
];

// One buffer at an A-weighted RMS of 1. Every tone fits it a whole number of times, so it repeats without a click.
const WAVE = Float32Array.from({ length: (SAMPLE_RATE_HZ * BUFFER_MS) / 1000 }, (_, index) =>
  TONES.reduce(
    (sum, { hz, share }) =>
      sum + (Math.sqrt(2 * share) / aWeight(hz)) * Math.sin((2 * Math.PI * hz * index) / SAMPLE_RATE_HZ),
    0,
  ),
);

/**
 * The app's own Meter on a microphone that hears the world's `soundDb`. It has the faults of both platforms: silence
 * in the background, as on Android, and a stream that a call ends for good, as on iOS.
 */
export function createSimulatedMeter({ world, device: { clock, lifecycle } }) {
  const noise = createNoise(8);
  let open = false;

  const isAvailable = ({ onCall, denied, missing }) => !onCall && ![...denied, ...missing].includes("microphone");

  function hear({ soundDb, noisy, foreground }) {
    const gain = foreground ? 10 ** ((soundDb + (noisy ? WAVER_DB * noise() : 0) - FULL_SCALE_DB) / 20) : 0;
    return { samples: WAVE.map((sample) => clamp(sample * gain, -1, 1)), sampleRateHz: SAMPLE_RATE_HZ };
  }

  function listen(onBuffer) {
    let [dueMs, alive] = [performance.now() + BUFFER_MS, true];

    // A busy page runs its timers late, so whatever is due is caught up, and before the world changes too.
    function deliver(state) {
      alive &&= isAvailable(state);
      for (; alive && dueMs <= performance.now(); dueMs += BUFFER_MS) onBuffer(hear(state));
    }

    const timer = setInterval(() => deliver(world.getState()), BUFFER_MS / 4);
    const unsubscribe = world.subscribe((_, before) => deliver(before));
    open = true;
    return () => {
      [open, alive] = [false, false];
      clearInterval(timer);
      unsubscribe();
    };
  }

  const meter = createMeter({ listen, fullScaleDb: FULL_SCALE_DB, hearsInBackground: false, clock, lifecycle });
  return { ...meter, running: () => (open ? ["microphone"] : []) };
}
