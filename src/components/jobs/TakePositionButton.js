import { useStore } from "zustand";
import useGps from "../../hooks/useGps.js";
import usePositionProblem from "../../hooks/usePositionProblem.js";
import { useAppState } from "../../hooks/useServices.js";
import useSetting from "../../hooks/useSetting.js";
import { formatAccuracy } from "../../utils/units.js";
import ListRow from "../ListRow.js";
import PositionNotice from "../PositionNotice.js";

/** Runs the GPS and hands a fresh, precise fix to `onTake`, or says why there is none. */
export default function TakePositionButton({ onTake }) {
  const { position } = useAppState();
  const [units] = useSetting("units");
  const accuracy = useStore(position, ({ fix }) => formatAccuracy(fix?.accuracyM ?? null, units));
  const problem = usePositionProblem();
  useGps();

  function take() {
    const fix = position.freshFix();
    if (fix) onTake(fix);
  }

  if (problem) return <PositionNotice need="Allow it to take your position as the site, or enter the site here." />;
  return (
    <ListRow inset icon="locate" title="Use current position" detail={`GPS accuracy ${accuracy}`} onPress={take} />
  );
}
