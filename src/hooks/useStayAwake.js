import { useEffect, useId } from "react";
import useIsActive from "./useIsActive.js";
import { useDevice } from "./useServices.js";

/** Keeps the display on while this screen is active. */
export default function useStayAwake(enabled = true) {
  const { display } = useDevice();
  const tag = useId();
  const active = useIsActive();

  useEffect(() => {
    if (active && enabled) return display.keepAwake(tag);
  }, [active, enabled, display, tag]);
}
