import { createLens, toCamera } from "./projection.js";

const MAIN_LENS_MM = [20, 35];
const MAX_SIDEWAYS = 0.08;

/** How far above the middle of the view the second mark lies. Tilt is the angle that a phone knows best. */
export const markRise = ({ height }) => height * 0.3;

/** The lens's 35 mm focal length, from an object seen along `vector` that now lies under the second mark. */
export function measureFocalLength(vector, axes, view) {
  const { right, down, ahead } = toCamera(axes, vector);
  const focalLengthMm = (markRise(view) * ahead) / -down / createLens(view, 1).focalPx;
  const plausible =
    ahead > 0 && Math.abs(right) < MAX_SIDEWAYS && focalLengthMm >= MAIN_LENS_MM[0] && focalLengthMm <= MAIN_LENS_MM[1];
  return plausible
    ? { focalLengthMm: Number(focalLengthMm.toFixed(2)) }
    : { error: "That does not fit. Tilt the phone until the same object is in the ring." };
}
