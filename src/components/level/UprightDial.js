import { useAnimatedStyle } from "react-native-reanimated";
import { Circle, Path, Rect } from "react-native-svg";
import { anglesEvery } from "../../domain/dialGeometry.js";
import useColors from "../../hooks/useColors.js";
import Bubble from "./Bubble.js";
import { RIM, TARGET, travelOf } from "./dial.js";
import DialFace from "./DialFace.js";
import DialLayer from "./DialLayer.js";

const VIAL_DEG = 5;
const VIAL_END = travelOf(VIAL_DEG) + TARGET;
// Counted from the horizon, whose own line stands for zero.
const LABELS = anglesEvery(30)
  .map((angleDeg) => ({ text: String(Math.abs(90 - (angleDeg % 180))), angleDeg, radius: RIM - 33 }))
  .filter(({ text }) => text !== "0");
const POINTERS = [-1, 1].map((side) => `M${side * (RIM - 3)} 0L${side * (RIM + 15)} -10v20z`).join("");

/** A protractor that keeps to the horizon, behind a tube vial for the last few degrees. */
export default function UprightDial(props) {
  const { anglesDeg, tint, isLevel } = props;
  const colors = useColors();
  const swing = useAnimatedStyle(() => ({ transform: [{ rotate: `${anglesDeg.get()[0].toFixed(3)}deg` }] }));

  return (
    <>
      <DialLayer motion={swing}>
        <DialFace labels={LABELS}>
          <Path d={`M${-RIM} 0A${RIM} ${RIM} 0 0 0 ${RIM} 0z`} fill={tint} fillOpacity={0.13} />
          {isLevel && <Circle r={RIM} fill="none" stroke={tint} strokeWidth={5} />}
        </DialFace>
        <Path d={`M${-RIM} 0H${RIM}`} stroke={tint} strokeWidth={3} />
      </DialLayer>
      <DialLayer>
        <Path d={POINTERS} fill={colors.ink} />
        <Rect
          x={-VIAL_END}
          y={-TARGET}
          width={2 * VIAL_END}
          height={2 * TARGET}
          rx={TARGET}
          fill={colors.fill}
          stroke={colors.down}
        />
      </DialLayer>
      <Bubble limitDeg={VIAL_DEG} {...props} />
      <DialLayer>
        <Path
          d={`M${-TARGET} ${-TARGET}V${TARGET}M${TARGET} ${-TARGET}V${TARGET}`}
          stroke={colors.ink}
          strokeWidth={2.5}
        />
      </DialLayer>
    </>
  );
}
