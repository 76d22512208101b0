import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { isInside, rollOf } from "../../../domain/camera/overlay.js";
import { project } from "../../../domain/camera/projection.js";
import { toVector } from "../../../domain/directions.js";

// Always the same object, so that a hidden anchor costs no update.
export const HIDDEN = { display: "none" };

/** A box of this size whose middle is the top left of the view, until a transform moves it. */
export const centredBox = (width, height) => ({
  position: "absolute",
  left: -width / 2,
  top: -height / 2,
  width,
  height,
  alignItems: "center",
  justifyContent: "center",
  backfaceVisibility: "hidden",
});

export function placedAt({ x, y }, angle) {
  "worklet";
  return { display: "flex", transform: [{ translateX: x }, { translateY: y }, { rotate: `${angle.toFixed(4)}rad` }] };
}

/** The style that holds a box on a vector, level with the horizon, while any of it can be on screen. */
export function anchoredAt(vector, axes, lens, reach) {
  "worklet";
  const point = project(axes, lens, vector);
  const near = isInside(point, { left: -reach, top: -reach, right: lens.width + reach, bottom: lens.height + reach });
  return near ? placedAt(point, rollOf(axes)) : HIDDEN;
}

/** Holds its children, centred, on a fixed direction in the world. */
export default function Anchor({ pose, lens, azimuthDeg, altitudeDeg = 0, width, height, children }) {
  const vector = toVector({ azimuthDeg, altitudeDeg });
  const reach = Math.max(width, height) / 2;
  const placed = useAnimatedStyle(() => anchoredAt(vector, pose.get().axes, lens, reach));
  return <Animated.View style={[centredBox(width, height), placed]}>{children}</Animated.View>;
}
