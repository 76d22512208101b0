import { withDay, withEndTime, withStartTime } from "../../domain/time/editSpan.js";
import { formatSpan, workedMs } from "../../domain/time/spans.js";
import { formatDuration } from "../../utils/dates.js";
import DateTimeField from "../DateTimeField.js";
import Row from "../Row.js";
import Text from "../Text.js";

/** A session's day and times, and what they come to. A running session has no end to edit. */
export default function SpanFields({ span, onChange }) {
  const running = span.endMs === Infinity;
  const field = (atMs, change) => ({ value: new Date(atMs), onChange: (date) => onChange(change(span, date)) });
  return (
    <>
      <DateTimeField label="Day" mode="date" {...field(span.startMs, withDay)} />
      <Row>
        <DateTimeField label="Start" mode="time" className="flex-1" {...field(span.startMs, withStartTime)} />
        {running ? null : (
          <DateTimeField label="End" mode="time" className="flex-1" {...field(span.endMs, withEndTime)} />
        )}
      </Row>
      <Text variant="detail" className="px-1 text-ink" aria-live="polite">
        {running ? "The timer is still running." : `${formatDuration(workedMs(span))} · ${formatSpan(span)}`}
      </Text>
    </>
  );
}
