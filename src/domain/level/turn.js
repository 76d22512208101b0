// How far a resting phone has been turned about the vertical is how far a level direction that is fixed in the world
// has moved in the phone's own axes.
import { quat, vec3 } from "gl-matrix";
import { createTiltTracker, isSound } from "../heading/createTiltTracker.js";
import { degreesApart } from "./faces.js";

const LEAST_LEVEL_FIELD_UT = 5;

/**
 * `update` takes each sample of Sensors.watchMotion. `mark()` gives `{ spunDeg, east }`: the turn since the last mark
 * if the gyroscope has followed all of it, and magnetic east if there is a field. Each is otherwise null.
 */
export function createTurnTracker() {
  const tilt = createTiltTracker();
  let marked = null;
  let east = null;

  return {
    update(sample) {
      if (tilt.update(sample) === Infinity || tilt.rateRadS() === null) marked = null;
      east = isSound(sample.mag) ? vec3.cross([], sample.mag, sample.accel) : null;
    },
    mark() {
      const before = marked;
      marked = vec3.transformQuat([], [1, 0, 0], quat.conjugate([], tilt.attitude));
      return {
        spunDeg: before && degreesApart(before, marked),
        east: east && vec3.length(east) > LEAST_LEVEL_FIELD_UT ? east : null,
      };
    },
  };
}

/** The `{ turnDeg, sensor }` from one mark to the next, or null if no sensor could tell. */
export function turnBetween(first, second) {
  if (Number.isFinite(second.spunDeg)) return { turnDeg: second.spunDeg, sensor: "gyroscope" };
  if (!first.east || !second.east) return null;
  return { turnDeg: degreesApart(first.east, second.east), sensor: "magnetometer" };
}
