import { useEffect, useState } from "react";
import BackButton from "../components/BackButton.js";
import Button from "../components/Button.js";
import DepartureBanner from "../components/jobs/DepartureBanner.js";
import JobActionsSheet from "../components/jobs/JobActionsSheet.js";
import JobSummary from "../components/jobs/JobSummary.js";
import SessionList from "../components/jobs/SessionList.js";
import SessionSheet from "../components/jobs/SessionSheet.js";
import TimerButton from "../components/jobs/TimerButton.js";
import TimesheetSheet from "../components/jobs/TimesheetSheet.js";
import Row from "../components/Row.js";
import Screen from "../components/Screen.js";
import useJobs from "../hooks/useJobs.js";

export default function JobScreen({ navigation, route }) {
  const { jobs, running } = useJobs();
  const job = jobs.find(({ id }) => id === route.params.jobId);
  const [sheet, setSheet] = useState(null);
  const [session, setSession] = useState(null);
  const close = () => setSheet(null);

  useEffect(() => {
    if (!job) navigation.goBack();
  }, [job, navigation]);
  if (!job) return null;

  return (
    <Screen
      title={job.name}
      scroll={false}
      dock={
        <>
          <Row>
            <Button label="Add session" icon="add" wide onPress={() => setSheet("add")} />
            <Button label="Timesheet" wide onPress={() => setSheet("timesheet")} />
          </Row>
          <Row>
            <BackButton />
            <Button label="More" icon="ellipsis-horizontal" iconOnly onPress={() => setSheet("actions")} />
            <TimerButton job={job} running={running} wide />
          </Row>
        </>
      }
    >
      <SessionList job={job} header={<JobSummary job={job} />} onPick={setSession} />
      <DepartureBanner session={running} />
      {session && <SessionSheet job={job} session={session} onClose={() => setSession(null)} />}
      {sheet === "add" && <SessionSheet job={job} onClose={close} />}
      {sheet === "actions" && <JobActionsSheet job={job} onClose={close} />}
      {sheet === "timesheet" && <TimesheetSheet title="Timesheet for this job" jobs={[job]} onClose={close} />}
    </Screen>
  );
}
