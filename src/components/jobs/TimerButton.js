import { useState } from "react";
import { useAppState } from "../../hooks/useServices.js";
import Button from "../Button.js";

// Start turns into Stop under the thumb, so the second tap of a double tap would undo the first.
const DOUBLE_TAP_MS = 500;

/** Starts or stops this job's timer, given the `running` session if any. `inList` is the small one beside a job's row. */
export default function TimerButton({ job, running, inList, ...props }) {
  const { jobs, notices } = useAppState();
  const [resting, setResting] = useState(false);
  const on = running?.jobId === job.id;
  const verb = on ? "Stop" : "Start";

  async function toggle() {
    setResting(true);
    notices.report(await (on ? jobs.stopTimer(running?.id) : jobs.startTimer(job.id)));
    setTimeout(() => setResting(false), DOUBLE_TAP_MS);
  }

  const look = inList
    ? {
        label: `${verb} ${job.name}`,
        tone: on ? "danger" : "accent",
        iconOnly: true,
        className: "w-16 rounded-card bg-card",
      }
    : { label: `${verb} timer`, tone: on ? "destructive" : "primary" };
  return (
    <Button icon={on ? "stop" : "play"} disabled={resting || job.archived} onPress={toggle} {...look} {...props} />
  );
}
