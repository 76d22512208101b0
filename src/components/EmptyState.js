import { View } from "react-native";
import IconBadge from "./IconBadge.js";
import Text from "./Text.js";

/** Fills the room where there is nothing to show yet, and says what to do next. */
export default function EmptyState({ icon, color, title, text, children }) {
  return (
    <View className="grow items-center justify-center gap-3 px-5 py-4">
      <IconBadge name={icon} color={color} size={64} />
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {text ? (
        <Text variant="detail" className="text-center">
          {text}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
