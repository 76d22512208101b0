import { useState } from "react";
import { formatCoordinate } from "../../domain/geo/formatCoordinate.js";
import { parseCoordinate } from "../../domain/geo/parseCoordinate.js";
import { useAppState } from "../../hooks/useServices.js";
import useSetting from "../../hooks/useSetting.js";
import { parseName } from "../../utils/typedText.js";
import CoordinateField from "../CoordinateField.js";
import FormSheet from "../FormSheet.js";
import NameField from "../NameField.js";

export default function EditPlaceSheet({ place, onClose }) {
  const { places } = useAppState();
  const [format] = useSetting("coordinateFormat");
  const savedText = formatCoordinate(place, format);
  const [nameText, setNameText] = useState(place.name);
  const [coordinateText, setCoordinateText] = useState(savedText);

  const { name } = parseName(nameText);
  // The text is rounded, so an untouched field must not move the place.
  const { lat, lon, error } = coordinateText === savedText ? place : parseCoordinate(coordinateText);

  return (
    <FormSheet
      title="Edit place"
      canSubmit={Boolean(name) && !error}
      dirty={nameText !== place.name || coordinateText !== savedText}
      onSubmit={() => places.update(place.id, { name, lat, lon })}
      onClose={onClose}
    >
      <NameField value={nameText} onChangeText={setNameText} />
      <CoordinateField value={coordinateText} onChangeText={setCoordinateText} />
    </FormSheet>
  );
}
