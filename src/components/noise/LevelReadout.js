import { useStore } from "zustand";
import { useAppState } from "../../hooks/useServices.js";
import { formatFixed } from "../../utils/numbers.js";
import Icon from "../Icon.js";
import Row from "../Row.js";
import Text from "../Text.js";

const STATES = {
  waiting: { text: "Starting…", icon: "mic", color: "secondary" },
  none: { text: "Not measuring", icon: "mic-off", color: "secondary" },
  within: { text: "Within threshold", icon: "checkmark-circle", color: "good" },
  above: { text: "Above threshold", icon: "warning", color: "danger" },
  clipped: { text: "Louder than shown", icon: "alert-circle", color: "danger" },
};

/** The present level in large figures, and how it stands to the threshold. */
export default function LevelReadout({ thresholdDb }) {
  const { live } = useAppState().noise;
  const figure = useStore(live, ({ db }) => (db === null ? "–" : formatFixed(db)));
  const { text, icon, color } = useStore(
    live,
    ({ signal, db }) => STATES[signal] ?? (db > thresholdDb ? STATES.above : STATES.within),
  );

  return (
    <Row className="justify-between pl-2">
      <Row accessible className="items-baseline gap-1.5">
        <Text variant="figure" testID="noise-level" className={color === "danger" && "text-danger"}>
          {figure}
        </Text>
        <Text variant="heading" className="text-secondary">
          dB(A)
        </Text>
      </Row>
      <Row className="shrink gap-1.5 rounded-card bg-card px-3 py-1.5">
        <Icon name={icon} color={color} size={16} />
        <Text variant="label" className="shrink">
          {text}
        </Text>
      </Row>
    </Row>
  );
}
