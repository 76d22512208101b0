// Judges a levelled field, [east, north, up] in µT about any heading, against the Earth's `{ levelUt, downUt }`.
import { RADIANS } from "../angles.js";

/** What is left of the phone's own calibration error and of distant iron, even in a clean place. */
export const CLEAN_FIELD_UT = 1.3;
// A disturbance that shows along north, or along the vertical, is taken to be this many times as large sideways,
// where it turns the compass unseen. Floors and roofs act mostly along the vertical.
const SIDEWAYS_PER_LEVEL = 1.1;
const SIDEWAYS_PER_DOWN = 0.4;

/** The sideways disturbance to expect, as a standard deviation, from how far strength and dip are off. */
export const strayUt = (field, earth) =>
  Math.hypot(
    SIDEWAYS_PER_LEVEL * (Math.hypot(field[0], field[1]) - earth.levelUt),
    SIDEWAYS_PER_DOWN * (-field[2] - earth.downUt),
  );

/** How far a small sideways field turns a compass: without limit towards a magnetic pole. */
export const turnOfDeg = (sidewaysUt, { levelUt }) => sidewaysUt / Math.max(levelUt, 0.5) / RADIANS;

export const northOfDeg = (field) => Math.atan2(field[0], field[1]) / RADIANS;
