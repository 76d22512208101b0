import useIsMissing from "../useIsMissing.js";
import useCanAlign from "./useCanAlign.js";
import { useHeading, useSite } from "./useCompassStores.js";
import useHasCompass from "./useHasCompass.js";
import useNorth from "./useNorth.js";

const DOUBTFUL_DEG = 15;
// Where the field dips more steeply, so little of it is level that the ± is wide even with no steel about.
const STEEP_DIP_DEG = 75;

/** How far to trust the heading: a `summary` with the ±, the `advice` that goes with it if any, and `isDoubtful`. */
export default function useTrust(needsFigureEight) {
  const north = useNorth();
  const noGyro = useIsMissing("gyroscope");
  const plusMinusDeg = useHeading(({ uncertaintyDeg }) => uncertaintyDeg && Math.ceil(uncertaintyDeg));
  const trouble = useHeading((heading) => heading.trouble);
  const aligned = useHeading((heading) => heading.aligned);
  const hasCompass = useHasCompass();
  const farNorthOrSouth = useSite(({ here, field }) => here !== null && Math.abs(field.dipDeg) > STEEP_DIP_DEG);
  const cure = useCanAlign() ? "use Align" : "go by the sun or a landmark";
  const wide = plusMinusDeg > DOUBTFUL_DEG;

  function advise() {
    if (!hasCompass) return "No compass sensor";
    if (plusMinusDeg === null) return "Waiting for the sensors";
    if (aligned) return wide ? "Aligned a while ago: align again" : "Aligned";
    if (trouble === "pole") return `Too near a magnetic pole: ${cure}`;
    if (trouble === "steel") return `Steel nearby: step away${noGyro ? "" : ". Holding on the gyroscope"}`;
    if (needsFigureEight) return "Needs a figure eight";
    if (wide && farNorthOrSouth) return `Weak field at this latitude: ${cure}`;
    return wide ? "Uneven field: step away from steel" : null;
  }

  const advice = advise();
  return {
    summary: plusMinusDeg === null ? north.name : `${north.name} · ±${plusMinusDeg}°`,
    advice,
    isDoubtful: aligned ? wide : advice !== null,
  };
}
