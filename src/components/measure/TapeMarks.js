import { View } from "react-native";
import Svg, { Circle, G, Line } from "react-native-svg";
import { placeLabel } from "../../domain/measure/fitting.js";
import { formatTapeLength } from "../../domain/measure/formatMeasurement.js";
import { isPoint } from "../../domain/measure/tape.js";
import useSetting from "../../hooks/useSetting.js";
import { scenery } from "../../utils/theme.js";
import { formatLength } from "../../utils/units.js";
import Text from "../Text.js";

const COLORS = { end: scenery.chalk, knownEnd: scenery.golden };
const LABEL = { width: 150, height: 26 };

/** Draws a shape twice, so that a dark edge sets it off from any floor. */
const edged = (key, { kind }, shape) => (
  <G key={key} fill="none" strokeLinecap="round">
    <G stroke={scenery.shade} strokeWidth={4}>
      {shape}
    </G>
    <G stroke={COLORS[kind]} strokeWidth={2}>
      {shape}
    </G>
  </G>
);

/** The points, lines and lengths over the frozen picture. The point that a nudge moves has the larger ring. */
export default function TapeMarks({ reading: { steps, selected, lines, scale }, view, toView }) {
  const [units] = useSetting("units");
  const drawn = [
    ...(scale?.ends ? [{ ends: scale.ends, text: `Known ${formatLength(scale.lengthM, units)}` }] : []),
    ...lines.map((line) => ({
      ends: line.ends,
      text: scale && Object.values(formatTapeLength(line, units)).join(" "),
    })),
  ];

  return (
    <View className="absolute inset-0" style={{ pointerEvents: "none" }} aria-hidden>
      <Svg width={view.width} height={view.height}>
        {drawn.map(({ ends }, index) => {
          const [from, to] = ends.map(toView);
          return edged(index, ends[0], <Line x1={from.x} y1={from.y} x2={to.x} y2={to.y} />);
        })}
        {steps.filter(isPoint).map((point, index) => {
          const { x, y } = toView(point);
          const rings = [0.5, point === selected ? 18 : 8].map((r) => <Circle key={r} cx={x} cy={y} r={r} />);
          return edged(index, point, rings);
        })}
      </Svg>
      {drawn.map(({ ends, text }, index) =>
        text ? (
          <View
            key={index}
            className="absolute items-center justify-center"
            style={{ ...LABEL, ...placeLabel(ends.map(toView), LABEL, view) }}
          >
            <View className="rounded-full px-2.5 py-0.5" style={{ backgroundColor: COLORS[ends[0].kind] }}>
              <Text variant="label" className="text-center text-black" testID={`tape-${ends[0].kind}-label`}>
                {text}
              </Text>
            </View>
          </View>
        ) : null,
      )}
    </View>
  );
}
