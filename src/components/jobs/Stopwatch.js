import useNow from "../../hooks/useNow.js";
import { formatStopwatch } from "../../utils/dates.js";
import Text from "../Text.js";

/** How long a session has been running. Nothing else re-renders each second. */
export default function Stopwatch({ session, variant = "heading" }) {
  const nowMs = useNow();
  return (
    <Text variant={variant} role="timer" numberOfLines={1} adjustsFontSizeToFit>
      {formatStopwatch(nowMs - Date.parse(session.start))}
    </Text>
  );
}
