import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

// `willChange` lets a browser keep the box as a layer and only move it, as a phone does anyway.
const { box } = StyleSheet.create({
  box: { position: "absolute", alignItems: "center", justifyContent: "center", willChange: "transform" },
});

/** A box that centres its children. Its middle is the top left of the view, until its `style` moves it. */
export default function Floating({ width, height, style, ...props }) {
  return <Animated.View style={[box, { left: -width / 2, top: -height / 2, width, height }, style]} {...props} />;
}
