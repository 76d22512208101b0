import { formatCoordinate } from "../../domain/geo/formatCoordinate.js";
import useSetting from "../../hooks/useSetting.js";
import { formatDistance } from "../../utils/units.js";
import ListRow from "../ListRow.js";

/** One place from useNearbyPlaces. */
export default function PlaceRow({ place, ...props }) {
  const [units] = useSetting("units");
  const [format] = useSetting("coordinateFormat");
  return (
    <ListRow
      icon="location"
      title={place.name}
      detail={formatCoordinate(place, format)}
      value={place.distanceM === undefined ? null : formatDistance(place.distanceM, units)}
      {...props}
    />
  );
}
