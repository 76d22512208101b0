import { allFitIn, fitsIn, isOpening, isWall, openingsIn } from "./surfaces.js";

const KINDS = { wall: "Wall", door: "Door", window: "Window" };

function wallCaution(wall, openings) {
  if (wall.curved) return "Curved: check its width along the curve.";
  const crowded = openings.every((opening) => fitsIn(opening, wall)) && !allFitIn(openings, wall);
  return crowded ? "Its openings add up to more than the wall. Check their sizes." : null;
}

/**
 * The review list: `{ id, surface, name, caution }` for each wall followed by its openings, and last the openings
 * that belong to no wall.
 */
export function reviewSurfaces(surfaces) {
  const walls = surfaces.filter(isWall);
  const counts = {};

  function entry(surface, caution) {
    const kind = surface.doorway ? "Doorway" : KINDS[surface.type];
    counts[kind] = (counts[kind] ?? 0) + 1;
    return { id: surface.id, surface, name: `${kind} ${counts[kind]}`, caution };
  }

  const openingEntry = (opening, candidates, which) =>
    entry(opening, candidates.some((wall) => fitsIn(opening, wall)) ? null : `Larger than ${which}. Check the sizes.`);

  const placed = walls.flatMap((wall) => {
    const openings = openingsIn(surfaces, wall);
    return [
      entry(wall, wallCaution(wall, openings)),
      ...openings.map((opening) => openingEntry(opening, [wall], "its wall")),
    ];
  });
  const loose = surfaces.filter(
    (surface) => isOpening(surface) && !walls.some(({ id }) => id === surface.parentWallId),
  );
  return [...placed, ...loose.map((opening) => openingEntry(opening, walls, "any wall"))];
}
