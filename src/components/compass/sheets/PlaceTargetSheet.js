import { useAim } from "../../../hooks/compass/useCompassStores.js";
import { useAppState } from "../../../hooks/useServices.js";
import PlacePickerSheet from "../../places/PlacePickerSheet.js";
import SaveHereButton from "../../places/SaveHereButton.js";

export default function PlaceTargetSheet({ onClose }) {
  const { compass } = useAppState();
  const selectedId = useAim((aim) => aim.point?.id);
  return (
    <PlacePickerSheet
      title="Point to a saved place"
      selectedId={selectedId}
      onPick={({ id }) => compass.chooseTarget({ kind: "place", placeId: id })}
      onClose={onClose}
    >
      <SaveHereButton tone="accent" />
    </PlacePickerSheet>
  );
}
