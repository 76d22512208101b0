import { useEffect, useEffectEvent } from "react";
import { BackHandler, Pressable, ScrollView, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Button from "./Button.js";
import Row from "./Row.js";
import { useSheetLayer } from "./SheetHost.js";
import Text from "./Text.js";

function SheetBody({ title, onClose, action, footer, scroll = true, children }) {
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(48);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const close = useEffectEvent(onClose);

  useEffect(() => drop.set(withTiming(0, { duration: 140 })), [drop]);
  useEffect(() => {
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <View className="flex-1 overflow-hidden bg-black/50" style={{ paddingBottom: Math.max(insets.bottom, 8) }}>
      <Pressable className="grow" style={{ minHeight: insets.top + 16 }} onPress={onClose} aria-hidden tabIndex={-1} />
      <Animated.View style={[{ flexShrink: 1 }, slide]}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="mx-2 shrink gap-2 rounded-dock bg-card p-3"
        >
          <Text variant="heading" role="heading" numberOfLines={2} className="px-1">
            {title}
          </Text>
          {scroll ? (
            <ScrollView
              className="grow-0"
              contentContainerClassName="gap-2"
              keyboardShouldPersistTaps="handled"
              tabIndex={0}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <Row>
            {footer ?? <Button label="Close" wide onPress={onClose} />}
            {action}
          </Row>
        </View>
      </Animated.View>
    </View>
  );
}

/**
 * A bottom sheet, shown for as long as it is mounted. `action` stands beside the Close button and `footer` replaces it;
 * they stay in view while the rest scrolls. Its content sees the app's and the navigator's contexts, but none that a
 * screen provides.
 */
export default function Sheet(props) {
  useSheetLayer(<SheetBody {...props} />);
  return null;
}
