import { View } from "react-native";
import { useAnimatedStyle } from "react-native-reanimated";
import { cardinalPoint, RADIANS } from "../../../domain/angles.js";
import { toVector } from "../../../domain/directions.js";
import ChalkText from "./ChalkText.js";
import Floating from "./Floating.js";
import { spanning } from "./placing.js";

const STEP_DEG = 5;

function Mark({ markDeg, left }) {
  const cardinal = markDeg % 45 === 0;
  if (!cardinal && markDeg % 10)
    return <View className="absolute bottom-1/2 -ml-px h-[7px] w-0.5 bg-white" style={{ left }} />;
  return (
    <View
      testID={`horizon-${markDeg}`}
      className="absolute bottom-1/2 -ml-7 w-14 items-center gap-0.5"
      style={{ left }}
    >
      <ChalkText variant={markDeg % 90 ? "label" : "heading"}>{cardinal ? cardinalPoint(markDeg) : markDeg}</ChalkText>
      <View className="h-3 w-0.5 bg-white" />
    </View>
  );
}

/** The horizon's mark at `markDeg` and the next one. One transform puts both exactly in place. */
export default function HorizonMarks({ pose, lens, markDeg, offsetDeg }) {
  const [left, right] = [0, STEP_DEG].map((stepDeg) =>
    toVector({ azimuthDeg: markDeg + offsetDeg + stepDeg, altitudeDeg: 0 }),
  );
  const width = Math.round(lens.focalPx * STEP_DEG * RADIANS);
  const place = useAnimatedStyle(() => spanning(left, right, pose.get().axes, lens, width));
  return (
    <Floating width={width} height={92} style={place}>
      <Mark markDeg={markDeg} left={0} />
      <Mark markDeg={markDeg + STEP_DEG} left={width} />
    </Floating>
  );
}
