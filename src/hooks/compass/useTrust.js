import useIsMissing from "../useIsMissing.js";
import { useHeading } from "./useCompassStores.js";
import useNorth from "./useNorth.js";

const DOUBTFUL_DEG = 15;

/** How far to trust the heading: a `summary` with the ±, the `advice` that goes with it if any, and `isDoubtful`. */
export default function useTrust(needsFigureEight) {
  const north = useNorth();
  const noGyro = useIsMissing("gyroscope");
  const plusMinusDeg = useHeading(({ uncertaintyDeg }) => uncertaintyDeg && Math.ceil(uncertaintyDeg));
  const trouble = useHeading((heading) => heading.trouble);
  const aligned = useHeading((heading) => heading.aligned);
  const wide = plusMinusDeg > DOUBTFUL_DEG;

  function advise() {
    if (plusMinusDeg === null) return "Waiting for the sensors";
    if (aligned) return wide ? "Aligned a while ago: align again" : "Aligned";
    if (trouble === "pole") return "Too near a magnetic pole: use Align";
    if (trouble === "steel") return `Steel nearby: step away${noGyro ? "" : ". Holding on the gyroscope"}`;
    if (needsFigureEight) return "Needs a figure eight";
    return wide ? "Uneven field: step away from steel" : null;
  }

  const advice = advise();
  return {
    summary: plusMinusDeg === null ? north.name : `${north.name} · ±${plusMinusDeg}°`,
    advice,
    isDoubtful: aligned ? wide : advice !== null,
  };
}
