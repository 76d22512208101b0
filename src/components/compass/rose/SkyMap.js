import Animated, { useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { lineThrough, polar } from "../../../domain/dialGeometry.js";
import { useAim } from "../../../hooks/compass/useCompassStores.js";
import useNorth from "../../../hooks/compass/useNorth.js";
import useSharedAim, { selectDirection } from "../../../hooks/compass/useSharedAim.js";
import useColors from "../../../hooks/useColors.js";
import { TARGETS } from "../targets.js";
import { HORIZON, ROSE_UNITS, skyPoint, VIEW_BOX } from "./geometry.js";
import Turning from "./Turning.js";
import UprightLabel from "./UprightLabel.js";

const DOT = { position: "absolute", width: 16, height: 16, borderRadius: 8, borderWidth: 2 };

/** The day's path inside the rose, with the bearings of its rising and setting, and a dot where the body is. */
export default function SkyMap({ pose, size, day }) {
  const colors = useColors();
  const north = useNorth();
  const isDown = useAim((aim) => aim.isDown);
  const direction = useSharedAim(selectDirection);
  const headingDeg = useDerivedValue(() => pose.get().headingDeg);
  const cardDeg = useDerivedValue(() => -headingDeg.get());
  const scale = size / ROSE_UNITS;
  const color = colors[day.body];
  const events = [...day.rises, ...day.sets];

  const onPath = useAnimatedStyle(() => {
    const { x, y } = skyPoint(direction.get());
    return { transform: [{ translateX: x * scale }, { translateY: y * scale }] };
  });

  // The path bends towards the equator, so its labels stand on the poleward side, and apart on the shortest days.
  function besideEnd({ azimuthDeg }) {
    const { x, y } = polar(azimuthDeg, HORIZON - 22);
    return { x: Math.sign(x) * Math.max(Math.abs(x), 18), y: y + (day.observer.lat < 0 ? 16 : -16) };
  }

  return (
    <Turning angleDeg={cardDeg}>
      <Svg testID="rose-path" width={size} height={size} viewBox={VIEW_BOX} fill="none">
        {[1, 2, 3].map((third) => (
          <Circle key={third} r={(HORIZON * third) / 3} stroke={colors.line} />
        ))}
        {day.arcs.map((arc) => (
          <Path
            key={arc[0].atMs}
            d={lineThrough(arc.map(skyPoint))}
            stroke={color}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        ))}
        {events.map((event) => (
          <Circle
            key={event.atMs}
            cx={skyPoint(event).x}
            cy={skyPoint(event).y}
            r={4.5}
            fill={colors.card}
            stroke={color}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {events.map((event) => (
        <UprightLabel
          key={event.atMs}
          at={besideEnd(event)}
          size={size}
          headingDeg={headingDeg}
          fontSize={14}
          fill={colors[TARGETS[day.body].color]}
          bold
        >
          {`${north.degrees(event.azimuthDeg)}°`}
        </UprightLabel>
      ))}
      {isDown ? null : <Animated.View style={[DOT, { backgroundColor: color, borderColor: colors.card }, onPath]} />}
    </Turning>
  );
}
