import { View } from "react-native";
import useColors from "../hooks/useColors.js";
import Icon from "./Icon.js";

/** An icon on a rounded square tinted with the same theme colour. */
export default function IconBadge({ name, color = "action", size = 42 }) {
  const colors = useColors();
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.28, backgroundColor: `${colors[color]}22` }}
    >
      <Icon name={name} color={color} size={Math.round(size * 0.57)} />
    </View>
  );
}
