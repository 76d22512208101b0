import { useStore } from "zustand";
import { distanceM } from "../../domain/geo/greatCircle.js";
import { useAppState } from "../../hooks/useServices.js";
import useSetting from "../../hooks/useSetting.js";
import { formatDistance } from "../../utils/units.js";
import GpsReadout from "../GpsReadout.js";
import Readout from "../Readout.js";
import Row from "../Row.js";

/** The only part of a walk's screen that a fix re-renders. */
export default function WalkReadouts({ points }) {
  const [units] = useSetting("units");
  const fix = useStore(useAppState().position, (position) => (position.signal === "live" ? position.fix : null));
  const last = points.at(-1);
  return (
    <Row>
      <Readout label="Points" value={points.length} testID="walk-points" />
      <Readout
        label="From last"
        value={fix && last ? formatDistance(distanceM(last, fix), units) : "–"}
        testID="walk-leg"
      />
      <GpsReadout />
    </Row>
  );
}
