import { LEAST_POINTS } from "../../domain/measure/walk.js";
import Card from "../Card.js";
import Text from "../Text.js";
import MeasurementFigure from "./MeasurementFigure.js";
import WalkReadouts from "./WalkReadouts.js";

/** The `result` of measureWalk so far, over what the GPS says now. */
export default function WalkSummary({ kind, points, result }) {
  return (
    <Card className="gap-3">
      {!result.error && <MeasurementFigure measurement={{ kind, ...result }} />}
      {result.error && points.length > 0 ? (
        <Text variant="heading" className="text-center">
          {points.length < LEAST_POINTS[kind] ? "Walk on, then add a point" : "No area yet"}
        </Text>
      ) : null}
      <WalkReadouts points={points} />
    </Card>
  );
}
