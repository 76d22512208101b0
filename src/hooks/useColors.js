import { Appearance } from "react-native";
import { create } from "zustand";
import { palette } from "../utils/theme.js";

const colorsOf = (scheme) => palette[scheme === "dark" ? "dark" : "light"];

/**
 * The present theme's colours, for SVG and icons, which take no classes. In a browser, useColorScheme reads the media
 * query on every render, and Chromium then drops its change event.
 */
const useColors = create((set) => {
  Appearance.addChangeListener(({ colorScheme }) => set(colorsOf(colorScheme), true));
  return colorsOf(Appearance.getColorScheme());
});

export default useColors;
