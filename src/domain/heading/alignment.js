import { RADIANS, wrap180 } from "../angles.js";
import { bearingDeg, distanceM } from "../geo/greatCircle.js";
import { skyPosition } from "../sky/skyPosition.js";

// How well a hand lays the reticle on something, or the phone along a shadow.
const AIM_DEG = { reticle: 1, shadow: 2 };
// Higher up, a small slip of the hand is a large change of bearing.
const MAX_ALTITUDE_DEG = 70;
const MAX_HEIGHT_MISS_DEG = 6;
const MAX_PLACE_DOUBT_DEG = 5;
// A saved place was itself fixed by GPS or picked on a map.
const PLACE_ACCURACY_M = 5;
const WALKED_AWAY_M = 20;

function bodyReference(kind, fix, nowMs) {
  const body = kind === "moon" ? "moon" : "sun";
  const { azimuthDeg, altitudeDeg } = skyPosition(body, nowMs, fix);
  if (altitudeDeg < 0) return { error: `The ${body} is below the horizon now.` };
  if (altitudeDeg > MAX_ALTITUDE_DEG) return { error: `The ${body} is nearly overhead, so it gives no bearing.` };
  if (kind === "shadow") return { azimuthDeg: azimuthDeg + 180, uncertaintyDeg: AIM_DEG.shadow };
  return { azimuthDeg, altitudeDeg, uncertaintyDeg: AIM_DEG.reticle / Math.cos(altitudeDeg * RADIANS) };
}

function placeReference(place, fix) {
  const doubtDeg = Math.atan2(Math.hypot(fix.accuracyM ?? Infinity, PLACE_ACCURACY_M), distanceM(fix, place)) / RADIANS;
  if (doubtDeg > MAX_PLACE_DOUBT_DEG) return { error: "That place is too close for this GPS fix." };
  return { azimuthDeg: bearingDeg(fix, place), uncertaintyDeg: Math.hypot(doubtDeg, AIM_DEG.reticle) };
}

/** The true bearing of a landmark, `{ kind: "sun" | "moon" | "shadow" | "place", place? }`, or why it cannot serve. */
export const findReference = ({ kind, place }, fix, nowMs) =>
  kind === "place" ? placeReference(place, fix) : bodyReference(kind, fix, nowMs);

function findSlip(kind, reference, { altitudeDeg }) {
  if (kind === "shadow") return altitudeDeg > -60 && "Lay the phone flat along the shadow.";
  if (kind === "place") return Math.abs(altitudeDeg) > 45 && "Hold the phone up, with the reticle on the place.";
  const missed = Math.abs(altitudeDeg - reference.altitudeDeg) > MAX_HEIGHT_MISS_DEG;
  return missed && `The reticle is not on the ${kind}, which is ${Math.round(reference.altitudeDeg)}° high.`;
}

/** What to add to the heading of a phone that is aimed at the landmark: `{ errorDeg, uncertaintyDeg }` or `{ error }`. */
export function measureAlignment(landmark, fix, nowMs, { headingDeg, sight }) {
  const reference = findReference(landmark, fix, nowMs);
  const error = reference.error || findSlip(landmark.kind, reference, sight);
  if (error) return { error };
  const shownDeg = landmark.kind === "shadow" ? headingDeg : sight.azimuthDeg;
  return { errorDeg: wrap180(reference.azimuthDeg - shownDeg), uncertaintyDeg: reference.uncertaintyDeg };
}

export const hasWalkedAway = (from, fix) =>
  distanceM(from, fix) > WALKED_AWAY_M + Math.max(from.accuracyM ?? 0, fix.accuracyM ?? 0);
