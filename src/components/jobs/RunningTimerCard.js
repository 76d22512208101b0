import { useNavigation } from "@react-navigation/native";
import { describeRunning } from "../../domain/time/timer.js";
import useJobs from "../../hooks/useJobs.js";
import useNow from "../../hooks/useNow.js";
import { MINUTE_MS } from "../../utils/dates.js";
import ListRow from "../ListRow.js";
import DepartureBanner from "./DepartureBanner.js";
import Stopwatch from "./Stopwatch.js";

/** The running timer on Home, if there is one. It opens its job. */
export default function RunningTimerCard() {
  const navigation = useNavigation();
  const { jobs, running } = useJobs();
  const nowMs = useNow(MINUTE_MS);
  const job = jobs.find(({ id }) => id === running?.jobId);
  if (!job) return null;

  return (
    <>
      <DepartureBanner session={running} />
      <ListRow
        icon="time"
        color="moon"
        title={job.name}
        detail={describeRunning(running, nowMs)}
        trailing={<Stopwatch session={running} />}
        className="py-4 pr-3.5"
        onPress={() => navigation.navigate("job", { jobId: job.id })}
      />
    </>
  );
}
