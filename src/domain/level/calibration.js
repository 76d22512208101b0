import { RADIANS } from "../angles.js";
import { FACES, lessOffsets, slopeDeg } from "./faces.js";
import { turnBetween } from "./turn.js";

// A camera bump tilts a phone by two or three degrees.
const MAX_OFFSET_DEG = 5;
// A turn that misses 180° leaks part of the slope into the result.
const MAX_LEAK_DEG = 0.05;
// On a steeper surface, even a miss too small to sense leaks too much.
const MAX_SLOPE_DEG = 5;
// Beyond this the two readings no longer show the slope, so the leak cannot be judged.
const MAX_MISS_DEG = 15;
// Putting the phone down again unturned can feign this much slope.
const LEAST_TELLING_SLOPE_DEG = 0.1;
// `doubtDeg` is how wrong each sensor may be about a half turn.
const SENSORS = {
  gyroscope: { doubtDeg: 5, advice: "Take both again." },
  magnetometer: { doubtDeg: 20, advice: "Take both again, away from steel and magnets." },
};

/** Why the turn between two readings on a surface of this slope will not do, or null. */
function turnProblem(first, second, surfaceDeg) {
  const turn = turnBetween(first, second);
  if (!turn) {
    return surfaceDeg < LEAST_TELLING_SLOPE_DEG
      ? "No turn was sensed, and both readings are the same. Use a surface that slopes a little, and turn the phone 180°."
      : null;
  }
  const { doubtDeg, advice } = SENSORS[turn.sensor];
  const missDeg = 180 - turn.turnDeg - doubtDeg;
  return missDeg > MAX_MISS_DEG || surfaceDeg * Math.sin((missDeg / 2) * RADIANS) > MAX_LEAK_DEG
    ? `The phone turned about ${Math.round(turn.turnDeg)}° between the readings, not 180°. ${advice}`
    : null;
}

/**
 * Tells the phone's error from the surface's slope, given two tilts with a half turn between them: the slope changes
 * sign and the error does not. Each tilt carries the fields of a turn tracker's mark.
 * Returns `{ face, offsetsDeg, surfaceDeg }` or `{ error }`.
 */
export function solveCalibration(first, second) {
  const { face } = first;
  if (second.face !== face) {
    return { error: `The phone was ${FACES[face].name}, then ${FACES[second.face].name}. Keep the same side down.` };
  }
  const offsetsDeg = first.anglesDeg.map((angleDeg, index) => (angleDeg + second.anglesDeg[index]) / 2);
  const surfaceDeg = slopeDeg(lessOffsets(first, offsetsDeg).anglesDeg);
  if (surfaceDeg > MAX_SLOPE_DEG) return { error: `This surface is over ${MAX_SLOPE_DEG}° steep. Use a flatter one.` };
  const badTurn = turnProblem(first, second, surfaceDeg);
  if (badTurn) return { error: badTurn };
  if (slopeDeg(offsetsDeg) > MAX_OFFSET_DEG) {
    return { error: "The two readings do not fit together. Turn the phone 180° on the same spot between them." };
  }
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
