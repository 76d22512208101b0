import { formatCoordinate } from "../../domain/geo/formatCoordinate.js";
import { useAppState } from "../../hooks/useServices.js";
import useSetting from "../../hooks/useSetting.js";
import { formatAccuracy } from "../../utils/units.js";
import NameSheet from "../NameSheet.js";
import Text from "../Text.js";

/** Names a point or a GPS fix, and saves it as a place. */
export default function SavePlaceSheet({ point, onSaved, onClose }) {
  const { places, notices } = useAppState();
  const [format] = useSetting("coordinateFormat");
  const [units] = useSetting("units");

  async function save(name) {
    const result = await places.add({ name, lat: point.lat, lon: point.lon });
    if (result.record) {
      notices.confirm("Place saved");
      onSaved?.(result.record);
    }
    return result;
  }

  return (
    <NameSheet title="Save as place" placeholder="Such as Pump shed" onSave={save} onClose={onClose}>
      <Text variant="detail" className="px-1">
        {formatCoordinate(point, format)}
        {"accuracyM" in point ? ` · GPS ${formatAccuracy(point.accuracyM, units)}` : ""}
      </Text>
    </NameSheet>
  );
}
