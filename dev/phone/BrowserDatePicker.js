import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useState } from "react";

const INPUTS = {
  date: { type: "date", label: "Date", pattern: "yyyy-MM-dd" },
  time: { type: "time", label: "Time", pattern: "HH:mm" },
  datetime: { type: "datetime-local", label: "Date and time", pattern: "yyyy-MM-dd'T'HH:mm" },
};

/** The date picker's stand-in: the browser's own input, in the app's sheet as on iOS. */
export default function BrowserDatePicker({ value, mode, minimumDate, maximumDate, inSheet }) {
  const { type, label, pattern } = INPUTS[mode];
  const [text, setText] = useState(format(value, pattern));
  const date = text === format(value, pattern) ? value : parse(text, pattern, value);
  const allowed = date >= (minimumDate ?? -Infinity) && date <= (maximumDate ?? Infinity);

  return inSheet(
    <input
      type={type}
      aria-label={label}
      value={text}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={(event) => setText(event.target.value)}
      style={{
        height: 56,
        padding: "0 12px",
        border: "1px solid gray",
        borderRadius: 14,
        font: "20px Barlow_500Medium",
      }}
    />,
    allowed ? date : null,
  );
}
