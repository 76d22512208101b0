import { useState } from "react";
import useJobs from "../../hooks/useJobs.js";
import { useAppState } from "../../hooks/useServices.js";
import useSubmit from "../../hooks/useSubmit.js";
import { formatCount } from "../../utils/numbers.js";
import ErrorText from "../ErrorText.js";
import ListRow from "../ListRow.js";
import RecordSheet from "../RecordSheet.js";
import JobSheet from "./JobSheet.js";
import SiteSheet from "./SiteSheet.js";

export default function JobActionsSheet({ job, onClose }) {
  const { jobs } = useAppState();
  const { sessions } = useJobs(job.id);
  const [step, setStep] = useState(null);
  const archiving = useSubmit(
    () => (job.archived ? jobs.update(job.id, { archived: false }) : jobs.archive(job.id)),
    onClose,
  );

  if (step === "edit") return <JobSheet job={job} onClose={onClose} />;
  if (step === "site") return <SiteSheet job={job} onClose={onClose} />;
  return (
    <RecordSheet
      noun="job"
      name={job.name}
      parts={sessions.length > 0 && `its ${formatCount(sessions.length, "session")}`}
      onDelete={() => jobs.remove(job.id)}
      onClose={onClose}
    >
      <ListRow
        inset
        icon="archive"
        title={job.archived ? "Restore" : "Archive"}
        detail={job.archived ? "Use its timer again" : "Stops its timer, keeps its hours"}
        onPress={archiving.submit}
      />
      <ListRow inset icon="location" title="Edit site" onPress={() => setStep("site")} />
      <ListRow inset icon="create" title="Edit name and note" onPress={() => setStep("edit")} />
      <ErrorText>{archiving.error}</ErrorText>
    </RecordSheet>
  );
}
