import { View } from "react-native";
import useLoggedTime from "../../hooks/useLoggedTime.js";
import IconBadge from "../IconBadge.js";
import Row from "../Row.js";
import Text from "../Text.js";

/** Takes the place of the meter's settings, which cannot change while a log runs. */
export default function LogProgress({ thresholdDb }) {
  const logged = useLoggedTime();
  return (
    <Row accessible className="min-h-14 gap-3 px-2">
      <IconBadge name="radio-button-on" color="danger" />
      <View className="flex-1">
        <Text variant="control">Logging</Text>
        <Text variant="caption">Threshold {thresholdDb} dB</Text>
      </View>
      <Text variant="heading" testID="noise-logged">
        {logged}
      </Text>
    </Row>
  );
}
