/** A sine as microphone samples. An `amplitude` of 1 is full scale. */
export const sine = ({ hz = 1000, amplitude = 1, durationS = 0.1, sampleRateHz = 48_000 } = {}) =>
  Float32Array.from(
    { length: Math.round(durationS * sampleRateHz) },
    (_, index) => amplitude * Math.sin((2 * Math.PI * hz * index) / sampleRateHz),
  );

/** `durationS` of one level, at 10 Hz. */
export const steady = (db, durationS) => Array(Math.round(durationS * 10)).fill(db);
