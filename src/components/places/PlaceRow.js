import { formatCoordinate } from "../../domain/geo/formatCoordinate.js";
import useSetting from "../../hooks/useSetting.js";
import { formatDistance } from "../../utils/units.js";
import ListRow from "../ListRow.js";

/** One place from useNearbyPlaces. */
export default function PlaceRow({ place, refusal, ...props }) {
  const [units] = useSetting("units");
  const [format] = useSetting("coordinateFormat");
  return (
    <ListRow
      icon="location"
      title={place.name}
      detail={refusal ?? formatCoordinate(place, format)}
      disabled={Boolean(refusal)}
      value={place.distanceM === undefined ? null : formatDistance(place.distanceM, units)}
      {...props}
    />
  );
}
