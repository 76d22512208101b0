import { useState } from "react";
import useReminderProblem from "../../hooks/useReminderProblem.js";
import { useAppState } from "../../hooks/useServices.js";
import ConfirmSheet from "../ConfirmSheet.js";
import ToggleRow from "../ToggleRow.js";
import ReminderNotice from "./ReminderNotice.js";

/** Switches a job's reminder, and says so when something keeps it from working. */
export default function ReminderSwitch({ job }) {
  const { jobs, notices, permissions, reminder } = useAppState();
  const problem = useReminderProblem(job);
  const [explaining, setExplaining] = useState(false);

  // The phone's own question about location "all the time" does not say why, so the reason comes first.
  async function switchOn() {
    if ((await permissions.check("backgroundLocation")) === "denied") setExplaining(true);
    else notices.report(await reminder.switchOn(job.id));
  }

  return (
    <>
      <ToggleRow
        icon={problem ? "notifications-off" : "notifications"}
        color={problem ? "secondary" : "moon"}
        title="Leave-site reminder"
        detail={problem ? "Off for now" : "While the timer is running"}
        on={job.reminderOn}
        onChange={(on) => (on ? switchOn() : jobs.update(job.id, { reminderOn: false }).then(notices.report))}
      />
      {problem && <ReminderNotice problem={problem} />}
      {explaining && (
        <ConfirmSheet
          title="Allow location all the time"
          text="While the timer runs, Thumbrule uses your location to notice you leaving, even when the app is closed. The notification can be minutes late, or not come without signal."
          confirmLabel="Continue"
          cancelLabel="Not now"
          tone="primary"
          onConfirm={() => reminder.switchOn(job.id)}
          onClose={() => setExplaining(false)}
        />
      )}
    </>
  );
}
