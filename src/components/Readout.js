import { View } from "react-native";
import Text from "./Text.js";

/** A small label over a figure. Put two to four in a Row. */
export default function Readout({ label, value, testID }) {
  return (
    <View accessible className="shrink grow items-center">
      <Text variant="caption" numberOfLines={1}>
        {label}
      </Text>
      <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit testID={testID}>
        {value}
      </Text>
    </View>
  );
}
