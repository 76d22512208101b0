import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

// `willChange` lets a browser keep the drawing as a layer and only turn it, as a phone does anyway.
const CENTRED = { alignItems: "center", justifyContent: "center", willChange: "transform" };

/** Fills its parent and turns its centred children clockwise by the shared `angleDeg`. Nothing is drawn again. */
export default function Turning({ angleDeg, children }) {
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${angleDeg.get().toFixed(2)}deg` }] }));
  return <Animated.View style={[StyleSheet.absoluteFill, CENTRED, turned]}>{children}</Animated.View>;
}
