import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useAim } from "../../../hooks/compass/useCompassStores.js";
import useSharedAim from "../../../hooks/compass/useSharedAim.js";
import { useAppState } from "../../../hooks/useServices.js";
import { formatTime, MINUTE_MS, nearestMinute } from "../../../utils/dates.js";
import { clamp } from "../../../utils/numbers.js";
import DayTrack from "./DayTrack.js";
import { selectMinuteMs } from "./selectMinuteMs.js";

const STEPS_MS = { increment: 15 * MINUTE_MS, decrement: -15 * MINUTE_MS };
const ACTIONS = Object.keys(STEPS_MS).map((name) => ({ name }));
const selectShareOfDay = ({ day, atMs }) => (day ? (atMs - day.fromMs) / (day.toMs - day.fromMs) : 0);

/** What a screen reader finds in the scrubber's place. */
function SpokenSlider({ day, onPick }) {
  const atMs = useAim(selectMinuteMs);
  return (
    <View
      className="absolute inset-0"
      accessible
      role="slider"
      aria-label="Time of day"
      aria-valuemin={0}
      aria-valuemax={(day.toMs - day.fromMs) / MINUTE_MS}
      aria-valuenow={Math.round((atMs - day.fromMs) / MINUTE_MS)}
      aria-valuetext={formatTime(atMs)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onPick(atMs + STEPS_MS[nativeEvent.actionName])}
    />
  );
}

export default function TimeScrubber({ day }) {
  const { compass } = useAppState();
  const [width, setWidth] = useState(1);
  const share = useSharedAim(selectShareOfDay);
  const underThumb = useAnimatedStyle(() => ({ transform: [{ translateX: share.get() * width }] }));

  const pick = (atMs) => compass.pickTime(clamp(nearestMinute(atMs), day.fromMs, day.toMs - MINUTE_MS));
  const follow = ({ x }) => pick(day.fromMs + (x / width) * (day.toMs - day.fromMs));
  const drag = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(follow).onUpdate(follow).onEnd(follow);

  return (
    <GestureDetector gesture={drag}>
      <View className="h-14" collapsable={false} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <DayTrack day={day} />
        <Animated.View style={[{ position: "absolute", left: -7, willChange: "transform" }, underThumb]}>
          <View className="h-10 w-3.5 rounded-full border-[3px] border-[#1C1C1E] bg-white" />
        </Animated.View>
        <SpokenSlider day={day} onPick={pick} />
      </View>
    </GestureDetector>
  );
}
