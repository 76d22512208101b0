import { formatDistance } from "../../utils/units.js";
import useSetting from "../useSetting.js";
import { useAim } from "./useCompassStores.js";

/** How far the target is, in the user's units, or null if it has no known distance. */
export default function useTargetDistance() {
  const [units] = useSetting("units");
  return useAim(({ distanceM }) => (distanceM === undefined ? null : formatDistance(distanceM, units)));
}
