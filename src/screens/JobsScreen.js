import { useState } from "react";
import BackButton from "../components/BackButton.js";
import Button from "../components/Button.js";
import DepartureBanner from "../components/jobs/DepartureBanner.js";
import JobList from "../components/jobs/JobList.js";
import JobSheet from "../components/jobs/JobSheet.js";
import TimerBar from "../components/jobs/TimerBar.js";
import TimesheetSheet from "../components/jobs/TimesheetSheet.js";
import Row from "../components/Row.js";
import Screen from "../components/Screen.js";
import useJobs from "../hooks/useJobs.js";

export default function JobsScreen({ navigation }) {
  const { jobs, running } = useJobs();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  return (
    <Screen
      title="Jobs"
      scroll={false}
      dock={
        <>
          <TimerBar />
          <Row>
            <BackButton />
            {jobs.length > 0 && <Button label="Timesheet" wide onPress={() => setSheet("timesheet")} />}
            <Button
              label="Add job"
              icon="add"
              tone={jobs.length ? "accent" : "primary"}
              wide
              onPress={() => setSheet("add")}
            />
          </Row>
        </>
      }
    >
      <JobList onPick={(job) => navigation.navigate("job", { jobId: job.id })} />
      <DepartureBanner session={running} />
      {sheet === "add" && <JobSheet onClose={close} />}
      {sheet === "timesheet" && <TimesheetSheet title="Timesheet for all jobs" jobs={jobs} onClose={close} />}
    </Screen>
  );
}
