import { useEffect } from "react";
import { useStore } from "zustand";
import useIsActive from "./useIsActive.js";
import useIsMissing from "./useIsMissing.js";
import { useAppState } from "./useServices.js";
import useSetting from "./useSetting.js";

/** Null unless the job wants a reminder and will get none; then "setting", "missing", "failed" or its obstacle. */
export default function useReminderProblem({ reminderOn }) {
  const { reminder } = useAppState();
  const [remindersOn] = useSetting("remindersOn");
  const missing = useIsMissing("gps");
  const active = useIsActive();
  const problem = useStore(reminder, ({ obstacle, failed }) => obstacle ?? (failed ? "failed" : null));

  useEffect(() => {
    if (active && reminderOn) reminder.check();
  }, [active, reminderOn, reminder]);

  if (!reminderOn) return null;
  if (!remindersOn) return "setting";
  return missing ? "missing" : problem;
}
