import { useState } from "react";
import { formatCoordinate } from "../../domain/geo/formatCoordinate.js";
import { parseCoordinate } from "../../domain/geo/parseCoordinate.js";
import useSetting from "../../hooks/useSetting.js";
import { parseName } from "../../utils/typedText.js";
import CoordinateField from "../CoordinateField.js";
import FormSheet from "../FormSheet.js";
import NameField from "../NameField.js";

/** The name and coordinate of `place`, or of a new one. `onSave` takes `{ name, lat, lon }`. */
export default function PlaceFormSheet({ title, place, onSave, onClose }) {
  const [format] = useSetting("coordinateFormat");
  const saved = place ? { name: place.name, text: formatCoordinate(place, format) } : { name: "", text: "" };
  const [nameText, setNameText] = useState(saved.name);
  const [coordinateText, setCoordinateText] = useState(saved.text);

  const { name } = parseName(nameText);
  // The text is rounded, so an untouched field must not move the place.
  const { lat, lon, error } = place && coordinateText === saved.text ? place : parseCoordinate(coordinateText);

  return (
    <FormSheet
      title={title}
      canSubmit={Boolean(name) && !error}
      dirty={nameText !== saved.name || coordinateText !== saved.text}
      onSubmit={() => onSave({ name, lat, lon })}
      onClose={onClose}
    >
      <NameField value={nameText} onChangeText={setNameText} />
      <CoordinateField value={coordinateText} onChangeText={setCoordinateText} />
    </FormSheet>
  );
}
