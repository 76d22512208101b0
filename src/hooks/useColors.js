import { useColorScheme } from "react-native";
import { palette } from "../utils/theme.js";

/** The present theme's colours, for SVG and icons, which take no classes. */
export default function useColors() {
  return palette[useColorScheme() === "dark" ? "dark" : "light"];
}
