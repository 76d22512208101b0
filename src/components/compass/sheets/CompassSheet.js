import { useAim } from "../../../hooks/compass/useCompassStores.js";
import AlignSheet from "./AlignSheet.js";
import CoordinateSheet from "./CoordinateSheet.js";
import DaySheet from "./DaySheet.js";
import GuideSheet from "./GuideSheet.js";
import MoreSheet from "./MoreSheet.js";
import NewPlanSheet from "./NewPlanSheet.js";
import PassesSheet from "./PassesSheet.js";
import PlaceTargetSheet from "./PlaceTargetSheet.js";
import PlanSheet from "./PlanSheet.js";
import TargetSheet from "./TargetSheet.js";
import TimeSheet from "./TimeSheet.js";

const SHEETS = {
  align: AlignSheet,
  coordinate: CoordinateSheet,
  guide: GuideSheet,
  more: MoreSheet,
  newPlan: NewPlanSheet,
  place: PlaceTargetSheet,
  plan: PlanSheet,
  target: TargetSheet,
};
const SKY_SHEETS = { day: DaySheet, passes: PassesSheet, time: TimeSheet };

/** The compass's sheet of this name. Each may `onOpen` another in its place, or begin an aiming step with `onStep`. */
export default function CompassSheet({ name, ...props }) {
  const day = useAim((aim) => aim.day);
  const Chosen = SHEETS[name] ?? SKY_SHEETS[name];
  return day || name in SHEETS ? <Chosen day={day} {...props} /> : null;
}
