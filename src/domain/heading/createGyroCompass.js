import { vec3 } from "gl-matrix";
import { RADIANS, wrap180 } from "../angles.js";
import { smoothingShare } from "../smoothing.js";
import { createGyroNorth } from "./createGyroNorth.js";
import { createSecondOpinion } from "./createSecondOpinion.js";
import { northOfDeg } from "./fieldDoubt.js";

const READING_S = 0.195;
// How hard a hand can start or stop a turn, which bounds what can be missed between two samples.
const HAND_DEG_S2 = 200;
// The magnetometer's mounting, which no averaging removes.
const MOUNTING_DEG = 1.5;
// When the field has been disagreeing with north, north may be the one at fault: this share of the gap joins the ±.
const DISSENT = { share: 0.3, mostDeg: 40, memoryS: 10 };

/** Averages samples into five readings a second for the Kalman filter, and says how sure its north is. */
export function createGyroCompass(firstField, earth) {
  const newReading = () => ({ field: [0, 0, 0], count: 0, dtS: 0, missedDeg2: 0, peakDegS: 0 });
  let reading = newReading();
  let dissentDeg = 0;
  let [provisional, fixed] = [true, false];
  let north, isRefuted;

  function startFrom(field) {
    north = createGyroNorth(field, earth);
    isRefuted = createSecondOpinion(field, earth);
  }
  startFrom(firstField);

  return {
    /** `field` is levelled, or null if this sample had none. */
    add(field, rateRadS, dtS) {
      reading.dtS += dtS;
      reading.missedDeg2 += ((HAND_DEG_S2 * dtS ** 2) / 2) ** 2;
      reading.peakDegS = Math.max(reading.peakDegS, rateRadS / RADIANS);
      if (!field) return;
      reading.count += 1;
      vec3.lerp(reading.field, reading.field, field, 1 / reading.count);
      if (reading.dtS < READING_S) return;

      // The start was a single noisy sample, there only to have something to show.
      if (provisional && !fixed) startFrom(reading.field);
      else north.update(reading);
      provisional = false;
      const gapDeg = Math.abs(wrap180(northOfDeg(reading.field) - north.northDeg()));
      dissentDeg += (Math.min(gapDeg, DISSENT.mostDeg) - dissentDeg) * smoothingShare(reading.dtS, DISSENT.memoryS);
      if (!fixed && isRefuted(reading, gapDeg)) startFrom(reading.field);
      reading = newReading();
    },

    fix(northDeg, sigmaDeg) {
      north.fix(northDeg, sigmaDeg);
      fixed = true;
    },

    northDeg: () => north.northDeg(),
    doubtDeg: () => north.doubtDeg(),
    sigmaDeg: () => (fixed ? north.sigmaDeg() : Math.hypot(north.sigmaDeg(), MOUNTING_DEG, DISSENT.share * dissentDeg)),
  };
}
