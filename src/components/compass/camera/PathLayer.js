import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";
import { crossingInView, pathThrough } from "../../../domain/camera/overlay.js";
import { toVector } from "../../../domain/directions.js";
import { planSolstices } from "../../../domain/sky/planDay.js";
import { formatDayMonth, formatTime } from "../../../utils/dates.js";
import { palette, scenery } from "../../../utils/theme.js";
import Anchor from "./Anchor.js";
import ChalkText from "./ChalkText.js";
import Floating from "./Floating.js";
import { anchoredAt } from "./placing.js";

const AnimatedPath = Animated.createAnimatedComponent(Path);
const linesOf = (day) => day.arcs.map((arc) => arc.map(toVector));
const isFullHour = ({ atMs }) => atMs % 60_000 === 0 && new Date(atMs).getMinutes() === 0;

/** The look is on a group, since every prop of the path itself is set again on each frame. */
function Stroke({ path, ...look }) {
  const drawn = useAnimatedProps(() => ({ d: path.get() }));
  return (
    <G fill="none" {...look}>
      <AnimatedPath animatedProps={drawn} />
    </G>
  );
}

/** Slides along its path to stay near the reticle, and so shows wherever the path does. */
function PathName({ pose, lens, day }) {
  const lines = linesOf(day);
  const placed = useAnimatedStyle(() =>
    anchoredAt(crossingInView(pose.get().axes, lens, lines), pose.get().axes, lens, 60),
  );
  return (
    <Floating testID={`solstice-${new Date(day.fromMs).getMonth() + 1}`} width={72} height={104} style={placed}>
      <ChalkText className="absolute top-0">{formatDayMonth(day.fromMs)}</ChalkText>
    </Floating>
  );
}

/** The day's path with its hours, and for the sun the paths of the two solstices. */
export default function PathLayer({ pose, lens, day }) {
  const solstices = day.body === "sun" ? planSolstices(day.fromMs, day.observer).filter(({ upMs }) => upMs > 0) : [];
  const dayLines = linesOf(day);
  const solsticeLines = solstices.flatMap(linesOf);
  const dayPath = useDerivedValue(() => pathThrough(pose.get().axes, lens, dayLines));
  const solsticePath = useDerivedValue(() => pathThrough(pose.get().axes, lens, solsticeLines));
  const hours = day.arcs.flat().filter((point) => isFullHour(point) && point.atMs < day.toMs);

  return (
    <>
      <Svg style={StyleSheet.absoluteFill} width={lens.width} height={lens.height}>
        <Stroke path={solsticePath} stroke={scenery.chalk} strokeWidth={1.5} strokeDasharray="5 5" />
        <Stroke path={dayPath} stroke={scenery.shade} strokeOpacity={0.6} strokeWidth={6} />
        <Stroke path={dayPath} stroke={palette.dark[day.body]} strokeWidth={3.5} />
      </Svg>
      {solstices.map((solstice) => (
        <PathName key={solstice.fromMs} pose={pose} lens={lens} day={solstice} />
      ))}
      {hours.map(({ atMs, azimuthDeg, altitudeDeg }) => (
        <Anchor
          key={atMs}
          pose={pose}
          lens={lens}
          azimuthDeg={azimuthDeg}
          altitudeDeg={altitudeDeg}
          width={60}
          height={68}
        >
          <View className="h-2.5 w-2.5 rounded-full border border-black/50 bg-white" />
          <ChalkText className="absolute bottom-0">{formatTime(atMs)}</ChalkText>
        </Anchor>
      ))}
    </>
  );
}
