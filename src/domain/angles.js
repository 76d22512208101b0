export const RADIANS = Math.PI / 180;

/** Into 0 ≤ angle < 360. */
export function wrap360(angleDeg) {
  "worklet";
  return ((angleDeg % 360) + 360) % 360;
}

/** Into −180 ≤ angle < 180: of a difference, the short way round. */
export function wrap180(angleDeg) {
  "worklet";
  return wrap360(angleDeg + 180) - 180;
}

const POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];

export const wholeDegrees = (bearingDeg) => wrap360(Math.round(bearingDeg));
export const cardinalPoint = (bearingDeg) => POINTS[Math.round(wholeDegrees(bearingDeg) / 45) % 8];
export const formatBearing = (bearingDeg) => `${wholeDegrees(bearingDeg)}° ${cardinalPoint(bearingDeg)}`;
