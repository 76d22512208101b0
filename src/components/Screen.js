import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useIsTyping from "../hooks/useIsTyping.js";
import Dock from "./Dock.js";
import Text from "./Text.js";

// What fits on one line of the narrowest phone. A job's or a survey's own name may be far longer.
const LARGE_TITLE_LETTERS = 16;

/** A title, content that scrolls, and the dock. With `scroll={false}` the content lays itself out, as a list does. */
export default function Screen({ title, dock, scroll = true, children }) {
  const insets = useSafeAreaInsets();
  const typing = useIsTyping();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <Text
        variant={title.length > LARGE_TITLE_LETTERS ? "heading" : "title"}
        role="heading"
        numberOfLines={2}
        className={typing ? "hidden" : "mb-3 px-5 pt-4"}
      >
        {title}
      </Text>
      {scroll ? (
        <ScrollView
          className="flex-1"
          contentContainerClassName="grow gap-3 px-3 pb-3"
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
        >
          {children}
        </ScrollView>
      ) : (
        <View className="flex-1 gap-3 px-3 pb-3">{children}</View>
      )}
      <Dock>{dock}</Dock>
    </View>
  );
}
