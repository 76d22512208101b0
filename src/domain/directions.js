// A direction is `{ azimuthDeg, altitudeDeg }`. A vector is [east, north, up].
import { RADIANS, wrap360 } from "./angles.js";

export function toVector({ azimuthDeg, altitudeDeg }) {
  "worklet";
  const level = Math.cos(altitudeDeg * RADIANS);
  return [
    level * Math.sin(azimuthDeg * RADIANS),
    level * Math.cos(azimuthDeg * RADIANS),
    Math.sin(altitudeDeg * RADIANS),
  ];
}

export function toDirection(vector) {
  return {
    azimuthDeg: wrap360(Math.atan2(vector[0], vector[1]) / RADIANS),
    altitudeDeg: Math.atan2(vector[2], Math.hypot(vector[0], vector[1])) / RADIANS,
  };
}

/** The angle between two unit vectors, from their chord, which stays exact for small angles. */
export const angleBetweenDeg = (a, b) =>
  (2 * Math.asin(Math.min(1, Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]) / 2))) / RADIANS;
