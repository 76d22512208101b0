import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { facingDeg, FLOOR_DEG } from "../../../domain/heading/pointing.js";
import { useHeading } from "../../../hooks/compass/useCompassStores.js";
import useNorth from "../../../hooks/compass/useNorth.js";
import { formatFixed } from "../../../utils/numbers.js";
import { scenery } from "../../../utils/theme.js";
import ChalkText from "./ChalkText.js";

const CROSS = "M-22 0H-9M9 0H22M0 -22V-9M0 9V22";

function SightFigures() {
  const north = useNorth();
  const figures = useHeading((heading) =>
    heading.altitudeDeg < FLOOR_DEG
      ? "Hold the phone up"
      : `${north.degrees(facingDeg(heading, true))}° · height ${formatFixed(heading.altitudeDeg)}°`,
  );
  return <ChalkText className="absolute top-1/2 mt-8 rounded-full bg-black px-2">{figures}</ChalkText>;
}

export default function Reticle() {
  return (
    <View className="absolute inset-0 items-center justify-center">
      <Svg testID="ar-reticle" width={48} height={48} viewBox="-24 -24 48 48" strokeLinecap="round">
        <Path d={CROSS} stroke={scenery.shade} strokeOpacity={0.5} strokeWidth={4} />
        <Path d={CROSS} stroke={scenery.chalk} strokeWidth={2} />
      </Svg>
      <SightFigures />
    </View>
  );
}
