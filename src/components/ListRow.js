import { View } from "react-native";
import { joinClasses } from "../utils/joinClasses.js";
import Icon from "./Icon.js";
import IconBadge from "./IconBadge.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

/**
 * A row to tap: icon, title, a line of detail and a `value`. It ends in a chevron, a tick when `selected`, or
 * `trailing`. It is a card on a screen's background; inside a sheet, dock or card, pass `inset`.
 */
export default function ListRow({ icon, color, title, detail, value, selected, trailing, inset, className, ...props }) {
  return (
    <Touchable
      label={[title, detail, value, selected && "selected"].filter(Boolean).join(", ")}
      className={joinClasses(
        "flex-row items-center gap-3 border-2 px-2.5",
        inset ? "rounded-button border-fill bg-fill py-1" : "rounded-card border-card bg-card py-2.5",
        selected && "border-action",
        className,
      )}
      {...props}
    >
      {icon ? <IconBadge name={icon} color={color} /> : null}
      <View className="flex-1">
        <Text variant="control" numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" numberOfLines={4}>
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? <Text variant="control">{value}</Text> : null}
      {trailing ?? (
        <Icon
          name={selected ? "checkmark-circle" : "chevron-forward"}
          color={selected ? "action" : "secondary"}
          size={20}
        />
      )}
    </Touchable>
  );
}
