import { useStore } from "zustand";
import { logDurationMs } from "../../domain/noise/logRules.js";
import { formatLevel, formatSpan } from "../../domain/noise/wording.js";
import useRecords from "../../hooks/useRecords.js";
import { useAppState } from "../../hooks/useServices.js";
import { formatDateTime } from "../../utils/dates.js";
import { formatCount } from "../../utils/numbers.js";
import EmptyState from "../EmptyState.js";
import ListRow from "../ListRow.js";
import RecordList from "../RecordList.js";

function describe(log) {
  const found =
    log.avgDb === null
      ? ["nothing measured"]
      : [`average ${formatLevel(log.avgDb)}`, formatCount(log.eventCount, "event")];
  return `${formatDateTime(log.start)}\n${[formatSpan(logDurationMs(log)), ...found].join(" · ")}`;
}

/** The finished logs, newest first. */
export default function LogList({ onPick }) {
  const { noise } = useAppState();
  const { records, status } = useRecords(noise.logs);
  const runningId = useStore(noise, (state) => (state.status === "idle" ? null : state.log.id));
  const advice = runningId
    ? "The running log appears here once you stop it."
    : "Start a log on the meter to record the level over time.";

  return (
    <RecordList
      records={records.filter((log) => log.id !== runningId).reverse()}
      renderRow={(log) => (
        <ListRow icon="pulse" color="moon" title={log.name} detail={describe(log)} onPress={() => onPick(log)} />
      )}
      empty={
        status === "ready" ? <EmptyState icon="pulse" color="moon" title="No saved logs yet" text={advice} /> : null
      }
    />
  );
}
