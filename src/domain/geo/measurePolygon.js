import { kinks } from "@turf/kinks";
import { RADIANS, wrap180 } from "../angles.js";
import { enclosedSqm } from "../shoelace.js";
import { distanceM, EARTH_RADIUS_M } from "./greatCircle.js";

const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;
const SAME_POINT_M = 0.001;
const LEAST_AREA_SQM = 0.01;

const sum = (values) => values.reduce((total, value) => total + value, 0);

/** The sum of the haversine segments between `{ lat, lon }` points. */
export const pathLengthM = (points) => sum(points.slice(1).map((point, index) => distanceM(points[index], point)));

/** Each point as [east, north] in metres from the first, on a local equirectangular plane that may span 180°. */
export function toLocalPlane(points) {
  const lats = points.map(({ lat }) => lat);
  const narrowing = Math.cos((sum(lats) / lats.length) * RADIANS);
  return points.map(({ lat, lon }) => [
    wrap180(lon - points[0].lon) * narrowing * METRES_PER_DEGREE,
    (lat - points[0].lat) * METRES_PER_DEGREE,
  ]);
}

/** The `{ areaSqm, perimeterM }` of an outline, which closes by itself, or `{ error }`. */
export function measurePolygon(points) {
  const corners = points.filter((point, index) => distanceM(points.at(index - 1), point) > SAME_POINT_M);
  if (corners.length < 3) return { error: "An area needs at least three different corners." };

  const plane = toLocalPlane(corners);
  const ring = [...plane, plane[0]];
  if (kinks({ type: "Polygon", coordinates: [ring] }).features.length > 0)
    return { error: "The outline crosses itself. Undo back to the crossing, or add the corners that are missing." };

  const areaSqm = enclosedSqm(plane);
  if (areaSqm < LEAST_AREA_SQM) return { error: "The corners lie in one line. Add one to the side of it." };
  return { areaSqm, perimeterM: pathLengthM([...corners, corners[0]]) };
}
