import { useState } from "react";
import { useAppState } from "../../hooks/useServices.js";
import Button from "../Button.js";
import ConfirmSheet from "../ConfirmSheet.js";
import ListRow from "../ListRow.js";
import NameSheet from "../NameSheet.js";
import Sheet from "../Sheet.js";
import LogDetails from "./LogDetails.js";

export default function LogSheet({ log, onClose }) {
  const { noise, notices } = useAppState();
  const [step, setStep] = useState(null);
  const [exporting, setExporting] = useState(false);

  async function share() {
    setExporting(true);
    notices.report(await noise.logs.shareCsv(log.id));
    setExporting(false);
  }

  if (step === "rename") {
    const rename = (name) => noise.logs.rename(log.id, name);
    return <NameSheet title="Rename log" initialName={log.name} onSave={rename} onClose={onClose} />;
  }
  if (step === "delete") {
    return (
      <ConfirmSheet
        title="Delete this log?"
        text={`“${log.name}” and all its levels cannot be brought back.`}
        confirmLabel="Delete"
        onConfirm={() => noise.removeLog(log.id)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={log.name}
      onClose={onClose}
      footer={
        <>
          <Button label="Close" wide onPress={onClose} />
          <Button
            label={exporting ? "Exporting…" : "Export CSV"}
            icon="share-social"
            tone="primary"
            wide
            disabled={exporting}
            onPress={share}
          />
        </>
      }
    >
      <LogDetails log={log} />
      <ListRow inset icon="trash" color="danger" title="Delete" onPress={() => setStep("delete")} />
      <ListRow inset icon="create" title="Rename" onPress={() => setStep("rename")} />
    </Sheet>
  );
}
