import { useAppState } from "../../hooks/useServices.js";
import { formatDateTime } from "../../utils/dates.js";
import RecordSheet from "../RecordSheet.js";
import Text from "../Text.js";
import { KINDS } from "./kinds.js";
import MeasurementFigure from "./MeasurementFigure.js";

export default function MeasurementSheet({ measurement, onClose }) {
  const { measurements } = useAppState();
  const { id, kind, name, createdAt } = measurement;
  return (
    <RecordSheet
      noun="measurement"
      name={name}
      details={
        <>
          <Text variant="detail" className="px-1">
            {KINDS[kind].label} · {formatDateTime(createdAt)}
          </Text>
          <MeasurementFigure measurement={measurement} />
        </>
      }
      onRename={(newName) => measurements.update(id, { name: newName })}
      onDelete={() => measurements.remove(id)}
      onClose={onClose}
    />
  );
}
