import Button from "../Button.js";
import Dock from "../Dock.js";
import Row from "../Row.js";
import Text from "../Text.js";

/** Takes the dock's place while the user aims the phone for a step. An error takes the instruction's place. */
export default function AimingDock({ instruction, error, confirmLabel, onConfirm, onCancel, children }) {
  return (
    <Dock>
      <Text
        variant="control"
        role={error ? "alert" : undefined}
        className={error ? "px-1 font-medium text-danger" : "px-1 font-medium"}
      >
        {error ?? instruction}
      </Text>
      <Row>
        <Button label="Cancel" wide onPress={onCancel} />
        {children}
        <Button label={confirmLabel} tone="primary" wide onPress={onConfirm} />
      </Row>
    </Dock>
  );
}
