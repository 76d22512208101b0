import { FACES, lessOffsets, slopeDeg } from "./faces.js";

// A camera bump tilts a phone by two or three degrees.
const MAX_OFFSET_DEG = 5;
// On a steeper surface, a turn that misses 180° by a little leaks the slope into the result.
const MAX_SLOPE_DEG = 10;

/**
 * Tells the phone's error from the surface's slope, given two tilts with a half turn between them: the slope changes
 * sign and the error does not. Returns `{ face, offsetsDeg, surfaceDeg }` or `{ error }`.
 */
export function solveCalibration(first, second) {
  const { face } = first;
  if (second.face !== face) {
    return { error: `The phone was ${FACES[face].name}, then ${FACES[second.face].name}. Keep the same side down.` };
  }
  const offsetsDeg = first.anglesDeg.map((angleDeg, index) => (angleDeg + second.anglesDeg[index]) / 2);
  const surfaceDeg = slopeDeg(lessOffsets(first, offsetsDeg).anglesDeg);
  if (slopeDeg(offsetsDeg) > MAX_OFFSET_DEG) {
    return { error: "The two readings do not fit together. Turn the phone 180° on the same spot between them." };
  }
  if (surfaceDeg > MAX_SLOPE_DEG) return { error: `This surface is over ${MAX_SLOPE_DEG}° steep. Use a flatter one.` };
  return { face, offsetsDeg, surfaceDeg };
}

const recordIds = (face) => [`${face}-x`, `${face}-y`];

/** One record an angle. Each face has its own, since bumps and buttons tilt each side differently. */
export const toCalibrationRecords = ({ face, offsetsDeg }) =>
  offsetsDeg.map((offsetDeg, index) => ({
    id: recordIds(face)[index],
    axis: FACES[face].axis,
    offsetDeg,
    permanent: true,
  }));

export const storedOffsetsDeg = (records, face) =>
  recordIds(face).map((id) => records.find((record) => record.id === id)?.offsetDeg);

export const isCalibrated = (records, face) => storedOffsetsDeg(records, face)[0] !== undefined;
