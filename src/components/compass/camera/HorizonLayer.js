import { View } from "react-native";
import { useAnimatedStyle } from "react-native-reanimated";
import { horizonDrop, rollOf } from "../../../domain/camera/overlay.js";
import { anglesEvery } from "../../../domain/dialGeometry.js";
import useNorth from "../../../hooks/compass/useNorth.js";
import { scenery } from "../../../utils/theme.js";
import Floating from "./Floating.js";
import HorizonMarks from "./HorizonMarks.js";

const TENS_DEG = anglesEvery(10);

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
      <Floating width={length} height={1.5} style={[{ backgroundColor: scenery.chalk }, level]}>
        {ground && (
          <View
            testID="plain-ground"
            className="absolute top-[1.5px]"
            style={{ width: length, height: 2 * length, backgroundColor: scenery.ground }}
          />
        )}
      </Floating>
      {TENS_DEG.map((markDeg) => (
        <HorizonMarks key={markDeg} pose={pose} lens={lens} markDeg={markDeg} offsetDeg={offsetDeg} />
      ))}
    </>
  );
}
