import Banner from "../Banner.js";
import PermissionNotice from "../PermissionNotice.js";

const PERMISSIONS = {
  location: { need: "The reminder is off until you allow location all the time." },
  backgroundLocation: { need: "The reminder is off until you allow location all the time." },
  notifications: { need: "The reminder is off until you allow notifications." },
  approximate: { title: "Location is only approximate", need: "The reminder is off until you allow precise location." },
};
const OTHERS = {
  setting: { title: "Reminders are off for all jobs", text: "Switch them on in Thumbrule's Settings." },
  missing: { title: "This phone has no GPS", text: "The reminder is off. Stop the timer yourself as you leave." },
  locationOff: { title: "Location is switched off", text: "The reminder is off until you switch location on." },
  failed: { title: "The phone is not watching the site", text: "Switch the reminder off and on to try again." },
};

/** Explains a `problem` from useReminderProblem. */
export default function ReminderNotice({ problem }) {
  if (problem in PERMISSIONS) return <PermissionNotice name={problem} {...PERMISSIONS[problem]} />;
  return <Banner tone="caution" {...OTHERS[problem]} />;
}
