import { useState } from "react";
import Button from "./Button.js";
import ConfirmSheet from "./ConfirmSheet.js";
import ListRow from "./ListRow.js";
import NameSheet from "./NameSheet.js";
import Sheet from "./Sheet.js";

/**
 * What can be done with one saved `noun`: Delete, which takes its `parts` too, Rename if there is an `onRename`, the
 * rows in `children`, and the primary button that `action` describes. `details` come first.
 */
export default function RecordSheet({ noun, name, parts, details, action, onRename, onDelete, onClose, children }) {
  const [step, setStep] = useState(null);

  if (step === "rename")
    return <NameSheet title={`Rename ${noun}`} initialName={name} onSave={onRename} onClose={onClose} />;
  if (step === "delete") {
    return (
      <ConfirmSheet
        title={`Delete this ${noun}?`}
        text={`“${name}”${parts ? ` and ${parts}` : ""} cannot be brought back.`}
        confirmLabel="Delete"
        onConfirm={onDelete}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={name} onClose={onClose} action={action ? <Button tone="primary" wide {...action} /> : null}>
      {details}
      <ListRow inset icon="trash" color="danger" title="Delete" onPress={() => setStep("delete")} />
      {onRename ? <ListRow inset icon="create" title="Rename" onPress={() => setStep("rename")} /> : null}
      {children}
    </Sheet>
  );
}
