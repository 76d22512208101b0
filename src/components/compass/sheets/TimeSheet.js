import { useState } from "react";
import { useAppState } from "../../../hooks/useServices.js";
import DateTimeSheet from "../../DateTimeSheet.js";
import { selectMinuteMs } from "../sky/selectMinuteMs.js";

export default function TimeSheet({ onClose }) {
  const { compass } = useAppState();
  const [shown] = useState(() => new Date(selectMinuteMs(compass.aim.getState())));
  return (
    <DateTimeSheet
      title="Date and time"
      value={shown}
      minimumDate={new Date(1950, 0, 1)}
      maximumDate={new Date(2100, 11, 31, 23, 59)}
      onPick={(date) => compass.pickTime(date.getTime())}
      onClose={onClose}
    />
  );
}
