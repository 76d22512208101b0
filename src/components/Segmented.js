import { View } from "react-native";
import { joinClasses } from "../utils/joinClasses.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

/** One choice among a few `options` of `{ value, label }`. With `tabs`, screen readers announce it as a tab bar. */
export default function Segmented({ label, options, value, onChange, tabs, className }) {
  return (
    <View
      role={tabs ? "tablist" : "radiogroup"}
      aria-label={label}
      className={joinClasses("flex-row rounded-button bg-fill", className)}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            {...(tabs ? { role: "tab", "aria-selected": chosen } : { role: "radio", "aria-checked": chosen })}
            onPress={() => onChange(option.value)}
            className="shrink grow p-1"
          >
            <View
              className={joinClasses(
                "grow items-center justify-center rounded-[11px] border-2 px-1",
                chosen ? "border-action bg-card" : "border-fill",
              )}
            >
              <Text variant="label" className={joinClasses("text-center", chosen && "text-action")}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
