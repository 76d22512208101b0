import Ionicons from "@expo/vector-icons/Ionicons";
import useColors from "../hooks/useColors.js";

/** An Ionicon. `color` is a theme token or a literal colour. Screen readers skip it, so words must say the same. */
export default function Icon({ name, color = "ink", size = 24 }) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color] ?? color} aria-hidden />;
}
