import useRecords from "../../hooks/useRecords.js";
import { useAppState } from "../../hooks/useServices.js";
import useSetting from "../../hooks/useSetting.js";
import { formatDate } from "../../utils/dates.js";
import { formatCount } from "../../utils/numbers.js";
import { formatArea } from "../../utils/units.js";
import EmptyState from "../EmptyState.js";
import ListRow from "../ListRow.js";
import RecordList from "../RecordList.js";
import DraftRow from "./DraftRow.js";

const EMPTY = { title: "No surveys yet", text: "Measure a room to get its wall area and the rolls of wallpaper." };

/** The drafts, then the saved surveys, newest first. A draft stands in for its survey until it is saved or discarded. */
export default function SurveyList({ header, onPick, onResume }) {
  const { surveys } = useAppState();
  const { records, status } = useRecords(surveys);
  const { records: drafts } = useRecords(surveys.drafts);
  const [units] = useSetting("units");
  const settled = records.filter((survey) => !drafts.some(({ id }) => id === survey.id));

  return (
    <RecordList
      records={[...settled, ...drafts].reverse()}
      header={header}
      renderRow={(record) =>
        drafts.includes(record) ? (
          <DraftRow survey={record.survey} onPress={() => onResume(record)} />
        ) : (
          <ListRow
            icon={record.source === "scan" ? "scan" : "cube"}
            color="good"
            title={record.name}
            detail={`${formatArea(record.netAreaSqm, units)} · ${formatDate(record.createdAt)}`}
            value={formatCount(record.rolls, "roll")}
            onPress={() => onPick(record)}
          />
        )
      }
      empty={status === "ready" ? <EmptyState icon="cube" color="good" {...EMPTY} /> : null}
    />
  );
}
