import { View } from "react-native";
import { siteOf, totalsMs } from "../../domain/time/jobs.js";
import { describeRunning } from "../../domain/time/timer.js";
import useJobs from "../../hooks/useJobs.js";
import useNow from "../../hooks/useNow.js";
import { formatDuration, MINUTE_MS } from "../../utils/dates.js";
import Card from "../Card.js";
import Text from "../Text.js";
import ReminderSwitch from "./ReminderSwitch.js";
import SiteRow from "./SiteRow.js";
import Stopwatch from "./Stopwatch.js";

/** All that stands above a job's sessions: its hours, client note, site and reminder. */
export default function JobSummary({ job }) {
  const { sessions, running } = useJobs(job.id);
  const nowMs = useNow(MINUTE_MS);
  const total = formatDuration(totalsMs(sessions, nowMs).get(job.id) ?? 0);

  return (
    <View className="gap-2">
      <Card className="items-center gap-0">
        {running ? <Stopwatch session={running} variant="figure" /> : <Text variant="title">{total}</Text>}
        {running ? (
          <Text variant="control" className="text-center text-moon">
            {describeRunning(running, nowMs)}
          </Text>
        ) : null}
        <Text variant="detail" className="text-center">
          {running ? total : "Worked"} in total{job.archived ? " · Archived" : ""}
        </Text>
      </Card>
      {job.note ? (
        <Card className="gap-0 py-3">
          <Text variant="caption">Client note</Text>
          <Text>{job.note}</Text>
        </Card>
      ) : null}
      <SiteRow job={job} />
      {siteOf(job) && <ReminderSwitch job={job} />}
      <Text variant="heading" role="heading" aria-level={2} className="px-2 pt-3">
        Sessions
      </Text>
    </View>
  );
}
