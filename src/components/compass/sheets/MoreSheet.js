import useCanAlign from "../../../hooks/compass/useCanAlign.js";
import useHasCompass from "../../../hooks/compass/useHasCompass.js";
import { useAppState } from "../../../hooks/useServices.js";
import useSetting from "../../../hooks/useSetting.js";
import ListRow from "../../ListRow.js";
import Sheet from "../../Sheet.js";
import ToggleRow from "../../ToggleRow.js";

export default function MoreSheet({ day, inCamera, onOpen, onStep, onClose }) {
  const { compass } = useAppState();
  const [north, setNorth] = useSetting("north");
  const canAlign = useCanAlign();
  const hasCompass = useHasCompass();

  function lock() {
    compass.lockBearing(inCamera);
    onClose();
  }

  return (
    <Sheet title="Compass" onClose={onClose}>
      <ListRow inset icon="book" color="secondary" title="Guide" onPress={() => onOpen("guide")} />
      <ToggleRow
        inset
        icon="magnet"
        color="danger"
        title="Magnetic north"
        on={north === "magnetic"}
        onChange={(on) => setNorth(on ? "magnetic" : "true")}
      />
      {inCamera && hasCompass && (
        <ListRow
          inset
          icon="scan"
          color="secondary"
          title="Calibrate the camera"
          onPress={() => onStep({ kind: "lens" })}
        />
      )}
      {day && <ListRow inset icon="location" title="Plan from a saved place" onPress={() => onOpen("plan")} />}
      {day && <ListRow inset icon="today" color="sun-ink" title="The day's times" onPress={() => onOpen("day")} />}
      {canAlign && <ListRow inset icon="locate" title="Align" onPress={() => onOpen("align")} />}
      {hasCompass && <ListRow inset icon="lock-closed" color="good" title="Lock this bearing" onPress={lock} />}
    </Sheet>
  );
}
