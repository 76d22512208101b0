import { useState } from "react";
import { formatPlaceMessage } from "../../domain/geo/formatCoordinate.js";
import usePointCompass from "../../hooks/usePointCompass.js";
import { useAppState, useDevice } from "../../hooks/useServices.js";
import useSetting from "../../hooks/useSetting.js";
import ListRow from "../ListRow.js";
import RecordSheet from "../RecordSheet.js";
import PlaceFormSheet from "./PlaceFormSheet.js";

export default function PlaceActionsSheet({ place, onClose }) {
  const { places, notices } = useAppState();
  const { messages } = useDevice();
  const [format] = useSetting("coordinateFormat");
  const pointCompass = usePointCompass();
  const [editing, setEditing] = useState(false);

  const share = () =>
    messages
      .share(formatPlaceMessage(place, format))
      .catch(() => notices.report({ error: "The share sheet did not open. Try again." }));

  function go() {
    onClose();
    pointCompass({ kind: "place", placeId: place.id });
  }

  if (editing) {
    return (
      <PlaceFormSheet
        title="Edit place"
        place={place}
        onSave={(fields) => places.update(place.id, fields)}
        onClose={onClose}
      />
    );
  }
  return (
    <RecordSheet
      noun="place"
      name={place.name}
      action={{ label: "Go", icon: "navigate", onPress: go }}
      onDelete={() => places.remove(place.id)}
      onClose={onClose}
    >
      <ListRow inset icon="create" title="Edit" onPress={() => setEditing(true)} />
      <ListRow inset icon="share-social" title="Share as text" onPress={share} />
    </RecordSheet>
  );
}
