import { useSite } from "../../../hooks/compass/useCompassStores.js";
import { useAppState } from "../../../hooks/useServices.js";
import Button from "../../Button.js";
import PlacePickerSheet from "../../places/PlacePickerSheet.js";

export default function PlanSheet({ onOpen, onClose }) {
  const { compass } = useAppState();
  const selectedId = useSite((site) => site.planPlace?.id);

  function planFromHere() {
    compass.planFrom(null);
    onClose();
  }

  return (
    <PlacePickerSheet
      title="Plan from a saved place"
      selectedId={selectedId}
      onPick={({ id }) => compass.planFrom(id)}
      onClose={onClose}
    >
      <Button
        label="Add a place"
        icon="add"
        tone="accent"
        iconOnly={Boolean(selectedId)}
        wide={!selectedId}
        onPress={() => onOpen("newPlan")}
      />
      {selectedId && <Button label="Plan from here" tone="accent" wide onPress={planFromHere} />}
    </PlacePickerSheet>
  );
}
