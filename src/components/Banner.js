import { View } from "react-native";
import { joinClasses } from "../utils/joinClasses.js";
import Button from "./Button.js";
import Icon from "./Icon.js";
import Row from "./Row.js";
import Text from "./Text.js";

const TONES = {
  info: { name: "information-circle", color: "action" },
  good: { name: "checkmark-circle", color: "good" },
  caution: { name: "warning", color: "sun-ink" },
  danger: { name: "alert-circle", color: "danger" },
};

/** A message in a card, with an optional `action` of `{ label, run }` and an optional Dismiss. */
export default function Banner({ tone = "info", title, text, action, onDismiss, className }) {
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      className={joinClasses("rounded-card border border-line bg-card", className)}
    >
      <Row className={joinClasses("pl-3", !onDismiss && "pr-3")}>
        <Icon {...TONES[tone]} size={22} />
        <View className="flex-1 py-2.5">
          {title ? <Text variant="control">{title}</Text> : null}
          <Text variant="detail" className={!title && "text-ink"}>
            {text}
          </Text>
        </View>
        {onDismiss ? (
          <Button label="Dismiss" icon="close" iconOnly className="bg-transparent" onPress={onDismiss} />
        ) : null}
      </Row>
      {action ? <Button label={action.label} tone="accent" className="mx-2 mb-2" onPress={() => action.run()} /> : null}
    </View>
  );
}
