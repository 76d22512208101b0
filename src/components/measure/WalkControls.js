import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useStore } from "zustand";
import { isPoorFix, LEAST_POINTS } from "../../domain/measure/walk.js";
import { useAppState } from "../../hooks/useServices.js";
import Button from "../Button.js";
import ConfirmSheet from "../ConfirmSheet.js";
import Row from "../Row.js";
import MeasureTabBar from "./MeasureTabBar.js";
import PoorFixSheet from "./PoorFixSheet.js";
import SaveMeasurementSheet from "./SaveMeasurementSheet.js";
import UndoButton from "./UndoButton.js";

// At walking pace, an older fix is further behind than a good GPS is wrong.
const MAX_FIX_AGE_MS = 3000;

/** A walk's dock, and the sheets that it opens. `onResult` hears how each press went. */
export default function WalkControls({ kind, points, result, onResult }) {
  const { walks, position } = useAppState();
  const navigation = useNavigation();
  const live = useStore(position, (state) => state.signal === "live");
  const [poorFix, setPoorFix] = useState(null);
  const [sheet, setSheet] = useState(null);
  const started = points.length > 0;
  const close = () => setSheet(null);

  async function addPoint() {
    const fix = position.freshFix(MAX_FIX_AGE_MS);
    if (!fix) return { error: "The last position is too old to use. Wait under open sky, then try again." };
    if (!isPoorFix(fix)) return walks.addPoint(kind, fix);
    setPoorFix(fix);
    return {};
  }

  function finish() {
    onResult(result.error ? { error: `Not finished. ${result.error}` } : {});
    if (!result.error) setSheet("save");
  }

  return (
    <>
      <Row>
        <Button label="Discard walk" icon="trash" iconOnly disabled={!started} onPress={() => setSheet("discard")} />
        <Button label="Saved" icon="list" wide onPress={() => navigation.navigate("measurements")} />
        <Button
          label="Finish"
          icon="checkmark"
          tone="accent"
          wide
          disabled={points.length < LEAST_POINTS[kind]}
          onPress={finish}
        />
      </Row>
      <Row>
        <UndoButton disabled={!started} onPress={() => walks.undo(kind).then(onResult)} />
        <Button
          label={started ? "Add point" : "Start"}
          icon={started ? "add" : "play"}
          tone="primary"
          wide
          disabled={!live}
          onPress={() => addPoint().then(onResult)}
        />
      </Row>
      <MeasureTabBar />

      {poorFix && (
        <PoorFixSheet fix={poorFix} onConfirm={() => walks.addPoint(kind, poorFix)} onClose={() => setPoorFix(null)} />
      )}
      {sheet === "save" && (
        <SaveMeasurementSheet
          measurement={{ kind, ...result }}
          onSave={(name) => walks.finish(kind, name)}
          onClose={close}
        />
      )}
      {sheet === "discard" && (
        <ConfirmSheet
          title="Discard this walk?"
          text="Its points cannot be brought back."
          confirmLabel="Discard"
          onConfirm={() => walks.discard(kind).finally(() => onResult({}))}
          onClose={close}
        />
      )}
    </>
  );
}
