import { useState } from "react";
import { useAppState } from "../../hooks/useServices.js";
import RecordSheet from "../RecordSheet.js";
import LogDetails from "./LogDetails.js";

export default function LogSheet({ log, onClose }) {
  const { noise, notices } = useAppState();
  const [exporting, setExporting] = useState(false);

  async function share() {
    setExporting(true);
    notices.report(await noise.logs.shareCsv(log.id));
    setExporting(false);
  }

  return (
    <RecordSheet
      noun="log"
      name={log.name}
      parts="all its levels"
      details={<LogDetails log={log} />}
      action={{
        label: exporting ? "Exporting…" : "Export CSV",
        icon: "share-social",
        disabled: exporting,
        onPress: share,
      }}
      onRename={(name) => noise.logs.rename(log.id, name)}
      onDelete={() => noise.removeLog(log.id)}
      onClose={onClose}
    />
  );
}
