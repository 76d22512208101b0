import { useLayoutEffect, useRef, useState } from "react";
import { View } from "react-native";
import { formatCoordinate } from "../domain/geo/formatCoordinate.js";
import { parseCoordinate } from "../domain/geo/parseCoordinate.js";
import useSetting from "../hooks/useSetting.js";
import Button from "./Button.js";
import { FIGURES_KEYBOARD } from "./LengthField.js";
import Text from "./Text.js";
import TextField from "./TextField.js";
import Touchable from "./Touchable.js";

const KEYS = {
  "°": "degrees",
  "′": "minutes",
  "″": "seconds",
  N: "north",
  S: "south",
  E: "east",
  W: "west",
  "−": "minus",
};
const EXAMPLES = { dd: "48.1417, 11.575 or a map link", dms: `48°08'30"N 11°34'30"E` };

/**
 * The one field for a position, with keys for the marks that a keyboard hides. The form reads its text with
 * parseCoordinate. It shows its error, or what it understood. `children` stand beside the keys.
 */
export default function CoordinateField({ label = "Coordinate", value, onChangeText, children, ...props }) {
  const [format] = useSetting("coordinateFormat");
  const input = useRef(null);
  // Counted from the end of the text, so that typing at the caret does not move it.
  const fromEnd = useRef({ start: 0, end: 0 });
  // Android's selection event has no text, and can follow a keystroke before `value` does.
  const latest = useRef(value);
  useLayoutEffect(() => void (latest.current = value), [value]);
  const [selection, setSelection] = useState(undefined);
  const reading = value.trim() ? parseCoordinate(value) : null;

  function insert(mark) {
    const [start, end] = [fromEnd.current.start, fromEnd.current.end].map((count) => Math.max(0, value.length - count));
    input.current.focus();
    onChangeText(value.slice(0, start) + mark + value.slice(end));
    fromEnd.current = { start: value.length - end, end: value.length - end };
    setSelection({ start: start + 1, end: start + 1 });
  }

  function followCaret({ nativeEvent }) {
    const toEnd = (index) => Math.max(0, (nativeEvent.text ?? latest.current).length - index);
    fromEnd.current = { start: toEnd(nativeEvent.selection.start), end: toEnd(nativeEvent.selection.end) };
    setSelection(undefined);
  }

  return (
    <View className="gap-2">
      <TextField
        ref={input}
        testID="coordinate-input"
        label={label}
        value={value}
        onChangeText={(text) => {
          latest.current = text;
          setSelection(undefined);
          onChangeText(text);
        }}
        selection={selection}
        onSelectionChange={followCaret}
        placeholder={EXAMPLES[format]}
        error={reading?.error}
        hint={reading && !reading.error ? `Read as ${formatCoordinate(reading, format)}` : null}
        accessory={value ? <Button label="Clear" icon="close" iconOnly onPress={() => onChangeText("")} /> : null}
        {...FIGURES_KEYBOARD}
        {...props}
      />
      <View className="flex-row gap-2">
        {children}
        <View className="flex-1 flex-row flex-wrap overflow-hidden rounded-button">
          {Object.entries(KEYS).map(([mark, name]) => (
            <Touchable
              key={name}
              label={`Insert ${name}`}
              onPress={() => insert(mark)}
              className="w-1/4 items-center justify-center border border-card bg-fill"
            >
              <Text variant="heading">{mark}</Text>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}
