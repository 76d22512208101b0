import { View } from "react-native";
import Svg, { Text } from "react-native-svg";
import { ROSE_UNITS } from "./geometry.js";
import Turning from "./Turning.js";

/** Text that rides `at` a point of the turning card, and turns back by `headingDeg` to stay upright. */
export default function UprightLabel({ at, size, headingDeg, fontSize, fill, bold, children }) {
  const scale = size / ROSE_UNITS;
  const side = 36 * scale;
  const inset = (size - side) / 2;
  return (
    <View
      className="absolute"
      style={{ width: side, height: side, left: inset + at.x * scale, top: inset + at.y * scale }}
    >
      <Turning angleDeg={headingDeg}>
        <Svg width={side} height={side} viewBox="-18 -18 36 36">
          <Text
            textAnchor="middle"
            y={fontSize * 0.35}
            fontSize={fontSize}
            fontFamily={bold ? "Barlow_700Bold" : "Barlow_500Medium"}
            fill={fill}
          >
            {children}
          </Text>
        </Svg>
      </Turning>
    </View>
  );
}
