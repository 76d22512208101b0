// The styles that move a Floating box. They are worked out on the UI thread, once a frame.
import { isNearView, rollOf } from "../../../domain/camera/overlay.js";
import { project } from "../../../domain/camera/projection.js";

// Always the same object, so that a hidden box costs no update.
export const HIDDEN = { display: "none" };

export function placedAt({ x, y }, angle, ...more) {
  "worklet";
  return {
    display: "flex",
    transform: [{ translateX: x }, { translateY: y }, { rotate: `${angle.toFixed(4)}rad` }, ...more],
  };
}

/** On a vector and level with the horizon, while anything within `reach` of it can be on screen. */
export function anchoredAt(vector, axes, lens, reach) {
  "worklet";
  const point = project(axes, lens, vector);
  return isNearView(point, lens, reach) ? placedAt(point, rollOf(axes)) : HIDDEN;
}

/** Scaled so that the box's two sides lie on two vectors of the horizon. */
export function spanning(left, right, axes, lens, width) {
  "worklet";
  const from = project(axes, lens, left);
  const to = from && project(axes, lens, right);
  if (!to) return HIDDEN;
  const middle = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
  const span = Math.hypot(to.x - from.x, to.y - from.y);
  return isNearView(middle, lens, span) ? placedAt(middle, rollOf(axes), { scale: span / width }) : HIDDEN;
}
