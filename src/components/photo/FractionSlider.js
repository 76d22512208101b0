import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";
import Icon from "../Icon.js";
import Row from "../Row.js";
import Text from "../Text.js";

const STEPS = { increment: 0.1, decrement: -0.1 };
const ACTIONS = Object.keys(STEPS).map((name) => ({ name }));
// Each end is reached this far before the edge, where a gloved thumb can still land.
const END_PT = 20;

/** A dock row to drag or tap, which sets a `fraction` from useFraction. `lowest` is the word for zero. */
export default function FractionSlider({ label, icon, lowest, fraction }) {
  const value = useStore(fraction);
  const percent = Math.round(value * 100);
  const [width, setWidth] = useState(0);
  const follow = ({ x }) => fraction.set((x - END_PT) / (width - 2 * END_PT));
  const drag = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(follow).onUpdate(follow);

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => fraction.add(STEPS[nativeEvent.actionName])}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        collapsable={false}
        className="h-14 justify-center gap-0.5 rounded-button bg-fill px-3"
      >
        <Row className="gap-1.5">
          <Icon name={icon} size={17} />
          <Text variant="label" className="grow">
            {label}
          </Text>
          <Text variant="label" className="font-medium text-secondary">
            {percent === 0 ? lowest : `${percent}%`}
          </Text>
        </Row>
        <Row className="gap-0 px-1">
          <View className="h-2 rounded-l-full bg-action" style={{ flexGrow: value * 100 }} />
          <View className="z-10 -mx-1 h-6 w-6 rounded-full bg-action" />
          <View className="h-2 rounded-r-full bg-down" style={{ flexGrow: (1 - value) * 100 }} />
        </Row>
      </View>
    </GestureDetector>
  );
}
