import { useAim } from "../../hooks/compass/useCompassStores.js";
import useColors from "../../hooks/useColors.js";
import { scenery } from "../../utils/theme.js";

/** Each kind of target's name, icon and colour token. */
export const TARGETS = {
  north: { name: "North", icon: "compass", color: "danger" },
  place: { name: "Saved place", icon: "location", color: "action" },
  coordinate: { name: "Coordinate", icon: "navigate", color: "action" },
  sun: { name: "Sun", icon: "sunny", color: "sun-ink" },
  moon: { name: "Moon", icon: "moon", color: "moon" },
  bearing: { name: "Locked line", icon: "lock-closed", color: "good" },
};

export const selectTargetName = (aim) => aim.point?.name ?? TARGETS[aim.kind].name;

/** The `fill` of the present target's shapes, grey below the horizon, and the `ink` that reads on it. */
export function useTargetPaint() {
  const colors = useColors();
  const kind = useAim((aim) => aim.kind);
  const isDown = useAim((aim) => aim.isDown);
  if (isDown || kind === "sun") return { fill: isDown ? colors.down : colors.sun, ink: scenery.shade };
  return { fill: colors[TARGETS[kind].color], ink: colors["on-action"] };
}
