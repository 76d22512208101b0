import { View } from "react-native";
import { useAim } from "../../../hooks/compass/useCompassStores.js";
import useTargetDistance from "../../../hooks/compass/useTargetDistance.js";
import { formatTime } from "../../../utils/dates.js";
import { formatFixed } from "../../../utils/numbers.js";
import { scenery } from "../../../utils/theme.js";
import MoonDisc from "../sky/MoonDisc.js";
import { selectMinuteMs } from "../sky/selectMinuteMs.js";
import TargetBadge from "../TargetBadge.js";
import { selectTargetName, useTargetPaint } from "../targets.js";
import PillLabel from "./PillLabel.js";

/** The target's disc in a halo, under its name and distance, or its time and height. */
export default function TargetMarker() {
  const paint = useTargetPaint();
  const isMoon = useAim((aim) => aim.day?.body === "moon");
  const name = useAim((aim) => (aim.day ? formatTime(selectMinuteMs(aim)) : selectTargetName(aim)));
  const height = useAim((aim) => aim.day && `${formatFixed(aim.direction.altitudeDeg)}°`);
  const distance = useTargetDistance();

  return (
    <>
      <View className="absolute h-20 w-20 rounded-full opacity-30" style={{ backgroundColor: paint.fill }} />
      <View testID="ar-marker">{isMoon ? <MoonDisc size={46} /> : <TargetBadge size={46} rim={scenery.chalk} />}</View>
      <PillLabel testID="ar-label" name={name} figure={height ?? distance} {...paint} style={{ top: 0 }} />
    </>
  );
}
