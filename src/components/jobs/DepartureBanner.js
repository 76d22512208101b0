import { formatMoment } from "../../domain/time/spans.js";
import useNow from "../../hooks/useNow.js";
import { useAppState } from "../../hooks/useServices.js";
import { formatTime, MINUTE_MS } from "../../utils/dates.js";
import Banner from "../Banner.js";

function LeftSite({ sessionId, leftAt }) {
  const { jobs, notices } = useAppState();
  const nowMs = useNow(MINUTE_MS);
  const stop = () => jobs.stopTimer(sessionId, Date.parse(leftAt)).then(notices.report);
  return (
    <Banner
      tone="caution"
      title={`You left the site at ${formatMoment(leftAt, nowMs)}`}
      text="The timer is still running."
      action={{ label: `End session at ${formatTime(leftAt)}`, run: stop }}
    />
  );
}

/**
 * The reminder's twin on screen, for a user who opened the app instead of pressing the notification's action.
 * It shows only while there is a running `session` whose site has been left.
 */
export default function DepartureBanner({ session }) {
  const leftAt = session?.presence?.leftAt;
  return leftAt ? <LeftSite sessionId={session.id} leftAt={leftAt} /> : null;
}
