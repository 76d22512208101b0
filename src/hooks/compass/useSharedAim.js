import { useLayoutEffect } from "react";
import { useSharedValue } from "react-native-reanimated";
import { useAppState } from "../useServices.js";

/** Part of the aim as a shared value, so that drawing follows the scrubber with no render. `select` must be stable. */
export default function useSharedAim(select) {
  const { instant } = useAppState().compass.aim;
  const shared = useSharedValue(select(instant.getState()));

  useLayoutEffect(() => {
    const copy = () => shared.set(select(instant.getState()));
    copy();
    return instant.subscribe(copy);
  }, [instant, select, shared]);

  return shared;
}

// What is drawn from the aim may outlive it by the moment that the text takes to follow.
const NOWHERE = { azimuthDeg: 0, altitudeDeg: 0 };
export const selectDirection = (aim) => aim.direction ?? NOWHERE;
