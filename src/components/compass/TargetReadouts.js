import { useAim } from "../../hooks/compass/useCompassStores.js";
import GroundReadouts from "./GroundReadouts.js";
import SkyReadouts from "./sky/SkyReadouts.js";

/** The row of figures that sits in the dock, or above it on a short phone. */
export default function TargetReadouts({ onOpen }) {
  const day = useAim((aim) => aim.day);
  return day ? <SkyReadouts day={day} onPress={() => onOpen("day")} /> : <GroundReadouts />;
}
