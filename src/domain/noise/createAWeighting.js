// The poles of the A curve (IEC 61672-1), paired into two high-pass sections and a low-pass one.
const POLES_HZ = [
  [20.598997, 20.598997],
  [107.65265, 737.86223],
  [12194.217, 12194.217],
];
const UNITY_HZ = 1000;

/** By the bilinear transform. The numerators are (1, −2, 1) twice and (1, 2, 1), so only the feedback is returned. */
function design(sampleRateHz) {
  const poles = POLES_HZ.map((pair) => pair.map((hz) => (sampleRateHz - Math.PI * hz) / (sampleRateHz + Math.PI * hz)));
  const cosine = Math.cos((2 * Math.PI * UNITY_HZ) / sampleRateHz);
  const powerOf = (roots) => roots.reduce((power, root) => power * (1 - 2 * root * cosine + root * root), 1);
  return {
    feedback: poles.flatMap(([p, q]) => [p + q, -p * q]),
    powerGain: powerOf(poles.flat()) / powerOf([1, 1, 1, 1, -1, -1]),
  };
}

/**
 * Returns `weigh(samples)` for the successive pieces of one stream. It gives each piece's A-weighted `meanSquare`
 * and its unweighted `peak`.
 */
export function createAWeighting(sampleRateHz) {
  const { feedback, powerGain } = design(sampleRateHz);
  let memory = [0, 0, 0, 0, 0, 0];

  // The three biquads are written out on local variables, because Hermes interprets this 48,000 times a second.
  return (samples) => {
    const [a1, a2, b1, b2, c1, c2] = feedback;
    let [u1, u2, v1, v2, w1, w2] = memory;
    let [sum, peakSquare] = [0, 0];
    for (let index = 0, count = samples.length; index < count; index += 1) {
      const x = samples[index];
      const u = x + u1;
      u1 = u2 - 2 * x + a1 * u;
      u2 = x + a2 * u;
      const v = u + v1;
      v1 = v2 - 2 * u + b1 * v;
      v2 = u + b2 * v;
      const w = v + w1;
      w1 = w2 + 2 * v + c1 * w;
      w2 = v + c2 * w;
      sum += w * w;
      if (x * x > peakSquare) peakSquare = x * x;
    }
    memory = [u1, u2, v1, v2, w1, w2];
    return { meanSquare: (sum * powerGain) / samples.length, peak: Math.sqrt(peakSquare) };
  };
}
