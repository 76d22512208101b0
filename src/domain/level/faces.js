import { vec3 } from "gl-matrix";
import { clamp } from "../../utils/numbers.js";
import { RADIANS, wrap180 } from "../angles.js";

/**
 * The sides that a phone can rest on. `up` is then the way up in its own axes, and `turnDeg` is how far a drawing must
 * turn clockwise to stand upright.
 */
export const FACES = {
  back: { axis: "flat", up: [0, 0, 1], turnDeg: 0, name: "lying flat" },
  screen: { axis: "flat", up: [0, 0, -1], turnDeg: 0, name: "facing down" },
  bottom: { axis: "upright", up: [0, 1, 0], turnDeg: 0, name: "on its bottom edge" },
  left: { axis: "upright", up: [1, 0, 0], turnDeg: 90, name: "on its left edge" },
  top: { axis: "upright", up: [0, -1, 0], turnDeg: 180, name: "on its top edge" },
  right: { axis: "upright", up: [-1, 0, 0], turnDeg: -90, name: "on its right edge" },
};

// A face is kept up to 50°, so that a phone held at 45° does not flicker between two.
const KEEP_FACTOR = Math.tan(50 * RADIANS);

export const isFlat = (face) => FACES[face].axis === "flat";
export const degreesApart = (a, b) => vec3.angle(a, b) / RADIANS;
const riseDeg = (sine) => Math.asin(clamp(sine, -1, 1)) / RADIANS;

/**
 * The tilt `{ face, anglesDeg }` for a vector that points up. Flat, the angles are how far the right side and the top
 * are raised. Upright, the one angle is how far the viewer's right end is raised.
 */
export function tiltOf(vector, faceBefore) {
  const up = vec3.normalize([], vector);
  const claim = (face) => vec3.dot(up, FACES[face].up) * (face === faceBefore ? KEEP_FACTOR : 1);
  const face = Object.keys(FACES).reduce((best, other) => (claim(other) > claim(best) ? other : best));
  const [x, y] = up;
  return {
    face,
    anglesDeg: isFlat(face) ? [riseDeg(x), riseDeg(y)] : [wrap180(Math.atan2(x, y) / RADIANS - FACES[face].turnDeg)],
  };
}

/** The steepest slope that a tilt's angles amount to. */
export const slopeDeg = (anglesDeg) => riseDeg(Math.hypot(...anglesDeg.map((angle) => Math.sin(angle * RADIANS))));

/** The tilt less one offset for each angle, if there are any. */
export const lessOffsets = ({ face, anglesDeg }, offsetsDeg) => ({
  face,
  anglesDeg: anglesDeg.map((angleDeg, index) => angleDeg - (offsetsDeg?.[index] ?? 0)),
});

/** False for a knock, a fall or a broken sample, none of which says where up is. */
export const isGravity = (accel) => Math.abs(vec3.length(accel) - 1) < 0.5;
