import { StyleSheet, Text as NativeText } from "react-native";
import { joinClasses } from "../utils/joinClasses.js";
import { typeScale } from "../utils/theme.js";

const VARIANTS = {
  caption: "text-caption font-medium text-secondary",
  label: "text-label font-semibold text-ink",
  detail: "text-detail font-medium text-secondary",
  body: "text-body font-medium text-ink",
  control: "text-control font-semibold text-ink",
  heading: "text-heading font-bold text-ink",
  title: "text-title font-bold text-ink",
  figure: "text-figure font-bold text-ink",
};
const TABULAR = { fontVariant: ["tabular-nums"] };

export default function Text({ variant = "body", className, style, ...props }) {
  return (
    <NativeText
      className={joinClasses(VARIANTS[variant], className)}
      // In a browser NativeWind pushes the classes into a style array, so a memoised one would keep the old ones.
      style={StyleSheet.flatten([TABULAR, style])}
      maxFontSizeMultiplier={typeScale[variant].maxScale}
      {...props}
    />
  );
}
