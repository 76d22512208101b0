import { parseName } from "../utils/typedText.js";
import TextField from "./TextField.js";

/** A field for text that the form reads with parseName. */
export default function NameField({ value, ...props }) {
  return <TextField label="Name" value={value} error={value ? parseName(value).error : null} {...props} />;
}
