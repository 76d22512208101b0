import { useNavigation } from "@react-navigation/native";
import { useAppState } from "../../hooks/useServices.js";
import Button from "../Button.js";
import Row from "../Row.js";
import MeasureTabBar from "./MeasureTabBar.js";
import UndoButton from "./UndoButton.js";

const NUDGES = [
  { label: "Nudge left", icon: "arrow-back", by: [-1, 0] },
  { label: "Nudge up", icon: "arrow-up", by: [0, -1] },
  { label: "Nudge down", icon: "arrow-down", by: [0, 1] },
  { label: "Nudge right", icon: "arrow-forward", by: [1, 0] },
];

/** The tape's dock. It is `blind` without a camera or a tilt sensor. `onOpen` takes a name of TapeSheets. */
export default function TapeControls({ reading, blind, live, onFreeze, onResult, onOpen }) {
  const { tape } = useAppState();
  const navigation = useNavigation();
  const { frame, shot, steps, selected, scale, total } = reading;
  const nudging = { iconOnly: true, wide: true, disabled: !selected };

  return (
    <>
      {frame ? (
        <Row>
          <Button
            label="Choose the point to nudge"
            icon="locate"
            tone="accent"
            {...nudging}
            onPress={tape.selectPrevious}
          />
          {NUDGES.map(({ by, ...look }) => (
            <Button key={look.label} {...look} {...nudging} onPress={() => onResult(tape.nudge(...by))} />
          ))}
        </Row>
      ) : (
        <Row>
          <Button label="Saved" icon="list" wide onPress={() => navigation.navigate("measurements")} />
          {!blind && <Button label="Set scale" wide onPress={() => onOpen("scale")} />}
          {total && <Button label="Save" tone="accent" wide onPress={() => onOpen("save")} />}
        </Row>
      )}
      <Row>
        <UndoButton disabled={steps.length === 0} onPress={() => onResult(tape.undo())} />
        <Button label="More" icon="ellipsis-horizontal" iconOnly onPress={() => onOpen("more")} />
        {frame && <Button label="New picture" icon="camera" iconOnly onPress={() => onResult(tape.unfreeze())} />}
        {frame && !scale && <Button label="Set scale" tone="primary" wide onPress={() => onOpen("scale")} />}
        {frame && scale && <Button label="Save" tone="primary" wide disabled={!total} onPress={() => onOpen("save")} />}
        {!frame && blind && <Button label="Type a length" tone="primary" wide onPress={() => onOpen("typed")} />}
        {!frame && !blind && (
          <Button
            label="Freeze"
            icon="camera"
            tone="primary"
            wide
            disabled={!live || shot !== null}
            onPress={() => onFreeze()}
          />
        )}
      </Row>
      <MeasureTabBar />
    </>
  );
}
