import { Circle, Path, Text } from "react-native-svg";
import { anglesEvery, tickMarks } from "../../domain/dialGeometry.js";
import useColors from "../../hooks/useColors.js";
import { RIM } from "./dial.js";

const ticks = (stepDeg, length) => tickMarks(anglesEvery(stepDeg), RIM - 4, length);
const [FINE, MEDIUM, BOLD] = [ticks(2, 6), ticks(10, 10), ticks(30, 13)];

/** The disc, with `children` on it and its ticks over them. `labels` are `{ text, angleDeg, radius }`. */
export default function DialFace({ labels, children }) {
  const colors = useColors();
  return (
    <>
      <Circle r={RIM} fill={colors.card} stroke={colors.line} />
      {children}
      <Path d={FINE} stroke={colors.down} strokeWidth={0.8} />
      <Path d={MEDIUM} stroke={colors.ink} />
      <Path d={BOLD} stroke={colors.ink} strokeWidth={2.5} />
      {labels.map(({ text, angleDeg, radius }) => (
        <Text
          key={`${angleDeg} ${radius}`}
          transform={`rotate(${angleDeg}) translate(0 ${-radius}) rotate(${-angleDeg})`}
          y={4.5}
          textAnchor="middle"
          fontFamily="Barlow_600SemiBold"
          fontSize={13}
          fill={colors.secondary}
        >
          {text}
        </Text>
      ))}
    </>
  );
}
