import { useState } from "react";
import { useAppState } from "../../hooks/useServices.js";
import Button from "../Button.js";
import ConfirmSheet from "../ConfirmSheet.js";
import ListRow from "../ListRow.js";
import NameSheet from "../NameSheet.js";
import Sheet from "../Sheet.js";

export default function SurveyActionsSheet({ survey: { id, name }, onOpen, onClose }) {
  const { surveys } = useAppState();
  const [step, setStep] = useState(null);

  if (step === "rename") {
    const rename = (newName) => surveys.update(id, { name: newName });
    return <NameSheet title="Rename survey" initialName={name} onSave={rename} onClose={onClose} />;
  }
  if (step === "delete") {
    return (
      <ConfirmSheet
        title="Delete this survey?"
        text={`“${name}” and its walls cannot be brought back.`}
        confirmLabel="Delete"
        onConfirm={() => surveys.remove(id)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={
        <>
          <Button label="Close" wide onPress={onClose} />
          <Button label="Open" tone="primary" wide onPress={onOpen} />
        </>
      }
    >
      <ListRow inset icon="trash" color="danger" title="Delete" onPress={() => setStep("delete")} />
      <ListRow inset icon="create" title="Rename" onPress={() => setStep("rename")} />
    </Sheet>
  );
}
