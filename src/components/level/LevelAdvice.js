import { useStore } from "zustand";
import { adviseRaise } from "../../domain/level/advice.js";
import { useAppState } from "../../hooks/useServices.js";
import Icon from "../Icon.js";
import Row from "../Row.js";
import Text from "../Text.js";

export default function LevelAdvice({ zeroed }) {
  const advice = useStore(useAppState().level, ({ readout }) => readout && !readout.isLevel && adviseRaise(readout));
  return (
    <Row className="h-9 justify-center">
      {advice ? null : <Icon name="checkmark-circle" color="good" />}
      <Text variant="heading" testID="level-advice" className={!advice && "text-good"}>
        {advice || (zeroed ? "Same as your zero" : "Dead level")}
      </Text>
    </Row>
  );
}
