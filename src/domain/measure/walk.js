// A walk is a list of `{ lat, lon, accuracyM }`. Its `kind` is "gpsDistance" or "gpsArea".
import { distanceM } from "../geo/greatCircle.js";
import { measurePolygon, pathLengthM } from "../geo/measurePolygon.js";

export const WORST_GOOD_ACCURACY_M = 20;
export const LEAST_POINTS = { gpsDistance: 2, gpsArea: 3 };
const MOST_POINTS = 500;
const LEAST_STEP_M = 0.5;

export const isPoorFix = ({ accuracyM }) => accuracyM === null || accuracyM > WORST_GOOD_ACCURACY_M;

/** Why this point cannot follow the others, or null. */
export function pointProblem(points, point) {
  if (points.length >= MOST_POINTS) return `A walk holds ${MOST_POINTS} points at most. Finish it, then start another.`;
  if (points.length > 0 && distanceM(points.at(-1), point) < LEAST_STEP_M)
    return "There is a point here already. Walk on to the next.";
  return null;
}

/** Adds up the points' accuracies as independent errors, each times its `leverage` on the result. */
const marginOf = (points, leverage) =>
  points.some(({ accuracyM }) => accuracyM === null)
    ? null
    : Math.hypot(...points.map(({ accuracyM }, index) => accuracyM * leverage(index)));

function measureDistance(points) {
  if (points.length < LEAST_POINTS.gpsDistance) return { error: "A distance needs at least two points." };
  // Every point but the two ends belongs to two segments.
  const margin = marginOf(points, (index) => (index === 0 || index === points.length - 1 ? 1 : Math.SQRT2));
  return { valueMeters: pathLengthM(points), areaSqm: null, perimeterMeters: null, margin };
}

function measureArea(points) {
  const { areaSqm, perimeterM, error } = measurePolygon(points);
  if (error) return { error };
  // A corner that moves sweeps a triangle whose base joins its two neighbours.
  const margin = marginOf(points, (index) => distanceM(points.at(index - 1), points[(index + 1) % points.length]) / 2);
  return { valueMeters: perimeterM, areaSqm, perimeterMeters: perimeterM, margin };
}

/**
 * A Measurement's `{ valueMeters, areaSqm, perimeterMeters, margin }`, or `{ error }`.
 * `margin` is the ± of the area in m², or of the distance in metres; null if a point's accuracy is unknown.
 */
export const measureWalk = (kind, points) => (kind === "gpsArea" ? measureArea : measureDistance)(points);
