import { getMoonPosition, getPosition } from "suncalc";
import { RADIANS } from "../angles.js";

// Once a body is geometrically below the horizon, suncalc adds this constant in place of the real refraction.
const SUNCALC_LOW_REFRACTION_DEG = 0.484;
// Rise and set as almanacs give them: the upper limb on a sea horizon, under 34′ of refraction.
const HORIZON_REFRACTION_DEG = 34 / 60;
const SUN_RADIUS_DEG = 16 / 60;
const MOON_RADIUS_KM = 1737.4;

/** Sæmundsson's refraction, which holds down to −1°, faded to nothing at −4° where no ray arrives. */
function lowRefractionDeg(airlessDeg) {
  const heldDeg = Math.max(airlessDeg, -1);
  const fade = Math.max(0, 1 + (airlessDeg - heldDeg) / 3);
  return (fade * 1.02) / 60 / Math.tan((heldDeg + 10.26 / (heldDeg + 5.1)) * RADIANS);
}

/**
 * Where the "sun" or the "moon" appears at a Date or epoch milliseconds, refraction included.
 * `clearanceDeg` is positive from its rising to its setting.
 */
export function skyPosition(body, date, { lat, lon }) {
  const { azimuth, altitude, distance } = (body === "sun" ? getPosition : getMoonPosition)(new Date(date), lat, lon);
  const airlessDeg = altitude - SUNCALC_LOW_REFRACTION_DEG;
  const radiusDeg = body === "sun" ? SUN_RADIUS_DEG : MOON_RADIUS_KM / distance / RADIANS;
  return {
    atMs: Number(date),
    azimuthDeg: azimuth,
    altitudeDeg: airlessDeg < 0 ? airlessDeg + lowRefractionDeg(airlessDeg) : altitude,
    clearanceDeg: airlessDeg + HORIZON_REFRACTION_DEG + radiusDeg,
  };
}
