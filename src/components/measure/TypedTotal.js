import { toMeasurement } from "../../domain/measure/tape.js";
import Card from "../Card.js";
import EmptyState from "../EmptyState.js";
import MeasurementFigure from "./MeasurementFigure.js";

/** The tape's total where there is no picture to show it on. */
export default function TypedTotal({ reading }) {
  if (!reading.total) return <EmptyState icon="keypad" color="good" title="You can still add up typed lengths" />;
  return (
    <Card>
      <MeasurementFigure measurement={toMeasurement(reading)} />
    </Card>
  );
}
