import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The floating card under the thumb that holds a screen's primary controls: three rows of them at most. */
export default function Dock({ children, onLayout }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      testID="dock"
      onLayout={onLayout}
      className="mx-2 gap-2 rounded-dock bg-card p-3"
      style={{ marginBottom: Math.max(insets.bottom, 8), boxShadow: "0 4px 16px rgba(0, 0, 0, 0.14)" }}
    >
      {children}
    </View>
  );
}
