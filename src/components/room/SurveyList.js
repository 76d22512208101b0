import useRecords from "../../hooks/useRecords.js";
import { useAppState } from "../../hooks/useServices.js";
import useSetting from "../../hooks/useSetting.js";
import { formatDate } from "../../utils/dates.js";
import { formatCount } from "../../utils/numbers.js";
import { formatArea } from "../../utils/units.js";
import EmptyState from "../EmptyState.js";
import ListRow from "../ListRow.js";
import RecordList from "../RecordList.js";

const EMPTY = { title: "No surveys yet", text: "Measure a room to get its wall area and the rolls of wallpaper." };

/** The saved surveys, newest first. */
export default function SurveyList({ header, onPick }) {
  const { records, status } = useRecords(useAppState().surveys);
  const [units] = useSetting("units");
  return (
    <RecordList
      records={[...records].reverse()}
      header={header}
      renderRow={(survey) => (
        <ListRow
          icon={survey.source === "scan" ? "scan" : "cube"}
          color="good"
          title={survey.name}
          detail={`${formatArea(survey.netAreaSqm, units)} · ${formatDate(survey.createdAt)}`}
          value={formatCount(survey.rolls, "roll")}
          onPress={() => onPick(survey)}
        />
      )}
      empty={status === "ready" ? <EmptyState icon="cube" color="good" {...EMPTY} /> : null}
    />
  );
}
