import { useAnimatedStyle } from "react-native-reanimated";
import { edgeArrow, isInside } from "../../../domain/camera/overlay.js";
import { project } from "../../../domain/camera/projection.js";
import { toVector } from "../../../domain/directions.js";
import useSharedAim, { selectDirection } from "../../../hooks/compass/useSharedAim.js";
import { scenery } from "../../../utils/theme.js";
import Arrow from "../Arrow.js";
import { useTargetPaint } from "../targets.js";
import Floating from "./Floating.js";
import { anchoredAt, HIDDEN, placedAt } from "./placing.js";
import TargetMarker from "./TargetMarker.js";

const ARROW = 52;

/** The target's marker, and an arrow that leads to it whenever it is outside the `clear` part of the view. */
export default function TargetLayer({ pose, lens, clear }) {
  const { fill } = useTargetPaint();
  const direction = useSharedAim(selectDirection);
  const inset = ARROW / 2 + 4;
  const track = {
    left: clear.left + inset,
    top: clear.top + inset,
    right: clear.right - inset,
    bottom: clear.bottom - inset,
  };

  const marker = useAnimatedStyle(() => anchoredAt(toVector(direction.get()), pose.get().axes, lens, 110));
  const arrow = useAnimatedStyle(() => {
    if (isInside(project(pose.get().axes, lens, toVector(direction.get())), clear)) return HIDDEN;
    const edge = edgeArrow(pose.get(), lens, direction.get(), track);
    return placedAt(edge, edge.angle);
  });

  return (
    <>
      <Floating width={220} height={150} style={marker}>
        <TargetMarker />
      </Floating>
      <Floating testID="ar-edge-arrow" width={ARROW} height={ARROW} style={arrow}>
        <Arrow size={ARROW} fill={fill} rim={scenery.chalk} />
      </Floating>
    </>
  );
}
