import { enclosedSqm } from "../shoelace.js";
import { isWall, isWithin, MAX_SURFACES, SIZE_LIMITS } from "./surfaces.js";

const MAX_CHARACTERS = 50_000_000;
// Furniture is in `objects`, which is never read. Nor is `rooms`, where a structure repeats these lists.
const LISTS = {
  walls: { type: "wall" },
  doors: { type: "door" },
  openings: { type: "door", doorway: true },
  windows: { type: "window" },
};

const listOf = (value) => (Array.isArray(value) ? value : []);
const isCorner = (value) => Array.isArray(value) && Number.isFinite(value[0]) && Number.isFinite(value[1]);

function readJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function readShape(item, type) {
  const [widthM, heightM] = listOf(item?.dimensions);
  const shape = { widthM, heightM };
  if (!isWithin(shape, SIZE_LIMITS[type])) return null;
  // Where there is an outline, the dimensions are only the box around it.
  const corners = listOf(item.polygonCorners);
  const areaSqm = corners.every(isCorner) ? enclosedSqm(corners) : 0;
  if (areaSqm > 0 && areaSqm < widthM * heightM * 0.9999) shape.outlineAreaSqm = areaSqm;
  if (type === "wall" && item.curve) shape.curved = true;
  return shape;
}

/**
 * Reads RoomPlan's JSON for a room or a structure. Returns `{ surfaces, skippedCount }` or `{ error }`, and never
 * throws. `skippedCount` is how many surfaces had no usable size.
 */
export function parseRoomScan(text) {
  const tooLarge = { error: "The scan is too large for one survey." };
  if (text.length > MAX_CHARACTERS) return tooLarge;
  const scan = readJson(text);
  if (!Array.isArray(scan?.walls)) return { error: "The scan could not be read." };

  const found = Object.entries(LISTS).flatMap(([list, kind]) => listOf(scan[list]).map((item) => ({ item, kind })));
  if (found.length > MAX_SURFACES) return tooLarge;

  const wallIds = new Map();
  const surfaces = found.flatMap(({ item, kind }, index) => {
    const shape = readShape(item, kind.type);
    if (!shape) return [];
    const id = `scanned-${index}`;
    if (isWall(kind) && item.identifier) wallIds.set(item.identifier, id);
    return { id, ...kind, ...shape, parentWallId: isWall(kind) ? null : (wallIds.get(item.parentIdentifier) ?? null) };
  });

  if (!surfaces.some(isWall)) return { error: "The scan found no walls." };
  return { surfaces, skippedCount: found.length - surfaces.length };
}
