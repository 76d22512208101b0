import { useState } from "react";
import { MAX_NAME_LENGTH, parseName } from "../../utils/typedText.js";
import FormSheet from "../FormSheet.js";
import TextField from "../TextField.js";

/** Asks for a watermark's text, which may be empty, and hands it, tidied, to `onSave`. */
export default function WatermarkTextSheet({ title = "Watermark text", hint, initialText, onSave, onClose }) {
  const [text, setText] = useState(initialText);
  const { name = "" } = parseName(text);
  const tooLong = Boolean(text.trim()) && !name;

  return (
    <FormSheet
      title={title}
      canSubmit={!tooLong}
      dirty={text !== initialText}
      onSubmit={() => onSave(name)}
      onClose={onClose}
    >
      <TextField
        label="Text"
        value={text}
        onChangeText={setText}
        placeholder="Such as Kitchen, before work"
        hint={hint}
        error={tooLong ? `Shorten the text to ${MAX_NAME_LENGTH} characters.` : null}
        autoFocus
      />
    </FormSheet>
  );
}
