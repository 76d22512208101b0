import { vec3 } from "gl-matrix";
import { clamp } from "../../utils/numbers.js";
import { smoothingShare } from "../smoothing.js";
import { degreesApart, tiltOf } from "./faces.js";

const QUICKEST_S = 0.05;
const CALMEST_S = 0.8;
const SCOUT_S = 0.1;
const MOVED_DEG = 0.22;

/**
 * Returns `follow({ tS, accel })`, which gives the smoothed tilt. One sample is noisier than the 0.1° on show, so it
 * averages for longer as the phone rests, and starts afresh when a quicker average shows that it has moved.
 */
export function createLevelFilter() {
  let up, scout, face, lastS, movedS;

  return ({ tS, accel }) => {
    if (!(tS >= lastS)) [up, scout, lastS, movedS] = [[...accel], [...accel], tS, tS];
    const dtS = tS - lastS;
    lastS = tS;

    vec3.lerp(scout, scout, accel, smoothingShare(dtS, SCOUT_S));
    if (degreesApart(scout, up) > MOVED_DEG) movedS = tS;
    vec3.lerp(up, up, accel, smoothingShare(dtS, clamp((tS - movedS) / 2, QUICKEST_S, CALMEST_S)));

    const tilt = tiltOf(up, face);
    face = tilt.face;
    return tilt;
  };
}
