import { useState } from "react";
import { formatPlaceMessage } from "../../domain/geo/formatCoordinate.js";
import usePointCompass from "../../hooks/usePointCompass.js";
import { useAppState, useDevice } from "../../hooks/useServices.js";
import useSetting from "../../hooks/useSetting.js";
import Button from "../Button.js";
import ConfirmSheet from "../ConfirmSheet.js";
import ListRow from "../ListRow.js";
import Sheet from "../Sheet.js";
import PlaceFormSheet from "./PlaceFormSheet.js";

export default function PlaceActionsSheet({ place, onClose }) {
  const { places, notices } = useAppState();
  const { messages } = useDevice();
  const [format] = useSetting("coordinateFormat");
  const pointCompass = usePointCompass();
  const [step, setStep] = useState(null);

  const share = () =>
    messages
      .share(formatPlaceMessage(place, format))
      .catch(() => notices.report({ error: "The share sheet did not open. Try again." }));

  function go() {
    onClose();
    pointCompass({ kind: "place", placeId: place.id });
  }

  if (step === "edit") {
    return (
      <PlaceFormSheet
        title="Edit place"
        place={place}
        onSave={(fields) => places.update(place.id, fields)}
        onClose={onClose}
      />
    );
  }
  if (step === "delete") {
    return (
      <ConfirmSheet
        title="Delete this place?"
        text={`“${place.name}” cannot be brought back.`}
        confirmLabel="Delete"
        onConfirm={() => places.remove(place.id)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={place.name}
      onClose={onClose}
      footer={
        <>
          <Button label="Close" wide onPress={onClose} />
          <Button label="Go" icon="navigate" tone="primary" wide onPress={go} />
        </>
      }
    >
      <ListRow inset icon="trash" color="danger" title="Delete" onPress={() => setStep("delete")} />
      <ListRow inset icon="create" title="Edit" onPress={() => setStep("edit")} />
      <ListRow inset icon="share-social" title="Share as text" onPress={share} />
    </Sheet>
  );
}
