import { logDurationMs } from "../../domain/noise/logRules.js";
import { formatOffset, formatSpan } from "../../domain/noise/wording.js";
import { formatDateTime } from "../../utils/dates.js";
import Banner from "../Banner.js";
import Text from "../Text.js";
import LogFigures from "./LogFigures.js";

/** What a saved log found, and where its figures fall short. */
export default function LogDetails({ log }) {
  const { start, thresholdDb, offsetDb, gapS, clippedS } = log;
  return (
    <>
      <Text variant="detail" className="px-1">
        {`${formatDateTime(start)} · ${formatSpan(logDurationMs(log))}\nThreshold ${thresholdDb} dB`}
        {offsetDb !== 0 && ` · offset ${formatOffset(offsetDb)}`}
      </Text>
      <LogFigures log={log} />
      {gapS > 0 && <Banner text={`Not measured for ${formatSpan(gapS * 1000)}. The average leaves that time out.`} />}
      {clippedS > 0 && (
        <Banner
          tone="caution"
          text={`Too loud for the microphone for ${formatSpan(clippedS * 1000)}, so the true levels were higher.`}
        />
      )}
    </>
  );
}
