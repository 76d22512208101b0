import { useState } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Polygon, Polyline } from "react-native-svg";
import { sketchWalk } from "../../domain/measure/fitting.js";
import useColors from "../../hooks/useColors.js";
import Card from "../Card.js";
import Icon from "../Icon.js";
import Row from "../Row.js";
import Text from "../Text.js";

const INSET = 32;
// More dots than this would hide the line, and be slow to draw.
const MOST_DOTS = 40;

/** The shape of a walk, with its last point filled. When `closed`, a dashed edge leads back to the start. */
export default function WalkSketch({ points, closed }) {
  const { good, card } = useColors();
  const [view, setView] = useState(null);
  const dots = view ? sketchWalk(points, view, INSET) : [];
  const path = dots.map(({ x, y }) => `${x},${y}`).join(" ");

  return (
    <Card
      role="img"
      aria-label="Sketch of the points, north up"
      className="min-h-32 grow p-3"
      onLayout={({ nativeEvent }) => setView(nativeEvent.layout)}
    >
      <Row className="gap-0">
        <Icon name="arrow-up" color="secondary" size={14} />
        <Text variant="caption">N</Text>
      </Row>
      {view && (
        <Svg width={view.width} height={view.height} style={StyleSheet.absoluteFill}>
          {closed && <Polygon points={path} fill={`${good}22`} stroke={good} strokeWidth={2} strokeDasharray="6 6" />}
          <Polyline points={path} fill="none" stroke={good} strokeWidth={4} strokeLinejoin="round" />
          {dots.slice(-MOST_DOTS).map((dot, index) => (
            <Circle
              key={index}
              cx={dot.x}
              cy={dot.y}
              r={6}
              fill={dot === dots.at(-1) ? good : card}
              stroke={good}
              strokeWidth={3}
            />
          ))}
        </Svg>
      )}
    </Card>
  );
}
