// A surface is `{ id, type, widthM, heightM, parentWallId }`, and its type is "wall", "door" or "window".
// A scan may add `outlineAreaSqm` to a sloped wall, `curved` to one that needs review, and `doorway` to a door.

export const MAX_SURFACES = 500;

const upTo = (maxM) => ({ minM: 0.01, maxM });
const OPENING_LIMITS = { widthM: upTo(30), heightM: upTo(30) };
/** The sizes that each type may have, in parseLength's terms. */
export const SIZE_LIMITS = {
  wall: { widthM: upTo(100), heightM: upTo(30) },
  door: OPENING_LIMITS,
  window: OPENING_LIMITS,
};

// A scanned doorway that fills its wall can come out a hair larger than it.
const SLACK = 1.002;

/** Whether each length that `limits` names is a number within them. */
export const isWithin = (lengths, limits) =>
  Object.entries(limits).every(
    ([key, { minM, maxM }]) => Number.isFinite(lengths[key]) && lengths[key] >= minM && lengths[key] <= maxM,
  );

export const isWall = (surface) => surface.type === "wall";
export const isOpening = (surface) => surface.type === "door" || surface.type === "window";
export const surfaceAreaSqm = (surface) => surface.outlineAreaSqm ?? surface.widthM * surface.heightM;
export const openingsIn = (surfaces, wall) => surfaces.filter((surface) => surface.parentWallId === wall.id);
const totalAreaSqm = (surfaces) => surfaces.reduce((sum, surface) => sum + surfaceAreaSqm(surface), 0);

export const netWallAreaSqm = (surfaces) =>
  Math.max(0, Number((totalAreaSqm(surfaces.filter(isWall)) - totalAreaSqm(surfaces.filter(isOpening))).toFixed(9)));

export const fitsIn = (opening, wall) =>
  opening.widthM <= wall.widthM * SLACK && opening.heightM <= wall.heightM * SLACK;
export const allFitIn = (openings, wall) => totalAreaSqm(openings) <= surfaceAreaSqm(wall) * SLACK ** 2;

/** The surface as its user has confirmed it. That settles a curve, and a new size replaces a scanned outline. */
export function reviseSurface({ curved, outlineAreaSqm, ...surface }, changes) {
  const revised = { ...surface, ...changes };
  const sameSize = revised.widthM === surface.widthM && revised.heightM === surface.heightM;
  return sameSize && outlineAreaSqm ? { ...revised, outlineAreaSqm } : revised;
}

/** Replaces the surface of the same id, or adds it. */
export const withSurface = (surfaces, surface) =>
  surfaces.some(({ id }) => id === surface.id)
    ? surfaces.map((other) => (other.id === surface.id ? surface : other))
    : [...surfaces, surface];

/** A wall takes its doors and windows with it. */
export const withoutSurface = (surfaces, id) =>
  surfaces.filter((surface) => surface.id !== id && surface.parentWallId !== id);
