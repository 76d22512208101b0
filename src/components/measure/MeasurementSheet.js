import { useState } from "react";
import { useAppState } from "../../hooks/useServices.js";
import { formatDateTime } from "../../utils/dates.js";
import ConfirmSheet from "../ConfirmSheet.js";
import ListRow from "../ListRow.js";
import NameSheet from "../NameSheet.js";
import Sheet from "../Sheet.js";
import Text from "../Text.js";
import { KINDS } from "./kinds.js";
import MeasurementFigure from "./MeasurementFigure.js";

export default function MeasurementSheet({ measurement, onClose }) {
  const { measurements } = useAppState();
  const [step, setStep] = useState(null);
  const { id, kind, name, createdAt } = measurement;

  if (step === "rename") {
    return (
      <NameSheet
        title="Rename measurement"
        initialName={name}
        onSave={(newName) => measurements.update(id, { name: newName })}
        onClose={onClose}
      />
    );
  }
  if (step === "delete") {
    return (
      <ConfirmSheet
        title="Delete this measurement?"
        text={`“${name}” cannot be brought back.`}
        confirmLabel="Delete"
        onConfirm={() => measurements.remove(id)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <Text variant="detail" className="px-1">
        {KINDS[kind].label} · {formatDateTime(createdAt)}
      </Text>
      <MeasurementFigure measurement={measurement} />
      <ListRow inset icon="trash" color="danger" title="Delete" onPress={() => setStep("delete")} />
      <ListRow inset icon="create" title="Rename" onPress={() => setStep("rename")} />
    </Sheet>
  );
}
