import useSetting from "../../hooks/useSetting.js";
import { formatLength } from "../../utils/units.js";
import ListRow from "../ListRow.js";

export default function RollRow({ roll, onPress }) {
  const [units] = useSetting("units");
  const say = (lengthM) => formatLength(lengthM, units);
  const repeat = roll.patternRepeatM ? say(roll.patternRepeatM) : "no";
  return (
    <ListRow
      icon="color-palette"
      color="moon"
      title="Wallpaper"
      detail={`${say(roll.rollWidthM)} × ${say(roll.rollLengthM)}, ${repeat} repeat`}
      onPress={onPress}
    />
  );
}
