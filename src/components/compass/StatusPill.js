import { View } from "react-native";
import useTrust from "../../hooks/compass/useTrust.js";
import Icon from "../Icon.js";
import Row from "../Row.js";
import Text from "../Text.js";
import Touchable from "../Touchable.js";

/** The heading's ±, with the reason and the cure when it has grown. */
export default function StatusPill({ needsFigureEight, onPress }) {
  const { summary, advice, isDoubtful } = useTrust(needsFigureEight);
  return (
    <Touchable
      testID="status"
      label={[summary, advice].filter(Boolean).join(". ")}
      onPress={onPress}
      className="flex-1 items-end justify-center"
    >
      <View className="max-w-full rounded-2xl bg-card px-2.5 py-1.5">
        <Row className="gap-1.5">
          <Icon name={isDoubtful ? "warning" : "checkmark-circle"} color={isDoubtful ? "sun-ink" : "good"} size={16} />
          <Text variant="caption" className="shrink font-semibold text-ink">
            {summary}
          </Text>
        </Row>
        {advice ? <Text variant="caption">{advice}</Text> : null}
      </View>
    </Touchable>
  );
}
