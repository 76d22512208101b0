import { newestFirst } from "../../domain/time/jobs.js";
import { formatSpan, formatWorkDay, spanOf, workedMs } from "../../domain/time/spans.js";
import useJobs from "../../hooks/useJobs.js";
import { formatDuration } from "../../utils/dates.js";
import ListRow from "../ListRow.js";
import RecordList from "../RecordList.js";
import Text from "../Text.js";

export default function SessionList({ job, header, onPick }) {
  const { sessions } = useJobs(job.id);
  return (
    <RecordList
      records={newestFirst(sessions)}
      header={header}
      renderRow={(session) => (
        <ListRow
          title={formatWorkDay(session.start)}
          detail={`${formatSpan(spanOf(session))}\n${session.note}`.trim()}
          value={session.end && formatDuration(workedMs(spanOf(session)))}
          className="pl-3.5"
          onPress={() => onPick(session)}
        />
      )}
      empty={
        <Text variant="detail" className="px-2">
          No sessions yet. Start the timer, or add one by hand.
        </Text>
      }
    />
  );
}
