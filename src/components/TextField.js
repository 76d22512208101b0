import { TextInput, View } from "react-native";
import useColors from "../hooks/useColors.js";
import { joinClasses } from "../utils/joinClasses.js";
import { typeScale } from "../utils/theme.js";
import ErrorText from "./ErrorText.js";
import Row from "./Row.js";
import Text from "./Text.js";

/** A labelled input with its error, or else its hint, beneath it. `accessory` is a button beside it. */
export default function TextField({ label, error, hint, accessory, className, ...props }) {
  const colors = useColors();
  return (
    <View className={joinClasses("gap-1", className)}>
      <Text variant="caption" className="px-1" aria-hidden>
        {label}
      </Text>
      <Row>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          returnKeyType="done"
          placeholderTextColor={colors.secondary}
          maxFontSizeMultiplier={typeScale.control.maxScale}
          className={joinClasses(
            "min-h-14 min-w-14 flex-1 rounded-button border-2 bg-fill px-3 py-2 font-medium text-control text-ink",
            error ? "border-danger" : "border-fill",
          )}
          {...props}
        />
        {accessory}
      </Row>
      <ErrorText>{error}</ErrorText>
      {hint && !error ? (
        <Text variant="detail" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
