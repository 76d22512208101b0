import { useAnimatedStyle } from "react-native-reanimated";
import { Circle, Path } from "react-native-svg";
import useColors from "../../hooks/useColors.js";
import { BUBBLE, EXTENT, travelOf } from "./dial.js";
import DialLayer from "./DialLayer.js";

const TICK = "M-8 0.5L-2.5 6L8 -5.5";
const GLINT = "M-11.5 -3A12 12 0 0 1 -3 -11.5";

/** Floats towards the high side, as far as `limitDeg`. `size` is the drawing's width in points. */
export default function Bubble({ anglesDeg, limitDeg, size, tint, isLevel }) {
  const colors = useColors();
  const float = useAnimatedStyle(() => {
    const rightDeg = anglesDeg.get()[0];
    const topDeg = anglesDeg.get()[1] ?? 0;
    const offDeg = Math.hypot(rightDeg, topDeg);
    const pointsPerDeg = offDeg && (travelOf(Math.min(offDeg, limitDeg)) * size) / EXTENT / offDeg;
    return { transform: [{ translateX: rightDeg * pointsPerDeg }, { translateY: -topDeg * pointsPerDeg }] };
  });

  return (
    <DialLayer motion={float}>
      <Circle r={BUBBLE + 1} fill={tint} stroke={colors.card} strokeWidth={2} />
      <Path
        d={isLevel ? TICK : GLINT}
        fill="none"
        stroke={colors.card}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </DialLayer>
  );
}
