import { createAWeighting } from "./createAWeighting.js";
import { LEVELS_PER_S } from "./levels.js";

const CLIPPING_PEAK = 0.99;
// Below any microphone's own noise: only a stuck stream reads this low.
const FLOOR_DBFS = -140;
const MUTED_EDGE_S = 0.005;
const GAP = { dbfs: null, clipped: false };

/**
 * Returns `detect(samples)`, which takes buffers of any length and gives a `{ dbfs, clipped }` for each 100 ms that
 * they complete. `dbfs` is the A-weighted RMS level, or null where the stream was muted.
 */
export function createLevelDetector(sampleRateHz) {
  const block = new Float32Array(Math.round(sampleRateHz / LEVELS_PER_S));
  const edgeLength = Math.round(sampleRateHz * MUTED_EDGE_S);
  const edges = [block.subarray(0, edgeLength), block.subarray(-edgeLength)];
  let weigh = createAWeighting(sampleRateHz);
  let filled = 0;

  function measure() {
    // Muting starts and ends inside a block, and a half-muted one would pass for a quieter sound.
    if (edges.some((edge) => edge.every((sample) => sample === 0))) return GAP;
    const { meanSquare, peak } = weigh(block);
    // One sample that is not a number would stay in the filter for good.
    if (!Number.isFinite(meanSquare)) weigh = createAWeighting(sampleRateHz);
    const dbfs = 10 * Math.log10(meanSquare);
    return dbfs > FLOOR_DBFS ? { dbfs, clipped: peak >= CLIPPING_PEAK } : GAP;
  }

  return (samples) => {
    const levels = [];
    for (let used = 0; used < samples.length;) {
      const piece = samples.subarray(used, used + block.length - filled);
      block.set(piece, filled);
      used += piece.length;
      filled = (filled + piece.length) % block.length;
      if (filled > 0) break;
      levels.push(measure());
    }
    return levels;
  };
}
