import { moonPhase } from "../../../domain/sky/moonPhase.js";
import { useAim } from "../../../hooks/compass/useCompassStores.js";
import useNorth from "../../../hooks/compass/useNorth.js";
import { formatTime, nearestMinute } from "../../../utils/dates.js";
import { formatFixed } from "../../../utils/numbers.js";
import Icon from "../../Icon.js";
import Readout from "../../Readout.js";
import Touchable from "../../Touchable.js";
import { selectMinuteMs } from "./selectMinuteMs.js";

const firstTime = ([event]) => (event ? formatTime(nearestMinute(event.atMs)) : "None");

/** The sun's or moon's figures. Tapping them opens the whole day. */
export default function SkyReadouts({ day, onPress }) {
  const north = useNorth();
  const atMs = useAim(selectMinuteMs);
  const bearing = useAim((aim) => `${north.degrees(aim.direction.azimuthDeg)}°`);
  const height = useAim((aim) => `${formatFixed(aim.direction.altitudeDeg)}°`);
  const position =
    day.body === "sun"
      ? { Bearing: bearing, Height: height }
      : { Height: height, Lit: `${moonPhase(atMs).litPercent}%` };
  const crosses = day.rises.length + day.sets.length > 0;
  const events = crosses
    ? { Rises: firstTime(day.rises), Sets: firstTime(day.sets) }
    : { "All day": day.upMs ? "Up" : "Down" };
  const figures = Object.entries({ ...position, ...events });

  return (
    <Touchable
      label={`The day: ${figures.map((figure) => figure.join(" ")).join(", ")}`}
      onPress={onPress}
      className="flex-row items-center"
    >
      {figures.map(([label, value]) => (
        <Readout key={label} label={label} value={value} />
      ))}
      <Icon name="chevron-forward" color="secondary" size={16} />
    </Touchable>
  );
}
