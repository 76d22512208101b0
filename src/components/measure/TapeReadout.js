import { StatusBar } from "expo-status-bar";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { formatTapeLength } from "../../domain/measure/formatMeasurement.js";
import { nextPoint } from "../../domain/measure/tape.js";
import useIsActive from "../../hooks/useIsActive.js";
import useSetting from "../../hooks/useSetting.js";
import { formatLength } from "../../utils/units.js";
import Banner from "../Banner.js";
import Row from "../Row.js";
import Text from "../Text.js";

function nextMove({ frame, shot, steps, scale, lines }, live) {
  const { kind, closes } = nextPoint(steps);
  if (shot) return "Hold still…";
  if (!frame && !live) return "Starting the camera…";
  if (kind === "knownEnd") return `Tap ${closes ? "the other" : "one"} end of the known length`;
  if (!frame) return "Aim at a floor or bench, and tap the start point";
  if (closes) return "Tap the end point";
  if (lines.length === 0) return "Tap the start point";
  return scale ? "Nudge a point, or tap to start another" : "Set the scale to read the length";
}

/** Lies over the top of the picture, and lets taps through: the total, what to do next, and why a tap was refused. */
export default function TapeReadout({ reading, live, problem }) {
  const insets = useSafeAreaInsets();
  const active = useIsActive();
  const [units] = useSetting("units");
  const { total, segments, scale } = reading;
  const shown = total && formatTapeLength(total, units);
  const notes = [
    total && segments.length > 1 && `Total of ${segments.length} lengths`,
    scale?.heightM && `Phone ${formatLength(scale.heightM, units)} above the surface`,
  ].filter(Boolean);

  return (
    <View className="gap-2 px-3" style={{ paddingTop: insets.top + 12, pointerEvents: "none" }}>
      {active && <StatusBar style="light" />}
      <View accessible aria-live="polite" className="max-w-full self-start rounded-card bg-black/75 px-4 py-2">
        {shown && (
          <Row className="items-baseline">
            <Text variant="title" className="text-white" testID="tape-total">
              {shown.value}
            </Text>
            <Text variant="control" className="text-white">
              {shown.margin}
            </Text>
          </Row>
        )}
        <Text variant="label" className="text-white">
          {nextMove(reading, live)}
        </Text>
        {notes.length > 0 && (
          <Text variant="caption" className="text-white">
            {notes.join(" · ")}
          </Text>
        )}
      </View>
      {problem ? <Banner tone="danger" text={problem} /> : null}
    </View>
  );
}
