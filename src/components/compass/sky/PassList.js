import { View } from "react-native";
import { LIGHT_NAMES, lightAt } from "../../../domain/sky/light.js";
import { describeMoon } from "../../../domain/sky/moonPhase.js";
import { formatDay, formatDuration, HOUR_MS, MINUTE_MS, nearestMinute } from "../../../utils/dates.js";
import { formatCount, formatFixed } from "../../../utils/numbers.js";
import RecordList from "../../RecordList.js";
import Text from "../../Text.js";
import { TARGETS } from "../targets.js";
import MomentRow from "./MomentRow.js";
import PlanNote from "./PlanNote.js";

function describeDoubt(uncertaintyDeg, { timeMs, days }) {
  const span = timeMs < 3 * HOUR_MS ? `about ±${formatDuration(Math.max(timeMs, MINUTE_MS))}` : "hours either way";
  const sentence = `The heading's ±${uncertaintyDeg}° means ${span}`;
  if (!days) return `${sentence}.`;
  return `${sentence}, and ${days === Infinity ? "perhaps other dates" : `±${formatCount(days, "day")}`}.`;
}

function describePass({ body, observer }, { atMs, altitudeDeg, missDeg }) {
  const place = altitudeDeg === undefined ? `${missDeg.toFixed(1)}° off` : `${formatFixed(altitudeDeg)}° high`;
  return [body === "moon" && describeMoon(atMs), LIGHT_NAMES[lightAt(atMs, observer)], place]
    .filter(Boolean)
    .join(" · ");
}

/** The answer to a `question`: the `passes`, under the sentence `found`; or else `never`, and the `nearest` it comes. */
export default function PassList({ question, passes, nearest, found, never, doubtOf, onClose }) {
  const { icon, color } = TARGETS[question.body];
  const shown = passes.length ? passes : [nearest].filter(Boolean);
  const miss = nearest
    ? ` The nearest it comes is ${formatFixed(nearest.missDeg, nearest.missDeg < 10 ? 1 : 0)}° away.`
    : "";

  return (
    <RecordList
      records={shown.map((pass) => ({ ...pass, id: String(pass.atMs) }))}
      header={
        <View className="gap-1">
          <Text variant="detail" className="px-1 text-ink">
            {passes.length
              ? `${found} ${describeDoubt(question.uncertaintyDeg, doubtOf(question, passes[0].atMs))}`
              : never + miss}
          </Text>
          <PlanNote />
        </View>
      }
      renderRow={(pass) => (
        <MomentRow
          atMs={pass.atMs}
          icon={icon}
          color={color}
          title={`${formatDay(nearestMinute(pass.atMs))} ${new Date(nearestMinute(pass.atMs)).getFullYear()}`}
          detail={describePass(question, pass)}
          onClose={onClose}
        />
      )}
    />
  );
}
