import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import Svg from "react-native-svg";
import { EXTENT } from "./dial.js";

/** One sheet of a square drawing. An animated `motion` style moves it whole, so that nothing on it is drawn again. */
export default function DialLayer({ motion, children }) {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, motion]}>
      <Svg width="100%" height="100%" viewBox={`${-EXTENT / 2} ${-EXTENT / 2} ${EXTENT} ${EXTENT}`}>
        {children}
      </Svg>
    </Animated.View>
  );
}
