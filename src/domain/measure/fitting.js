import { clamp } from "../../utils/numbers.js";
import { toLocalPlane } from "../geo/measurePolygon.js";

// A walk smaller than this is mostly GPS noise, and is not blown up to fill its sketch.
const LEAST_SKETCH_M = 10;
const RING_PX = 22;

/** Lays a frozen picture over a view that may have changed size since, as it does when the keyboard opens. */
export function coverView(picture, view) {
  const zoom = Math.max(view.width / picture.width, view.height / picture.height);
  const [width, height] = [picture.width * zoom, picture.height * zoom];
  const [left, top] = [(view.width - width) / 2, (view.height - height) / 2];
  return {
    width,
    height,
    toView: ({ x, y }) => ({ x: left + x * zoom, y: top + y * zoom }),
    toPicture: ({ x, y }) => ({ x: (x - left) / zoom, y: (y - top) / zoom }),
  };
}

/** A walk's points as `{ x, y }`, north up, centred in a view and `inset` from its edges. */
export function sketchWalk(points, { width, height }, inset) {
  const plane = toLocalPlane(points);
  const [across, along] = [0, 1].map((axis) => {
    const values = plane.map((point) => point[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return { middleM: (low + high) / 2, spanM: Math.max(high - low, LEAST_SKETCH_M) };
  });
  const perMetre = Math.min((width - 2 * inset) / across.spanM, (height - 2 * inset) / along.spanM);
  return plane.map(([eastM, northM]) => ({
    x: width / 2 + (eastM - across.middleM) * perMetre,
    y: height / 2 - (northM - along.middleM) * perMetre,
  }));
}

/** The `{ left, top }` of a line's label: on its middle, or below it where that would hide one of its ends. */
export function placeLabel([from, to], label, view) {
  const fits = Math.abs(to.x - from.x) > label.width + RING_PX || Math.abs(to.y - from.y) > label.height + 2 * RING_PX;
  return {
    left: clamp((from.x + to.x - label.width) / 2, 0, view.width - label.width),
    top: fits ? (from.y + to.y - label.height) / 2 : Math.max(from.y, to.y) + RING_PX,
  };
}
