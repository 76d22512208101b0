import useEditedLength from "../../hooks/useEditedLength.js";
import { useAppState } from "../../hooks/useServices.js";
import FormSheet from "../FormSheet.js";
import LengthField from "../LengthField.js";

export default function TypedLengthSheet({ onClose }) {
  const { tape } = useAppState();
  const { lengthM, dirty, field } = useEditedLength();

  return (
    <FormSheet
      title="Type a length"
      submitLabel="Add"
      canSubmit={Boolean(lengthM)}
      dirty={dirty}
      onSubmit={() => tape.addTyped(lengthM)}
      onClose={onClose}
    >
      <LengthField
        label="Length"
        hint="For what the camera cannot measure, such as an upright. It is added to the total."
        autoFocus
        {...field}
      />
    </FormSheet>
  );
}
