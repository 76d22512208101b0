import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { cardinalPoint } from "../../../domain/angles.js";
import { horizonDrop, rollOf } from "../../../domain/camera/overlay.js";
import useNorth from "../../../hooks/compass/useNorth.js";
import { scenery } from "../../../utils/theme.js";
import Anchor, { centredBox } from "./Anchor.js";
import ChalkText from "./ChalkText.js";

const MARKS_DEG = Array.from({ length: 72 }, (_, step) => step * 5);

/** The horizon with its degrees and cardinal points. With `ground`, plain earth fills the view below it. */
export default function HorizonLayer({ pose, lens, ground }) {
  const { offsetDeg } = useNorth();
  const length = Math.hypot(lens.width, lens.height);
  const level = useAnimatedStyle(() => {
    const { axes } = pose.get();
    const middle = [{ translateX: lens.width / 2 }, { translateY: lens.height / 2 }];
    return {
      transform: [...middle, { rotate: `${rollOf(axes).toFixed(4)}rad` }, { translateY: horizonDrop(axes, lens) }],
    };
  });

  return (
    <>
      <Animated.View style={[centredBox(length, 1.5), { backgroundColor: scenery.chalk }, level]}>
        {ground && (
          <View
            testID="plain-ground"
            className="absolute top-[1.5px]"
            style={{ width: length, height: 2 * length, backgroundColor: scenery.ground }}
          />
        )}
      </Animated.View>
      {MARKS_DEG.map((markDeg) => {
        const cardinal = markDeg % 45 === 0;
        const labelled = cardinal || markDeg % 10 === 0;
        return (
          <Anchor
            key={markDeg}
            pose={pose}
            lens={lens}
            azimuthDeg={markDeg + offsetDeg}
            width={labelled ? 56 : 2}
            height={labelled ? 92 : 14}
          >
            <View className="absolute bottom-1/2 items-center gap-0.5">
              {labelled && (
                <ChalkText variant={markDeg % 90 ? "label" : "heading"}>
                  {cardinal ? cardinalPoint(markDeg) : markDeg}
                </ChalkText>
              )}
              <View className={labelled ? "h-3 w-0.5 bg-white" : "h-[7px] w-0.5 bg-white"} />
            </View>
          </Anchor>
        );
      })}
    </>
  );
}
