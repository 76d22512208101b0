import { formatMeasurement } from "../../domain/measure/formatMeasurement.js";
import useSetting from "../../hooks/useSetting.js";
import { formatDate } from "../../utils/dates.js";
import ListRow from "../ListRow.js";
import { KINDS } from "./kinds.js";

export default function MeasurementRow({ measurement, onPress }) {
  const [units] = useSetting("units");
  const { value, margin } = formatMeasurement(measurement, units);
  return (
    <ListRow
      icon={KINDS[measurement.kind].icon}
      color="good"
      title={measurement.name}
      detail={`${value} ${margin} · ${formatDate(measurement.createdAt)}`}
      onPress={onPress}
    />
  );
}
