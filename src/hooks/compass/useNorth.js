import { formatBearing, wholeDegrees } from "../../domain/angles.js";
import useSetting from "../useSetting.js";
import { useSite } from "./useCompassStores.js";

/** The north that figures are counted from. `offsetDeg` is its bearing, and the functions turn bearings into figures. */
export default function useNorth() {
  const [chosen] = useSetting("north");
  const declinationDeg = useSite((site) => site.field?.declinationDeg);
  const isTrue = chosen === "true" && declinationDeg !== undefined;
  const offsetDeg = isTrue ? 0 : (declinationDeg ?? 0);
  return {
    name: isTrue ? "True north" : "Magnetic",
    offsetDeg,
    degrees: (bearingDeg) => wholeDegrees(bearingDeg - offsetDeg),
    bearing: (bearingDeg) => formatBearing(bearingDeg - offsetDeg),
  };
}
