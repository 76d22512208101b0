import { useState } from "react";
import useIsMissing from "./useIsMissing.js";
import usePermission from "./usePermission.js";

/**
 * Asks for the camera and follows it. Hand the result to CameraPreview and CameraNotice.
 * `status` is "missing", "asking", "denied", "starting", "ready" or "failed". While it is ready, `takePhoto()`
 * resolves to an upright `{ uri, width, height }`, or rejects.
 */
export default function useCamera({ enabled = true } = {}) {
  const missing = useIsMissing("camera");
  const permission = usePermission("camera", { enabled: enabled && !missing });
  const [session, setSession] = useState(null);

  function status() {
    if (missing) return "missing";
    if (permission !== "granted") return permission === "denied" ? "denied" : "asking";
    if (!session) return "starting";
    return session.failed ? "failed" : "ready";
  }

  return {
    status: status(),
    takePhoto: session?.takePhoto,
    retry: () => setSession(null),
    // A failed preview is unmounted, and the null that it then reports must not mount it again.
    onSession: (next) => setSession((last) => (last?.failed ? last : next)),
  };
}
