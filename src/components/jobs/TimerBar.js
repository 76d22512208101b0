import { View } from "react-native";
import { jobAtHand } from "../../domain/time/jobs.js";
import useJobs from "../../hooks/useJobs.js";
import Row from "../Row.js";
import Text from "../Text.js";
import Stopwatch from "./Stopwatch.js";
import TimerButton from "./TimerButton.js";

/** Puts the timer of the job at hand under the thumb, wherever that job is in the list. */
export default function TimerBar() {
  const { jobs, sessions, running } = useJobs();
  const job = jobAtHand(jobs, sessions);
  if (!job) return null;

  const on = running?.jobId === job.id;
  return (
    <Row>
      <View className="flex-1 pl-1">
        <Text variant={on ? "caption" : "control"} numberOfLines={2}>
          {job.name}
        </Text>
        {on && <Stopwatch session={running} />}
      </View>
      <TimerButton job={job} running={running} className="w-1/2" />
    </Row>
  );
}
