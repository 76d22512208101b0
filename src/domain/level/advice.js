import { isFlat } from "./faces.js";

const SIDES = [
  ["left", "right"],
  ["bottom", "top"],
];

/** Names the low side of a tilt that is not level: "Raise the left end", "Raise the top right". */
export function adviseRaise({ face, anglesDeg }) {
  const low = anglesDeg.flatMap((angleDeg, index) => (angleDeg === 0 ? [] : SIDES[index][angleDeg > 0 ? 0 : 1]));
  if (low.length === 2) return `Raise the ${low[1]} ${low[0]}`;
  return `Raise the ${low[0]} ${isFlat(face) ? "edge" : "end"}`;
}
