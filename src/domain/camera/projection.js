// A pinhole camera looking out of the back of the phone. Points are in the view's own points, from its top left.
import { mat3, vec3 } from "gl-matrix";

const DEFAULT_FOCAL_LENGTH_MM = 26;
// The long side of a 4:3 frame with the diagonal of 35 mm film.
const FRAME_LONG_SIDE_MM = 34.62;

/** The lens of a view that a 3:4 picture fills from its centre, cropping what does not fit. */
export function createLens({ width, height }, focalLengthMm) {
  const pictureHeight = Math.max(height, (width * 4) / 3);
  return { width, height, focalPx: (pictureHeight * (focalLengthMm ?? DEFAULT_FOCAL_LENGTH_MM)) / FRAME_LONG_SIDE_MM };
}

/** An attitude as nine numbers: the phone's right, top and screen-normal axes in the world. Worklets take this form. */
export const toAxes = (attitude) => mat3.fromQuat([], attitude);

/** A world vector as the camera sees it. */
export function toCamera(axes, vector) {
  "worklet";
  return {
    right: axes[0] * vector[0] + axes[1] * vector[1] + axes[2] * vector[2],
    down: -(axes[3] * vector[0] + axes[4] * vector[1] + axes[5] * vector[2]),
    ahead: -(axes[6] * vector[0] + axes[7] * vector[1] + axes[8] * vector[2]),
  };
}

/** Where a unit vector appears, on screen or off it; null if it is beside or behind the camera. */
export function project(axes, lens, vector) {
  "worklet";
  const { right, down, ahead } = toCamera(axes, vector);
  if (ahead < 0.1) return null;
  return { x: lens.width / 2 + (lens.focalPx * right) / ahead, y: lens.height / 2 + (lens.focalPx * down) / ahead };
}

/** The inverse of `project`: the unit vector in the world that a point of the view looks along. */
export function rayThrough(axes, lens, { x, y }) {
  const ray = [x - lens.width / 2, lens.height / 2 - y, -lens.focalPx];
  return vec3.normalize(ray, vec3.transformMat3(ray, ray, axes));
}
