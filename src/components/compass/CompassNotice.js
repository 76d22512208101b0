import { useStore } from "zustand";
import { useAim, useSite } from "../../hooks/compass/useCompassStores.js";
import useHasCompass from "../../hooks/compass/useHasCompass.js";
import usePositionProblem from "../../hooks/usePositionProblem.js";
import { useAppState, useDevice } from "../../hooks/useServices.js";
import { formatDateTime, MINUTE_MS } from "../../utils/dates.js";
import Banner from "../Banner.js";
import PositionNotice from "../PositionNotice.js";
import PlanNote from "./sky/PlanNote.js";

// In this time a car goes far enough to move the sunset by a minute.
const OLD_FIX_MS = 15 * MINUTE_MS;

/** The one thing that most needs saying above the rose or the picture. */
export default function CompassNotice({ needsFigureEight, dismissed, onDismiss }) {
  const problem = usePositionProblem();
  const noCompass = !useHasCompass();
  const { clock } = useDevice();
  const oldFixMs = useStore(
    useAppState().position,
    ({ fix }) => fix && clock.now() - fix.atMs > OLD_FIX_MS && fix.atMs,
  );
  const needsPosition = useAim((aim) => Boolean(aim.point) || !aim.direction);
  const unsure = useAim((aim) => aim.unsure);
  const located = useSite((site) => site.here !== null);
  const planning = useSite((site) => site.planPlace !== null);
  const dismiss = (name) => () => onDismiss(name);

  if (noCompass && !problem)
    return <Banner tone="caution" title="This phone has no compass sensor" text="Distance and bearing still work." />;
  if (problem && needsPosition)
    return <PositionNotice need="The compass needs your position to point to this target." />;
  if (unsure) return <Banner tone="caution" text="The GPS fix is too poor to tell whether you are there." />;
  if (oldFixMs && !planning && !dismissed.includes("old")) {
    return (
      <Banner
        tone="caution"
        title={`Last position: ${formatDateTime(oldFixMs)}`}
        text="If you have travelled since, sun, moon and true north are off. Get a GPS fix."
        onDismiss={dismiss("old")}
      />
    );
  }
  if (!located && (problem === "denied" || problem === "off") && !planning && !dismissed.includes(problem)) {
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
