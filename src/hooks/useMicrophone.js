import { useEffect } from "react";
import useIsActive from "./useIsActive.js";
import useIsMissing from "./useIsMissing.js";
import usePermission from "./usePermission.js";
import { useAppState } from "./useServices.js";

/**
 * Asks for the microphone and keeps `state.noise.live` going while the screen is active. A level does not re-render
 * the caller. Returns "missing", "unknown", "granted" or "denied".
 */
export default function useMicrophone() {
  const { live } = useAppState().noise;
  const active = useIsActive();
  const missing = useIsMissing("microphone");
  const permission = usePermission("microphone", { enabled: !missing });
  const access = missing ? "missing" : permission;

  useEffect(() => {
    if (!active || access !== "granted") return;
    live.start();
    return live.stop;
  }, [active, access, live]);

  return access;
}
