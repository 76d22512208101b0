import useIsMissing from "../useIsMissing.js";
import { useSite } from "./useCompassStores.js";
import useHasCompass from "./useHasCompass.js";

/** Align needs the phone's real position to know a bearing, and a gyroscope to hold it. */
export default function useCanAlign() {
  const located = useSite((site) => site.here !== null);
  const hasCompass = useHasCompass();
  return !useIsMissing("gyroscope") && hasCompass && located;
}
