import { Platform } from "react-native";
import useSetting from "../hooks/useSetting.js";
import { parseLength } from "../utils/parseLength.js";
import TextField from "./TextField.js";

/** Digits first, with letters and marks in reach: the number pads have no quote, slash or unit. */
export const FIGURES_KEYBOARD = {
  keyboardType: Platform.select({ ios: "numbers-and-punctuation", android: "visible-password" }),
  autoCapitalize: "none",
  autoCorrect: false,
};

/** A field for text that the form reads with parseLength, under the same `limits` of `{ minM, maxM }`. */
export default function LengthField({ value, limits, error, ...props }) {
  const [units] = useSetting("units");
  return (
    <TextField
      value={value}
      error={(value.trim() ? parseLength(value, { units, ...limits }).error : null) ?? error}
      placeholder={units === "imperial" ? "ft and in" : "m or cm"}
      {...FIGURES_KEYBOARD}
      {...props}
    />
  );
}
