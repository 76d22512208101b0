import { describeDay } from "../../../domain/sky/describeDay.js";
import { describeMoon } from "../../../domain/sky/moonPhase.js";
import { shadowPerHeight } from "../../../domain/sky/planDay.js";
import { useAim } from "../../../hooks/compass/useCompassStores.js";
import useNorth from "../../../hooks/compass/useNorth.js";
import { formatDate, formatDuration, formatTime } from "../../../utils/dates.js";
import Readout from "../../Readout.js";
import Row from "../../Row.js";
import Sheet from "../../Sheet.js";
import Text from "../../Text.js";
import { dayMoments } from "../sky/dayMoments.js";
import MomentRow from "../sky/MomentRow.js";
import MoonDisc from "../sky/MoonDisc.js";
import PlanNote from "../sky/PlanNote.js";
import { selectMinuteMs } from "../sky/selectMinuteMs.js";
import { TARGETS } from "../targets.js";

function DayDetails({ onClose }) {
  const north = useNorth();
  const day = useAim((aim) => aim.day);
  const atMs = useAim(selectMinuteMs);
  const shadow = useAim((aim) => shadowPerHeight(aim.direction?.altitudeDeg)?.toFixed(1));
  if (!day) return null;

  return (
    <>
      <PlanNote />
      {day.body === "sun" ? (
        <Row>
          <Readout label="Day length" value={formatDuration(day.upMs)} />
          <Readout label={`Shadow at ${formatTime(atMs)}`} value={shadow ? `${shadow} × height` : "None"} />
        </Row>
      ) : (
        <Row className="gap-3 px-3">
          <MoonDisc size={42} />
          <Text variant="control" className="flex-1">
            {describeMoon(atMs)}
          </Text>
        </Row>
      )}
      {describeDay(day).map((sentence) => (
        <Text key={sentence} variant="detail" className="px-1 text-ink">
          {sentence}
        </Text>
      ))}
      {dayMoments(day, atMs, north).map((moment) => (
        <MomentRow key={moment.title + moment.atMs} {...moment} onClose={onClose} />
      ))}
    </>
  );
}

export default function DaySheet({ day, onClose }) {
  return (
    <Sheet title={`${TARGETS[day.body].name} on ${formatDate(day.fromMs)}`} onClose={onClose}>
      <DayDetails onClose={onClose} />
    </Sheet>
  );
}
