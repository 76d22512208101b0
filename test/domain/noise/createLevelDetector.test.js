import aWeight from "a-weighting/a.js";
import { createAWeighting } from "../../../src/domain/noise/createAWeighting.js";
import { createLevelDetector } from "../../../src/domain/noise/createLevelDetector.js";
import { sine } from "../../support/sound.js";

const THIRD_OCTAVES_HZ = [
  31.5, 40, 50, 63, 80, 100, 125, 160, 200, 250, 315, 400, 500, 630, 800, 1000, 1250, 1600, 2000, 2500, 3150, 4000,
];
const levelsOf = (samples) => createLevelDetector(48_000)(samples).map((level) => level.dbfs);

describe.each([44_100, 48_000])("A-weighting at %i Hz", (sampleRateHz) => {
  // Two seconds hold a whole number of cycles of every band. The first two let the filter settle.
  function errorDb(hz) {
    const weigh = createAWeighting(sampleRateHz);
    const tone = sine({ hz, durationS: 2, sampleRateHz });
    weigh(tone);
    return Math.abs(10 * Math.log10(2 * weigh(tone).meanSquare) - 20 * Math.log10(aWeight(hz)));
  }

  test("is within 0.2 dB of the standard curve from 31.5 Hz to 4 kHz", () => {
    expect(Math.max(...THIRD_OCTAVES_HZ.map(errorDb))).toBeLessThan(0.2);
  });

  test("is within 1 dB at 8 kHz", () => {
    expect(errorDb(8000)).toBeLessThan(1);
  });
});

test("a full-scale sine reads −3.01 dBFS, and is flagged as clipped", () => {
  const detect = createLevelDetector(48_000);
  expect(detect(sine({ durationS: 0.2 }))[1]).toEqual({ dbfs: expect.closeTo(-3.01, 2), clipped: true });
  expect(detect(sine({ amplitude: 0.1, durationS: 0.2 }))[1]).toEqual({
    dbfs: expect.closeTo(-23.01, 2),
    clipped: false,
  });
});

test("a 100 Hz hum reads 19.1 dB lower, as in the table of IEC 61672-1", () => {
  expect(levelsOf(sine({ hz: 100, durationS: 0.3 }))[2]).toBeCloseTo(-3.01 - 19.1, 0);
});

test.each([333, 4800, 19_200])("buffers of %i samples give the same ten levels a second", (length) => {
  const samples = sine({ hz: 437, durationS: 1 }).map((sample, index) => (sample * (index + 1)) / 48_000);
  const detect = createLevelDetector(48_000);
  const levels = [];
  for (let from = 0; from < samples.length; from += length) levels.push(...detect(samples.slice(from, from + length)));
  expect(levels).toHaveLength(10);
  expect(levels.map((level) => level.dbfs)).toEqual(levelsOf(samples));
});

test("a muted stream is a gap, and so are the windows that it mutes in part", () => {
  const samples = sine({ durationS: 0.5 }).fill(0, 0.11 * 48_000, 0.39 * 48_000);
  const loud = expect.closeTo(-3.01, 1);
  expect(levelsOf(samples)).toEqual([loud, null, null, null, loud]);
});

test("a sample that is not a number spoils only its own window", () => {
  expect(levelsOf(sine({ durationS: 0.2 }).fill(NaN, 1000, 1001))).toEqual([null, expect.closeTo(-3.01, 1)]);
});

test("a stream stuck at one value is a gap for as long as it lasts", () => {
  expect(levelsOf(new Float32Array(48_000).fill(0.01)).slice(2)).toEqual(Array(8).fill(null));
});
