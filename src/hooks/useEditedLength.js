import { useState } from "react";
import { parseLength } from "../utils/parseLength.js";
import { formatLength } from "../utils/units.js";
import useSetting from "./useSetting.js";

/** A length being typed, from `initialM` if given. Spread `field` on a LengthField. Bad text has no `lengthM`. */
export default function useEditedLength(initialM, limits) {
  const [units] = useSetting("units");
  const initialText = initialM === undefined ? "" : formatLength(initialM, units);
  const [text, setText] = useState(initialText);
  const dirty = text !== initialText;

  return {
    // The text is rounded, so an untouched field must not change the length.
    lengthM: dirty ? parseLength(text, { units, ...limits }).lengthM : initialM,
    dirty,
    field: { value: text, onChangeText: setText, limits, selectTextOnFocus: true },
  };
}
