import { useState } from "react";
import { View } from "react-native";
import Svg, { G, Line, Text as SvgText } from "react-native-svg";
import { levelY, TRACE_S } from "../../domain/noise/trace.js";
import useColors from "../../hooks/useColors.js";
import { typeScale } from "../../utils/theme.js";
import Card from "../Card.js";
import Row from "../Row.js";
import Text from "../Text.js";
import LevelTrace from "./LevelTrace.js";

const GRID_DB = [40, 60, 80, 100, 120];
const AXIS_WIDTH = 28;

/** The last half minute of levels against the threshold. It takes whatever height the screen has left. */
export default function LevelGraph({ thresholdDb }) {
  const colors = useColors();
  const [{ width, height }, setSize] = useState({ width: AXIS_WIDTH, height: 0 });
  const plotWidth = width - AXIS_WIDTH;
  const across = (db) => ({ x1: 0, x2: plotWidth, y1: levelY(db, height), y2: levelY(db, height) });

  return (
    <Card className="min-h-36 grow gap-1 pb-2 pr-3 pt-3">
      <View
        accessible
        role="img"
        aria-label={`Graph of the last ${TRACE_S} seconds, with the threshold at ${thresholdDb} dB`}
        className="grow"
        onLayout={(event) => setSize(event.nativeEvent.layout)}
      >
        <Svg width={width} height={height} style={{ position: "absolute" }}>
          {GRID_DB.map((db) => (
            <G key={db}>
              <Line {...across(db)} stroke={colors.line} />
              <SvgText
                x={width}
                y={levelY(db, height) + 4}
                textAnchor="end"
                fontFamily="Barlow_500Medium"
                fontSize={typeScale.caption.size}
                fill={colors.secondary}
              >
                {db}
              </SvgText>
            </G>
          ))}
          <LevelTrace width={plotWidth} height={height} />
          <Line {...across(thresholdDb)} stroke={colors.danger} strokeWidth={2} strokeDasharray="6 5" />
        </Svg>
      </View>
      <Row className="justify-between" style={{ paddingRight: AXIS_WIDTH }} aria-hidden>
        <Text variant="caption">{TRACE_S} s ago</Text>
        <Text variant="caption" className="text-danger">
          – – Threshold
        </Text>
        <Text variant="caption">Now</Text>
      </Row>
    </Card>
  );
}
