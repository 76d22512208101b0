import { useDerivedValue } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { cardinalPoint } from "../../../domain/angles.js";
import { anglesEvery, polar, tickMarks } from "../../../domain/dialGeometry.js";
import useNorth from "../../../hooks/compass/useNorth.js";
import useColors from "../../../hooks/useColors.js";
import { RIM, VIEW_BOX } from "./geometry.js";
import Turning from "./Turning.js";
import UprightLabel from "./UprightLabel.js";

const ticks = (bearingsDeg, length) => tickMarks(bearingsDeg, RIM - 5, length);
const TICKS = {
  fine: ticks(anglesEvery(2), 6),
  tens: ticks(anglesEvery(10), 11),
  thirties: ticks(anglesEvery(30).slice(1), 14),
  north: ticks([0], 14),
};
const LABEL_RADIUS = 112;

/** The card of the rose: ticks that turn with north, and labels that stay upright. */
export default function Dial({ pose, size }) {
  const colors = useColors();
  const { offsetDeg } = useNorth();
  const headingDeg = useDerivedValue(() => pose.get().headingDeg - offsetDeg);
  const cardDeg = useDerivedValue(() => -headingDeg.get());

  return (
    <Turning angleDeg={cardDeg}>
      <Svg testID="rose" width={size} height={size} viewBox={VIEW_BOX}>
        <Circle r={RIM} fill={colors.card} stroke={colors.line} />
        <Path d={TICKS.fine} stroke={colors.down} />
        <Path d={TICKS.tens} stroke={colors.ink} strokeWidth={1.2} />
        <Path d={TICKS.thirties} stroke={colors.ink} strokeWidth={2.5} />
        <Path d={TICKS.north} stroke={colors.danger} strokeWidth={3} />
      </Svg>
      {anglesEvery(30).map((bearingDeg) => {
        const cardinal = bearingDeg % 90 === 0;
        const look = cardinal
          ? { fontSize: 26, bold: true, fill: bearingDeg ? colors.ink : colors.danger }
          : { fontSize: 15, fill: colors.secondary };
        return (
          <UprightLabel
            key={bearingDeg}
            at={polar(bearingDeg, LABEL_RADIUS)}
            size={size}
            headingDeg={headingDeg}
            {...look}
          >
            {cardinal ? cardinalPoint(bearingDeg) : bearingDeg}
          </UprightLabel>
        );
      })}
    </Turning>
  );
}
