import { useEffect, useState } from "react";
import { isOnTarget, wayTo } from "../../domain/heading/guidance.js";
import { useDevice } from "../useServices.js";
import { useAim, useHeading } from "./useCompassStores.js";

const MOVES = {
  left: { icon: "arrow-back", words: "Turn left" },
  right: { icon: "arrow-forward", words: "Turn right" },
  up: { icon: "arrow-up", words: "Tilt up" },
  down: { icon: "arrow-down", words: "Tilt down" },
};

/** The way to the target as `{ icon, words }`, or null while unknown. Ticks once on coming onto it, and on arriving. */
export default function useGuidance(inCamera) {
  const { haptics } = useDevice();
  const direction = useAim((aim) => aim.direction);
  const arrived = useAim((aim) => Boolean(aim.arrived));
  const unsure = useAim((aim) => aim.unsure);
  const isDown = useAim((aim) => aim.isDown);
  const figures = useHeading((heading) => heading);
  const way =
    direction && figures.headingDeg !== null ? wayTo(direction, figures, { inCamera, inSky: isDown === false }) : null;

  const [wasOnTarget, setWasOnTarget] = useState(false);
  const onTarget = way !== null && !arrived && isOnTarget(way.missDeg, wasOnTarget);
  if (onTarget !== wasOnTarget) setWasOnTarget(onTarget);

  useEffect(() => {
    if (onTarget || arrived) haptics.tick();
  }, [onTarget, arrived, haptics]);

  if (arrived)
    return unsure
      ? { icon: "help-circle", words: "You may have arrived" }
      : { icon: "flag", words: "You have arrived" };
  if (!way) return null;
  const below = isDown ? " · below the horizon" : "";
  if (onTarget) return { icon: "checkmark-circle", words: `On target${below}` };
  const { icon, words } = MOVES[way.move];
  return { icon, words: `${words} ${way.byDeg}°${below}` };
}
