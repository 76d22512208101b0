import useDoubleTapGuard from "../../hooks/useDoubleTapGuard.js";
import { useAppState } from "../../hooks/useServices.js";
import Button from "../Button.js";

/** Starts or stops this job's timer, given the `running` session if any. `inList` is the small one beside a job's row. */
export default function TimerButton({ job, running, inList, ...props }) {
  const { jobs, notices } = useAppState();
  const { resting, guard } = useDoubleTapGuard();
  const on = running?.jobId === job.id;
  const verb = on ? "Stop" : "Start";
  const toggle = () => guard(() => (on ? jobs.stopTimer(running?.id) : jobs.startTimer(job.id))).then(notices.report);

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
