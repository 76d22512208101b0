import { vec3 } from "gl-matrix";
import { degreesApart, tiltOf } from "./faces.js";

const SPAN_S = 0.4;
const SPANS = 3;
const AGREEMENT_DEG = 0.2;

/**
 * Returns `feed({ tS, accel })`, which gives null until the phone has rested for three spans, and then their mean tilt.
 * The first span never counts: the finger that asked for the reading is still rocking the phone.
 */
export function createRestingReader() {
  const sums = [];
  let open = null;

  return ({ tS, accel }) => {
    open ??= { startS: tS, sum: [0, 0, 0] };
    vec3.add(open.sum, open.sum, accel);
    if (tS - open.startS < SPAN_S) return null;
    sums.push(open.sum);
    open = null;
    if (sums.length <= SPANS) return null;

    const latest = sums.slice(-SPANS);
    const total = latest.reduce((a, b) => vec3.add([], a, b));
    return latest.every((sum) => degreesApart(sum, total) < AGREEMENT_DEG) ? tiltOf(total) : null;
  };
}
