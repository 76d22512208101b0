import { useEffect } from "react";
import { useStore } from "zustand";
import useIsActive from "./useIsActive.js";
import { useAppState } from "./useServices.js";

/**
 * Asks for a permission when the tool first opens, and looks again on every return to it.
 * Returns "unknown", "granted", "approximate" or "denied".
 */
export default function usePermission(name, { enabled = true } = {}) {
  const { permissions } = useAppState();
  const active = useIsActive();

  useEffect(() => {
    if (active && enabled) permissions.askOnce(name);
  }, [active, enabled, name, permissions]);

  return useStore(permissions, (statuses) => statuses[name] ?? "unknown");
}
