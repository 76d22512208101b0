// The geometry of what is drawn over the camera. All of it runs on the UI thread, once a frame.
import { clamp } from "../../utils/numbers.js";
import { wrap180 } from "../angles.js";
import { toVector } from "../directions.js";
import { project, toCamera } from "./projection.js";

/** How far clockwise the horizon lies on the display, in radians. */
export function rollOf(axes) {
  "worklet";
  return Math.atan2(axes[2], axes[5]);
}

/** How far below the middle of the view the horizon lies, measured square to it. */
export function horizonDrop(axes, lens) {
  "worklet";
  const drop = (-lens.focalPx * axes[8]) / Math.max(Math.hypot(axes[2], axes[5]), 1e-6);
  return clamp(drop, -lens.height, lens.height);
}

export function isInside(point, box) {
  "worklet";
  return point !== null && point.x >= box.left && point.x <= box.right && point.y >= box.top && point.y <= box.bottom;
}

export function isNearView(point, lens, margin) {
  "worklet";
  return (
    point !== null &&
    isInside(point, { left: -margin, top: -margin, right: lens.width + margin, bottom: lens.height + margin })
  );
}

/** SVG path data for lines of unit vectors, leaving out what is far off screen. */
export function pathThrough(axes, lens, lines) {
  "worklet";
  let path = "";
  for (const line of lines) {
    let pen = "M";
    for (const vector of line) {
      const point = project(axes, lens, vector);
      const shown = isNearView(point, lens, lens.focalPx / 5);
      if (shown) path += `${pen}${point.x.toFixed(1)} ${point.y.toFixed(1)}`;
      pen = shown ? "L" : "M";
    }
  }
  return path || "M0 0";
}

/** Of the points at which these lines cross the view's two centre lines, the one that is furthest inside the view. */
export function crossingInView(axes, lens, lines) {
  "worklet";
  let [found, least] = [lines[0][0], Infinity];
  for (const line of lines) {
    let from = toCamera(axes, line[0]);
    for (let index = 1; index < line.length; index += 1) {
      const to = toCamera(axes, line[index]);
      const axis = from.right * to.right <= 0 ? "right" : "down";
      const outward = Math.abs(to.right) / lens.width + Math.abs(to.down) / lens.height;
      if (to.ahead > 0 && from[axis] * to[axis] <= 0 && outward < least) {
        const share = from[axis] / (from[axis] - to[axis]) || 0;
        const end = line[index];
        [found, least] = [line[index - 1].map((part, at) => part + (end[at] - part) * share), outward];
      }
      from = to;
    }
  }
  return found;
}

/** Where on the edge of `box` an arrow leads to a direction, with its angle clockwise from up in radians. */
export function edgeArrow({ axes, headingDeg }, lens, direction, box) {
  "worklet";
  // The shortest way to something behind may be over one's head, but people turn on the spot.
  const azimuthDeg = headingDeg + clamp(wrap180(direction.azimuthDeg - headingDeg), -90, 90);
  const { right, down } = toCamera(axes, toVector({ azimuthDeg, altitudeDeg: direction.altitudeDeg }));
  const [x, y] = [lens.width / 2, clamp(lens.height / 2, box.top + 1, box.bottom - 1)];
  const reach = Math.min(
    Math.abs(((right > 0 ? box.right : box.left) - x) / right),
    Math.abs(((down > 0 ? box.bottom : box.top) - y) / down),
  );
  return { x: x + right * reach, y: y + down * reach, angle: Math.atan2(right, -down) };
}
