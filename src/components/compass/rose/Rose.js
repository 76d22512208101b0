import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useAim, useHeading } from "../../../hooks/compass/useCompassStores.js";
import useColors from "../../../hooks/useColors.js";
import Icon from "../../Icon.js";
import Dial from "./Dial.js";
import { VIEW_BOX } from "./geometry.js";
import SkyMap from "./SkyMap.js";
import TargetPointer from "./TargetPointer.js";

/** The rose, as large as the room left allows. The readouts around it say the same in words. */
export default function Rose({ pose }) {
  const colors = useColors();
  const [size, setSize] = useState(0);
  const running = useHeading((heading) => heading.headingDeg !== null);
  const pointing = useAim((aim) => Boolean(aim.direction) && !aim.arrived);
  const arrived = useAim((aim) => aim.arrived);
  const day = useAim((aim) => aim.day);

  return (
    <View
      aria-hidden
      className="min-h-44 grow items-center justify-center overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => setSize(2 * Math.floor(Math.min(layout.width, layout.height) / 2))}
    >
      {size > 0 && (
        <View
          className="absolute items-center justify-center"
          style={{ width: size, height: size, opacity: running ? 1 : 0.3, pointerEvents: "none" }}
        >
          <Dial pose={pose} size={size} />
          {day && <SkyMap pose={pose} size={size} day={day} />}
          <Svg style={StyleSheet.absoluteFill} width={size} height={size} viewBox={VIEW_BOX}>
            <Path d="M-10 -168H10L0 -147Z" fill={colors.ink} />
          </Svg>
          {running && pointing && <TargetPointer pose={pose} size={size} />}
          {arrived && <Icon name="flag" color="good" size={size / 3} />}
        </View>
      )}
    </View>
  );
}
