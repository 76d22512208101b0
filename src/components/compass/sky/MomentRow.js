import { useAppState } from "../../../hooks/useServices.js";
import { formatTime, nearestMinute } from "../../../utils/dates.js";
import ListRow from "../../ListRow.js";

/** A row of a sheet that shows a time, and sets the compass to it when tapped. */
export default function MomentRow({ atMs, onClose, ...props }) {
  const { compass } = useAppState();
  return (
    <ListRow
      inset
      value={formatTime(nearestMinute(atMs))}
      onPress={() => {
        compass.pickTime(atMs);
        onClose();
      }}
      {...props}
    />
  );
}
