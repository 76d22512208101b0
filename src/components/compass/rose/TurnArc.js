import { View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { RIM, VIEW_BOX } from "./geometry.js";
import Turning from "./Turning.js";

/** The rim from the top round to the target on one `side` (1 right, −1 left): half a ring, turned into a window. */
export default function TurnArc({ offDeg, side, size, color }) {
  const angleDeg = useDerivedValue(() => side * Math.max(0, side * offDeg.get()));
  const edge = side > 0 ? { right: 0 } : { left: 0 };
  return (
    <View className="absolute overflow-hidden" style={{ ...edge, width: size / 2, height: size }}>
      <View className="absolute" style={{ ...edge, width: size, height: size }}>
        <Turning angleDeg={angleDeg}>
          <Svg width={size} height={size} viewBox={VIEW_BOX}>
            <Path
              d={`M${-side} ${-RIM}A${RIM} ${RIM} 0 0 ${side > 0 ? 0 : 1} ${-side} ${RIM}`}
              fill="none"
              stroke={color}
              strokeWidth={7}
            />
          </Svg>
        </Turning>
      </View>
    </View>
  );
}
