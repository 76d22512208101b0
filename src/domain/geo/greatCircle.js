import { RADIANS, wrap360 } from "../angles.js";

export const EARTH_RADIUS_M = 6_371_000;

/** The haversine distance between two `{ lat, lon }` points. */
export function distanceM(from, to) {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * Math.sin(((to.lon - from.lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.atan2(Math.sqrt(haversine), Math.sqrt(Math.max(0, 1 - haversine)));
}

/** The initial great-circle bearing, clockwise from true north. */
export function bearingDeg(from, to) {
  const [fromLat, toLat, across] = [from.lat * RADIANS, to.lat * RADIANS, (to.lon - from.lon) * RADIANS];
  const east = Math.sin(across) * Math.cos(toLat);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(across);
  return wrap360(Math.atan2(east, north) / RADIANS);
}

/** Copies of the places with their `distanceM`, nearest first; or by name, with no distance, when `from` is null. */
export function nearestFirst(places, from) {
  if (!from) {
    const { compare } = new Intl.Collator();
    return [...places].sort((a, b) => compare(a.name, b.name));
  }
  return places
    .map((place) => ({ ...place, distanceM: distanceM(from, place) }))
    .sort((a, b) => a.distanceM - b.distanceM);
}
