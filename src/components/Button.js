import { joinClasses } from "../utils/joinClasses.js";
import Icon from "./Icon.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

const TONES = {
  plain: { box: "bg-fill", text: "text-ink", icon: "ink" },
  accent: { box: "bg-fill", text: "text-action", icon: "action" },
  danger: { box: "bg-fill", text: "text-danger", icon: "danger" },
  primary: { box: "bg-action", text: "text-on-action", icon: "on-action" },
  destructive: { box: "bg-danger", text: "text-on-action", icon: "on-action" },
};

/** `iconOnly` keeps the label for screen readers alone. `wide` takes a share of the room left in a row. */
export default function Button({ label, icon, iconOnly, wide, tone = "plain", className, ...props }) {
  const look = TONES[tone];
  return (
    <Touchable
      label={label}
      className={joinClasses(
        "flex-row items-center justify-center gap-2 rounded-button",
        look.box,
        !iconOnly && "px-3",
        wide && "shrink grow",
        className,
      )}
      {...props}
    >
      {icon ? <Icon name={icon} color={look.icon} size={iconOnly ? 24 : 20} /> : null}
      {iconOnly ? null : (
        <Text variant="control" numberOfLines={2} className={joinClasses("shrink text-center", look.text)}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}
