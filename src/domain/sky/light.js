import { skyPosition } from "./skyPosition.js";

// Photographers' convention, by the sun's height.
const LOWER_EDGES_DEG = { day: 6, golden: -4, blue: -6 };

export const LIGHT_NAMES = { day: "Daylight", golden: "Golden hour", blue: "Blue hour", night: "Night" };

/** "day", "golden", "blue" or "night". */
export function lightAt(atMs, observer) {
  const { altitudeDeg } = skyPosition("sun", atMs, observer);
  return Object.keys(LOWER_EDGES_DEG).find((light) => altitudeDeg > LOWER_EDGES_DEG[light]) ?? "night";
}

/** A trace of the sun cut into `{ light, fromMs, toMs }`. */
export function lightSpans({ points, crossings }, observer) {
  const changes = Object.values(LOWER_EDGES_DEG).flatMap((edgeDeg) =>
    crossings((point) => point.altitudeDeg - edgeDeg),
  );
  const edgesMs = [points[0], ...changes, points.at(-1)].map((point) => point.atMs).sort((a, b) => a - b);
  return edgesMs
    .slice(1)
    .map((toMs, index) => ({ fromMs: edgesMs[index], toMs, light: lightAt((edgesMs[index] + toMs) / 2, observer) }));
}
