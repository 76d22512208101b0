import Svg, { Circle, Path } from "react-native-svg";
import { litSideDeg, moonPhase } from "../../../domain/sky/moonPhase.js";
import { useAim } from "../../../hooks/compass/useCompassStores.js";
import { palette, scenery } from "../../../utils/theme.js";
import { selectMinuteMs } from "./selectMinuteMs.js";

const RADIUS = 19;

/** The moon in its phase at the time shown, lit on the side that the observer sees lit. */
export default function MoonDisc({ size }) {
  const atMs = useAim(selectMinuteMs);
  const observer = useAim((aim) => aim.day.observer);
  const isDown = useAim((aim) => aim.isDown);
  // Drawn lit from above: half the rim, then back along the terminator, which is half an ellipse.
  const bulge = RADIUS * (moonPhase(atMs).litPercent / 50 - 1);
  const lit = `M${-RADIUS} 0A${RADIUS} ${RADIUS} 0 0 1 ${RADIUS} 0A${RADIUS} ${Math.max(0.01, Math.abs(bulge))} 0 0 ${bulge > 0 ? 1 : 0} ${-RADIUS} 0Z`;

  return (
    <Svg width={size} height={size} viewBox="-23 -23 46 46">
      <Circle
        r={21.5}
        fill={isDown ? palette.dark.line : scenery.night}
        stroke={isDown ? palette.dark.down : palette.dark.moon}
        strokeWidth={3}
      />
      <Path
        testID="moon-lit"
        d={lit}
        fill={isDown ? palette.dark.down : scenery.chalk}
        transform={`rotate(${Math.round(litSideDeg(atMs, observer))})`}
      />
    </Svg>
  );
}
