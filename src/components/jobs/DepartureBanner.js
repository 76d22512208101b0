import { formatMoment } from "../../domain/time/spans.js";
import useNow from "../../hooks/useNow.js";
import { useAppState } from "../../hooks/useServices.js";
import { formatTime, MINUTE_MS } from "../../utils/dates.js";
import Banner from "../Banner.js";

/** The reminder's twin on screen, for a user who opened the app instead of pressing the notification's action. */
export default function DepartureBanner({ session: { id, presence } }) {
  const { jobs, notices } = useAppState();
  const nowMs = useNow(MINUTE_MS);
  const stop = () => jobs.stopTimer(id, Date.parse(presence.leftAt)).then(notices.report);
  return (
    <Banner
      tone="caution"
      title={`You left the site at ${formatMoment(presence.leftAt, nowMs)}`}
      text="The timer is still running."
      action={{ label: `End session at ${formatTime(presence.leftAt)}`, run: stop }}
    />
  );
}
