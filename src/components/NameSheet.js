import { useState } from "react";
import { parseName } from "../utils/typedText.js";
import FormSheet from "./FormSheet.js";
import NameField from "./NameField.js";

/** Asks for a name and hands it, tidied, to `onSave`, which resolves to `{}` or `{ error }`. */
export default function NameSheet({ title, initialName = "", placeholder, onSave, onClose, children }) {
  const [text, setText] = useState(initialName);
  const { name } = parseName(text);
  return (
    <FormSheet
      title={title}
      canSubmit={Boolean(name)}
      dirty={text !== initialName}
      onSubmit={() => onSave(name)}
      onClose={onClose}
    >
      {children}
      <NameField value={text} onChangeText={setText} placeholder={placeholder} autoFocus selectTextOnFocus />
    </FormSheet>
  );
}
