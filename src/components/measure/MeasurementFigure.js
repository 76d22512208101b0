import { View } from "react-native";
import { formatLandArea, formatMeasurement } from "../../domain/measure/formatMeasurement.js";
import useSetting from "../../hooks/useSetting.js";
import { formatDistance } from "../../utils/units.js";
import Text from "../Text.js";

const MOST_LARGE_CHARACTERS = 9;

/** A result, saved or not, with its ±. An area also shows as land, with its perimeter. `compact` suits a form. */
export default function MeasurementFigure({ measurement, compact }) {
  const [units] = useSetting("units");
  const { value, margin } = formatMeasurement(measurement, units);
  const { kind, areaSqm, perimeterMeters } = measurement;
  return (
    <View accessible className="items-center">
      <Text variant={compact || value.length > MOST_LARGE_CHARACTERS ? "title" : "figure"} testID="measure-value">
        {value}
      </Text>
      <Text variant="control" className="text-secondary">
        {margin}
      </Text>
      {kind === "gpsArea" && (
        <Text variant="control" className="pt-1 text-center">
          {formatLandArea(areaSqm, units)} · Perimeter {formatDistance(perimeterMeters, units)}
        </Text>
      )}
    </View>
  );
}
