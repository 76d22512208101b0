import { useAim, useSite } from "../../hooks/compass/useCompassStores.js";
import useIsMissing from "../../hooks/useIsMissing.js";
import usePositionProblem from "../../hooks/usePositionProblem.js";
import Banner from "../Banner.js";
import PositionNotice from "../PositionNotice.js";
import PlanNote from "./sky/PlanNote.js";

/** The one thing that most needs saying above the rose or the picture. */
export default function CompassNotice({ needsFigureEight, dismissed, onDismiss }) {
  const problem = usePositionProblem();
  const noCompass = [useIsMissing("magnetometer"), useIsMissing("accelerometer")].includes(true);
  const needsPosition = useAim((aim) => Boolean(aim.point) || !aim.direction);
  const unsure = useAim((aim) => aim.unsure);
  const planning = useSite((site) => site.planPlace !== null);
  const dismiss = (name) => () => onDismiss(name);

  if (noCompass && !problem)
    return <Banner tone="caution" title="This phone has no compass sensor" text="Distance and bearing still work." />;
  if (problem && needsPosition)
    return <PositionNotice need="The compass needs your position to point to this target." />;
  if (unsure) return <Banner tone="caution" text="The GPS fix is too poor to tell whether you are there." />;
  if ((problem === "denied" || problem === "off") && !planning && !dismissed.includes(problem)) {
    return (
      <PositionNotice
        need="True north needs your position. The compass shows magnetic north."
        onDismiss={dismiss(problem)}
      />
    );
  }
  if (needsFigureEight && !dismissed.includes("eight")) {
    return <Banner text="Wave the phone in a figure eight to calibrate its compass." onDismiss={dismiss("eight")} />;
  }
  return <PlanNote />;
}
