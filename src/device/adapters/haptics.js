import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

// Every cue has a visible twin, so a phone that cannot vibrate has nothing to report.
const impact = (style) => impactAsync(style).catch(() => {});

export const haptics = {
  press: () => impact(ImpactFeedbackStyle.Light),
  tick: () => impact(ImpactFeedbackStyle.Heavy),
};
