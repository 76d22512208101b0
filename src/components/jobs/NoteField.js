import { parseNote } from "../../domain/time/jobs.js";
import TextField from "../TextField.js";

/** A field for text that the form reads with parseNote. */
export default function NoteField({ value, ...props }) {
  return (
    <TextField
      value={value}
      error={parseNote(value).error}
      multiline
      rows={3}
      returnKeyType="default"
      textAlignVertical="top"
      {...props}
    />
  );
}
