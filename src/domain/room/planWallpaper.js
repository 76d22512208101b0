import { isOpening, isWall, isWithin, netWallAreaSqm, SIZE_LIMITS } from "./surfaces.js";

export const DEFAULT_ROLL = { rollWidthM: 0.53, rollLengthM: 10.05, patternRepeatM: 0 };
export const ROLL_LIMITS = {
  rollWidthM: { minM: 0.05, maxM: 5 },
  rollLengthM: { minM: 0.5, maxM: 300 },
  // Labels give the repeat in centimetres or inches.
  patternRepeatM: { minM: 0, maxM: 5, maxBareM: 0.99 },
};
export const TRIM_M = 0.1;

// In binary, 12.72 m over 0.53 m comes to a little more than 24, which must not cost a strip.
const quotient = (a, b) => Number((a / b).toFixed(9));

/**
 * Returns `{ netAreaSqm, rolls, strips, stripLengthM, stripsPerRoll, trimmed }` or `{ error }`. Every strip is cut for
 * the tallest wall. `trimmed` is null unless TRIM_M more on each strip needs more rolls: then it is their
 * `{ stripsPerRoll, rolls }`, with no strips per roll if such a strip is longer than the roll.
 */
export function planWallpaper(surfaces, roll) {
  const walls = surfaces.filter(isWall);
  if (walls.length === 0) return { error: "Add a wall first." };
  if (![...walls, ...surfaces.filter(isOpening)].every((surface) => isWithin(surface, SIZE_LIMITS[surface.type]))) {
    return { error: "A wall, door or window has an impossible size. Check each one." };
  }
  if (!isWithin(roll, ROLL_LIMITS)) return { error: "Check the roll's width, length and pattern repeat." };

  const runM = walls.reduce((sum, wall) => sum + wall.widthM, 0);
  const strips = Math.ceil(quotient(runM, roll.rollWidthM));
  const stripLengthM = walls.reduce((most, wall) => Math.max(most, wall.heightM), 0) + roll.patternRepeatM;

  function cutInto(lengthM) {
    const stripsPerRoll = Math.floor(quotient(roll.rollLengthM, lengthM));
    return { stripsPerRoll, rolls: Math.ceil(strips / stripsPerRoll) };
  }

  const [exact, trimmed] = [cutInto(stripLengthM), cutInto(stripLengthM + TRIM_M)];
  if (exact.stripsPerRoll === 0) {
    return { error: "The roll is too short for one strip. Check its length, the pattern repeat and the tallest wall." };
  }
  return {
    netAreaSqm: netWallAreaSqm(surfaces),
    ...exact,
    strips,
    stripLengthM,
    trimmed: trimmed.rolls > exact.rolls ? trimmed : null,
  };
}
