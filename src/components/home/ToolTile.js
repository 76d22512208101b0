import { useFrameSize } from "@react-navigation/elements";
import { View } from "react-native";
import useIsShortPhone from "../../hooks/useIsShortPhone.js";
import Icon from "../Icon.js";
import IconBadge from "../IconBadge.js";
import Text from "../Text.js";
import Touchable from "../Touchable.js";

/** One tool on Home. The `lead` tile is twice as wide and carries a `note`. */
export default function ToolTile({ tool, lead, note, onPress }) {
  const short = useIsShortPhone();
  // Below this width, the longest name in large type leaves no room for a large icon.
  const narrow = useFrameSize((frame) => frame.width < 390);
  const control = { testID: `tool-${tool.id}`, label: tool.name, onPress };

  if (tool.unavailable) {
    return (
      <Touchable
        {...control}
        label={`${tool.name}: ${tool.unavailable}`}
        disabled
        className="flex-1 items-center justify-center rounded-card border border-dashed border-down opacity-100"
      >
        <Text variant="label" numberOfLines={1} className="text-secondary">
          {tool.name}
        </Text>
        <Text variant="caption" numberOfLines={2} className="text-center">
          {tool.unavailable}
        </Text>
      </Touchable>
    );
  }

  if (lead) {
    return (
      <Touchable {...control} className="flex-1 flex-row items-center gap-2 rounded-card bg-action pl-3 pr-2">
        <Icon name={tool.icon} color="on-action" size={narrow ? 30 : 44} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit className="text-on-action">
            {tool.name}
          </Text>
          <Text variant="label" numberOfLines={1} className="font-medium text-on-action">
            {note}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <Touchable {...control} className="flex-1 items-center justify-center gap-1 rounded-card bg-card">
      <IconBadge name={tool.icon} color={tool.color} size={short ? 34 : 42} />
      <Text variant="label" numberOfLines={1}>
        {tool.name}
      </Text>
    </Touchable>
  );
}
