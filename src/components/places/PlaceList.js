import useNearbyPlaces from "../../hooks/useNearbyPlaces.js";
import EmptyState from "../EmptyState.js";
import RecordList from "../RecordList.js";
import PlaceRow from "./PlaceRow.js";

/** The saved places, nearest first. `refusalOf` may give the reason why one cannot be picked. */
export default function PlaceList({ header, selectedId, inset, refusalOf, onPick }) {
  const { records, status } = useNearbyPlaces();
  return (
    <RecordList
      records={records}
      header={header}
      renderRow={(place) => (
        <PlaceRow
          place={place}
          inset={inset}
          refusal={refusalOf?.(place)}
          selected={place.id === selectedId}
          onPress={() => onPick(place)}
        />
      )}
      empty={
        status === "ready" ? (
          <EmptyState icon="location" title="No saved places yet – save your current position." />
        ) : null
      }
    />
  );
}
