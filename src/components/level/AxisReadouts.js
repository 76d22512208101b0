import { useStore } from "zustand";
import { useAppState } from "../../hooks/useServices.js";
import { formatFixed } from "../../utils/numbers.js";
import Readout from "../Readout.js";
import Row from "../Row.js";

const say = (angleDeg) => (angleDeg === undefined ? "–" : `${formatFixed(angleDeg, 1)}°`);

/** The rise along each axis. An upright phone has only the first. */
export default function AxisReadouts() {
  const anglesDeg = useStore(useAppState().level, ({ readout }) => readout?.anglesDeg);
  return (
    <Row>
      <Readout label="Left to right" value={say(anglesDeg?.[0])} testID="level-x" />
      <Readout label="Bottom to top" value={say(anglesDeg?.[1])} testID="level-y" />
    </Row>
  );
}
