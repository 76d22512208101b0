import { useEffect, useState } from "react";
import { isOnTarget, turnDeg } from "../../domain/heading/guidance.js";
import { useDevice } from "../useServices.js";
import { useAim, useHeading } from "./useCompassStores.js";

/** The way to the target as `{ icon, words }`, or null while unknown. Ticks once on coming onto it, and on arriving. */
export default function useGuidance() {
  const { haptics } = useDevice();
  const bearingDeg = useAim((aim) => aim.direction?.azimuthDeg);
  const arrived = useAim((aim) => Boolean(aim.arrived));
  const unsure = useAim((aim) => aim.unsure);
  const isDown = useAim((aim) => aim.isDown);
  const offDeg = useHeading(({ headingDeg }) =>
    headingDeg === null || bearingDeg === undefined ? null : Math.round(turnDeg(headingDeg, bearingDeg)),
  );

  const [wasOnTarget, setWasOnTarget] = useState(false);
  const onTarget = offDeg !== null && !arrived && isOnTarget(offDeg, wasOnTarget);
  if (onTarget !== wasOnTarget) setWasOnTarget(onTarget);

  useEffect(() => {
    if (onTarget || arrived) haptics.tick();
  }, [onTarget, arrived, haptics]);

  if (arrived)
    return unsure
      ? { icon: "help-circle", words: "You may have arrived" }
      : { icon: "flag", words: "You have arrived" };
  if (offDeg === null) return null;
  const below = isDown ? " · below the horizon" : "";
  if (onTarget) return { icon: "checkmark-circle", words: `On target${below}` };
  return {
    icon: offDeg > 0 ? "arrow-forward" : "arrow-back",
    words: `Turn ${offDeg > 0 ? "right" : "left"} ${Math.abs(offDeg)}°${below}`,
  };
}
