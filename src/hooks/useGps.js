import { useEffect } from "react";
import useIsActive from "./useIsActive.js";
import usePermission from "./usePermission.js";
import { useAppState } from "./useServices.js";

/** Asks for location and keeps `state.position` live while the screen is active. A fix does not re-render the caller. */
export default function useGps({ enabled = true } = {}) {
  const { position } = useAppState();
  const active = useIsActive();
  const permission = usePermission("location", { enabled });

  useEffect(() => {
    if (permission === "denied") position.reset();
    else if (active && enabled && permission !== "unknown") return position.start();
  }, [active, enabled, permission, position]);
}
