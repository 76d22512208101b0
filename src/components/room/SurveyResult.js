import { View } from "react-native";
import { TRIM_M } from "../../domain/room/planWallpaper.js";
import { netWallAreaSqm } from "../../domain/room/surfaces.js";
import useSetting from "../../hooks/useSetting.js";
import { formatCount } from "../../utils/numbers.js";
import { formatArea, formatLength } from "../../utils/units.js";
import Banner from "../Banner.js";
import Card from "../Card.js";
import ErrorText from "../ErrorText.js";
import Row from "../Row.js";
import Text from "../Text.js";

const sayCut = ({ stripsPerRoll, rolls }) =>
  stripsPerRoll ? `${stripsPerRoll} per roll: ${formatCount(rolls, "roll")}` : "a strip is longer than the roll";

function Figure({ label, value, testID, className }) {
  return (
    <View accessible className={className}>
      <Text variant="caption">{label}</Text>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit testID={testID}>
        {value}
      </Text>
    </View>
  );
}

/** The net area, and the rolls of a `plan` from planWallpaper with their working. */
export default function SurveyResult({ surfaces, entries, plan }) {
  const [units] = useSetting("units");
  const area = formatArea(netWallAreaSqm(surfaces), units);
  // Their own cautions may be far down the list.
  const doubtful = entries.filter(({ caution }) => caution).map(({ name }) => name);
  return (
    <Card className="gap-1">
      <Row className="mb-1 border-b border-line pb-2">
        <Figure label="Net wall area" value={area} testID="net-area" className="flex-1" />
        <Figure label="Rolls needed" value={plan.rolls ?? "–"} testID="rolls" className="items-end" />
      </Row>
      <ErrorText>{plan.error}</ErrorText>
      {plan.error ? null : (
        <Text variant="detail">
          {`${formatCount(plan.strips, "strip")} of ${formatLength(plan.stripLengthM, units)}, ${sayCut(plan)}`}
        </Text>
      )}
      {plan.trimmed ? (
        <Text variant="detail" className="text-sun-ink">
          {`With ${formatLength(TRIM_M, units)} of trim each, ${sayCut(plan.trimmed)}`}
        </Text>
      ) : null}
      {doubtful.length > 0 && (
        <Banner tone="caution" text={`Check before you buy: ${doubtful.join(", ")}`} className="mt-1 rounded-button" />
      )}
    </Card>
  );
}
