import { useState } from "react";
import { buildTimesheet, monthBefore } from "../../domain/time/timesheet.js";
import useJobs from "../../hooks/useJobs.js";
import { useAppState, useDevice } from "../../hooks/useServices.js";
import { formatDuration } from "../../utils/dates.js";
import { formatCount } from "../../utils/numbers.js";
import DateTimeField from "../DateTimeField.js";
import ErrorText from "../ErrorText.js";
import FormSheet from "../FormSheet.js";
import Row from "../Row.js";
import Segmented from "../Segmented.js";
import Text from "../Text.js";

const MONTHS = [
  { value: 1, label: "Last month" },
  { value: 0, label: "This month" },
];
const FORMATS = [
  { value: "pdf", label: "PDF" },
  { value: "csv", label: "CSV" },
];

/** Shares the hours of these `jobs` over a range of days. */
export default function TimesheetSheet({ title, jobs, onClose }) {
  const { shareTimesheet } = useAppState().jobs;
  const { clock } = useDevice();
  const { sessions, running } = useJobs();
  const month = (monthsAgo) => ({ monthsAgo, ...monthBefore(clock.now(), monthsAgo) });
  const [{ from, to, monthsAgo }, setRange] = useState(() => month(0));
  const [format, setFormat] = useState("pdf");
  const timesheet = buildTimesheet(jobs, sessions, { from, to });

  return (
    <FormSheet
      title={title}
      submitLabel="Share"
      canSubmit={!timesheet.error}
      onSubmit={() => shareTimesheet(timesheet, format)}
      onClose={onClose}
    >
      <Segmented label="Month" options={MONTHS} value={monthsAgo} onChange={(value) => setRange(month(value))} />
      <Row>
        <DateTimeField
          label="First day"
          mode="date"
          className="flex-1"
          value={from}
          onChange={(day) => setRange({ from: day, to })}
        />
        <DateTimeField
          label="Last day"
          mode="date"
          className="flex-1"
          value={to}
          onChange={(day) => setRange({ from, to: day })}
        />
      </Row>
      <Segmented label="File type" options={FORMATS} value={format} onChange={setFormat} />
      {timesheet.error ? (
        <ErrorText>{timesheet.error}</ErrorText>
      ) : (
        <Text variant="control" className="px-1" aria-live="polite">
          {formatDuration(timesheet.workedMs)} in {formatCount(timesheet.sessionCount, "session")}
        </Text>
      )}
      {jobs.some((job) => job.id === running?.jobId) && (
        <Text variant="detail" className="px-1">
          The running session is left out until you stop it.
        </Text>
      )}
    </FormSheet>
  );
}
