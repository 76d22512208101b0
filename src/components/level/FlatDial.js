import { Circle, Path } from "react-native-svg";
import useColors from "../../hooks/useColors.js";
import Bubble from "./Bubble.js";
import { RIM, TARGET, travelOf } from "./dial.js";
import DialFace from "./DialFace.js";
import DialLayer from "./DialLayer.js";

const RINGS_DEG = [2, 5, 10, 20];
const LABELS = RINGS_DEG.map((ringDeg) => ({ text: `${ringDeg}°`, angleDeg: 30, radius: travelOf(ringDeg) + 11 }));
const ARM = RIM - 22;

/** A bull's-eye vial, for a phone that lies flat. */
export default function FlatDial(props) {
  const { tint, isLevel } = props;
  const colors = useColors();
  return (
    <>
      <DialLayer>
        <DialFace labels={LABELS}>
          {isLevel && <Circle r={RIM} fill="none" stroke={tint} strokeWidth={5} />}
          {RINGS_DEG.map((ringDeg) => (
            <Circle key={ringDeg} r={travelOf(ringDeg)} fill={tint} fillOpacity={0.045} stroke={colors.line} />
          ))}
          <Path
            d={`M${-ARM} 0H${-TARGET}M${ARM} 0H${TARGET}M0 ${-ARM}V${-TARGET}M0 ${ARM}V${TARGET}`}
            stroke={colors.down}
          />
        </DialFace>
      </DialLayer>
      <Bubble limitDeg={RINGS_DEG.at(-1)} {...props} />
      <DialLayer>
        <Circle r={TARGET} fill="none" stroke={colors.ink} strokeWidth={2.5} />
      </DialLayer>
    </>
  );
}
