import { useState } from "react";
import { useAppState } from "../../hooks/useServices.js";
import useSetting from "../../hooks/useSetting.js";
import { parseLength } from "../../utils/parseLength.js";
import FormSheet from "../FormSheet.js";
import LengthField from "../LengthField.js";

export default function TypedLengthSheet({ onClose }) {
  const { tape } = useAppState();
  const [units] = useSetting("units");
  const [text, setText] = useState("");
  const { lengthM, error } = parseLength(text, { units });

  return (
    <FormSheet
      title="Type a length"
      submitLabel="Add"
      canSubmit={!error}
      dirty={text !== ""}
      onSubmit={() => tape.addTyped(lengthM)}
      onClose={onClose}
    >
      <LengthField
        label="Length"
        hint="For what the camera cannot measure, such as an upright. It is added to the total."
        value={text}
        onChangeText={setText}
        autoFocus
      />
    </FormSheet>
  );
}
