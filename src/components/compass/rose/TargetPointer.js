import { View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";
import { wrap180 } from "../../../domain/angles.js";
import { useAim } from "../../../hooks/compass/useCompassStores.js";
import useSharedAim, { selectDirection } from "../../../hooks/compass/useSharedAim.js";
import useColors from "../../../hooks/useColors.js";
import Arrow from "../Arrow.js";
import TargetBadge from "../TargetBadge.js";
import { useTargetPaint } from "../targets.js";
import { RIM, ROSE_UNITS } from "./geometry.js";
import TurnArc from "./TurnArc.js";
import Turning from "./Turning.js";

/** The arrow to the target, its badge on the rim, and the arc of the turn that is left. */
export default function TargetPointer({ pose, size }) {
  const colors = useColors();
  const { fill } = useTargetPaint();
  const inSky = useAim((aim) => Boolean(aim.day) && !aim.isDown);
  const direction = useSharedAim(selectDirection);
  const offDeg = useDerivedValue(() => wrap180(direction.get().azimuthDeg - pose.get().headingDeg));
  const uprightDeg = useDerivedValue(() => -offDeg.get());
  const scale = size / ROSE_UNITS;
  const badge = Math.round((ROSE_UNITS - 2 * RIM) * scale);

  return (
    <>
      <TurnArc offDeg={offDeg} side={1} size={size} color={fill} />
      <TurnArc offDeg={offDeg} side={-1} size={size} color={fill} />
      <Turning angleDeg={offDeg}>
        <Arrow size={(inSky ? 72 : 164) * scale} fill={fill} />
        <View testID="rose-target" className="absolute top-0" style={{ width: badge, height: badge }}>
          <Turning angleDeg={uprightDeg}>
            <TargetBadge size={badge} rim={colors.background} />
          </Turning>
        </View>
      </Turning>
    </>
  );
}
