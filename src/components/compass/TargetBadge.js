import { View } from "react-native";
import { useAim } from "../../hooks/compass/useCompassStores.js";
import Icon from "../Icon.js";
import { TARGETS, useTargetPaint } from "./targets.js";

/** The present target's icon on a disc. */
export default function TargetBadge({ size, rim }) {
  const kind = useAim((aim) => aim.kind);
  const { fill, ink } = useTargetPaint();
  return (
    <View
      className="items-center justify-center rounded-full border-[3px]"
      style={{ width: size, height: size, backgroundColor: fill, borderColor: rim }}
    >
      <Icon name={TARGETS[kind].icon} color={ink} size={Math.round(size * 0.54)} />
    </View>
  );
}
