// Lengths on a level surface, from one picture. A `frame` is `{ axes, lens, swayDeg, calibrated }`, and a point is
// `{ x, y }` in its lens. A `scale` is the phone's `{ heightM }`, or the `{ lengthM, ends }` of something in the picture.
import { mat3, quat } from "gl-matrix";
import { RADIANS } from "../angles.js";
import { rayThrough, toAxes } from "../camera/projection.js";

// Here one degree of tilt already moves a point by a tenth of its distance.
const LEAST_DIP_DEG = 10;

// How wrong each input may be. The ± is what they do to a length, added up as independent errors.
const DOUBT = { tiltDeg: 1, focalShare: 0.1, calibratedFocalShare: 0.03, pointPx: 2, heightM: 0.05, knownM: 0.001 };

/** Why this point of the picture cannot be measured, or null. */
export const horizonProblem = ({ axes, lens }, point) =>
  -rayThrough(axes, lens, point)[2] < Math.sin(LEAST_DIP_DEG * RADIANS)
    ? "That is too near the horizon, or above it, to find on a level surface. Move closer and aim down."
    : null;

/** Where a point's ray meets the surface, in metres from the spot under the phone. */
function onSurface({ axes, lens }, heightM, point) {
  const [x, y, up] = rayThrough(axes, lens, point);
  return { x: (x * heightM) / -up, y: (y * heightM) / -up, z: 0 };
}

function spanM(frame, heightM, ends) {
  const [from, to] = ends.map((point) => onSurface(frame, heightM, point));
  return Math.hypot(to.x - from.x, to.y - from.y);
}

const heightOf = (frame, scale) => scale.heightM ?? scale.lengthM / spanM(frame, 1, scale.ends);

const misplaced = ([from, to]) =>
  ["x", "y"].flatMap((axis) => [
    [{ ...from, [axis]: from[axis] + DOUBT.pointPx }, to],
    [from, { ...to, [axis]: to[axis] + DOUBT.pointPx }],
  ]);

function wrongFrames(frame) {
  const tilt = Math.hypot(DOUBT.tiltDeg, frame.swayDeg) * RADIANS;
  const tipped = (axis) => ({
    ...frame,
    axes: mat3.multiply([], toAxes(quat.setAxisAngle([], axis, tilt)), frame.axes),
  });
  const focalPx = frame.lens.focalPx * (1 - (frame.calibrated ? DOUBT.calibratedFocalShare : DOUBT.focalShare));
  return [tipped([1, 0, 0]), tipped([0, 1, 0]), { ...frame, lens: { ...frame.lens, focalPx } }];
}

const wrongScales = (scale) =>
  scale.ends
    ? [
        { ...scale, lengthM: scale.lengthM + DOUBT.knownM },
        ...misplaced(scale.ends).map((ends) => ({ ...scale, ends })),
      ]
    : [{ heightM: scale.heightM + DOUBT.heightM }];

/** The summed `{ lengthM, marginM }` of pairs of points, and those `points` on the surface as `{ x, y, z }`. */
export function measureOnSurface(frame, scale, pairs) {
  function totalM(someFrame, someScale) {
    const someHeightM = heightOf(someFrame, someScale);
    return pairs.reduce((sumM, ends) => sumM + spanM(someFrame, someHeightM, ends), 0);
  }

  const heightM = heightOf(frame, scale);
  const lengthM = totalM(frame, scale);
  const marginM = Math.hypot(
    ...wrongFrames(frame).map((wrong) => totalM(wrong, scale) - lengthM),
    ...wrongScales(scale).map((wrong) => totalM(frame, wrong) - lengthM),
    ...pairs.flatMap((ends) =>
      misplaced(ends).map((wrong) => spanM(frame, heightM, wrong) - spanM(frame, heightM, ends)),
    ),
  );
  return { lengthM, marginM, points: pairs.flat().map((point) => onSurface(frame, heightM, point)) };
}
