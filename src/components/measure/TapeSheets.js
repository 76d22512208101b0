import { useNavigation } from "@react-navigation/native";
import { toMeasurement } from "../../domain/measure/tape.js";
import { useAppState } from "../../hooks/useServices.js";
import ConfirmSheet from "../ConfirmSheet.js";
import ListRow from "../ListRow.js";
import Sheet from "../Sheet.js";
import SaveMeasurementSheet from "./SaveMeasurementSheet.js";
import ScaleSheet from "./ScaleSheet.js";
import TypedLengthSheet from "./TypedLengthSheet.js";

/** The tape's sheet of this `name`: "more", "scale", "typed", "clear", "save", or none. */
export default function TapeSheets({ name, reading, blind, onOpen, onClose }) {
  const { tape } = useAppState();
  const navigation = useNavigation();

  function showSaved() {
    onClose();
    navigation.navigate("measurements");
  }

  if (name === "scale") return <ScaleSheet scale={reading.scale} onClose={onClose} />;
  if (name === "typed") return <TypedLengthSheet onClose={onClose} />;
  if (name === "save") {
    return <SaveMeasurementSheet measurement={toMeasurement(reading)} onSave={tape.save} onClose={onClose} />;
  }
  if (name === "clear") {
    return (
      <ConfirmSheet
        title="Clear the tape?"
        text="Its points and lengths have not been saved."
        confirmLabel="Clear"
        onConfirm={tape.reset}
        onClose={onClose}
      />
    );
  }
  if (name !== "more") return null;
  return (
    <Sheet title="AR tape" onClose={onClose}>
      <ListRow
        inset
        icon="trash"
        color="danger"
        title="Clear the tape"
        disabled={reading.steps.length === 0}
        onPress={() => onOpen("clear")}
      />
      <ListRow inset icon="list" title="Saved measurements" onPress={showSaved} />
      <ListRow inset icon="keypad" title="Type a length" onPress={() => onOpen("typed")} />
      {!blind && <ListRow inset icon="resize" title="Set scale" onPress={() => onOpen("scale")} />}
    </Sheet>
  );
}
