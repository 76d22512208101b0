import { View } from "react-native";
import { useAim } from "../../../hooks/compass/useCompassStores.js";
import useSetting from "../../../hooks/useSetting.js";
import { formatTime } from "../../../utils/dates.js";
import { formatFixed } from "../../../utils/numbers.js";
import { scenery } from "../../../utils/theme.js";
import { formatDistance } from "../../../utils/units.js";
import MoonDisc from "../sky/MoonDisc.js";
import TargetBadge from "../TargetBadge.js";
import { selectTargetName, useTargetPaint } from "../targets.js";
import PillLabel from "./PillLabel.js";

/** The target's disc in a halo, under its name and distance, or its time and height. */
export default function TargetMarker() {
  const [units] = useSetting("units");
  const paint = useTargetPaint();
  const isMoon = useAim((aim) => aim.day?.body === "moon");
  const name = useAim((aim) => (aim.day ? formatTime(aim.atMs) : selectTargetName(aim)));
  const figure = useAim((aim) => {
    if (aim.day) return `${formatFixed(aim.direction.altitudeDeg)}°`;
    return aim.distanceM === undefined ? null : formatDistance(aim.distanceM, units);
  });

  return (
    <>
      <View className="absolute h-20 w-20 rounded-full opacity-30" style={{ backgroundColor: paint.fill }} />
      <View testID="ar-marker">{isMoon ? <MoonDisc size={46} /> : <TargetBadge size={46} rim={scenery.chalk} />}</View>
      <PillLabel testID="ar-label" name={name} figure={figure} {...paint} style={{ top: 0 }} />
    </>
  );
}
