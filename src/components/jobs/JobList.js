import { inListOrder, totalsMs } from "../../domain/time/jobs.js";
import { describeRunning } from "../../domain/time/timer.js";
import useJobs from "../../hooks/useJobs.js";
import useNow from "../../hooks/useNow.js";
import { formatDuration, MINUTE_MS } from "../../utils/dates.js";
import { joinClasses } from "../../utils/joinClasses.js";
import EmptyState from "../EmptyState.js";
import ListRow from "../ListRow.js";
import RecordList from "../RecordList.js";
import Row from "../Row.js";
import TimerButton from "./TimerButton.js";

const EMPTY = {
  ready: {
    icon: "time",
    color: "moon",
    title: "No jobs yet",
    text: "Add a job, then start its timer.",
  },
  failed: { icon: "alert-circle", color: "danger", title: "Jobs could not be read", text: "Open Jobs again to retry." },
};

/** Every job with its total and its own timer button. */
export default function JobList({ onPick }) {
  const { jobs, sessions, running, status } = useJobs();
  const nowMs = useNow(MINUTE_MS);
  const totals = totalsMs(sessions, nowMs);

  function renderRow(job) {
    const on = running?.jobId === job.id;
    const lines = [
      formatDuration(totals.get(job.id) ?? 0),
      job.archived && "Archived",
      on && describeRunning(running, nowMs),
    ];
    return (
      <Row className="items-stretch">
        <ListRow
          icon={job.archived ? "archive" : on ? "time" : "briefcase"}
          color={job.archived ? "secondary" : "moon"}
          title={job.name}
          detail={lines.filter(Boolean).join("\n")}
          className={joinClasses("flex-1", on && "border-moon")}
          onPress={() => onPick(job)}
        />
        {job.archived ? null : <TimerButton job={job} running={running} inList />}
      </Row>
    );
  }

  return (
    <RecordList
      records={inListOrder(jobs)}
      renderRow={renderRow}
      empty={status === "loading" ? null : <EmptyState {...EMPTY[status]} />}
    />
  );
}
