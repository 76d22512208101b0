import { useState } from "react";
import { Keyboard } from "react-native";
import { useAppState } from "../../hooks/useServices.js";
import Button from "../Button.js";
import SavePlaceSheet from "../places/SavePlaceSheet.js";
import useTypedCoordinate from "./useTypedCoordinate.js";

/** "Save as place" and Go for the typed coordinate. `onGo` follows once the compass has its target. */
export default function CoordinateActions({ onGo }) {
  const { compass } = useAppState();
  const { point } = useTypedCoordinate();
  const [saving, setSaving] = useState(false);
  const [saved, setSaved] = useState(null);

  function go() {
    const isSaved = saved?.lat === point.lat && saved.lon === point.lon;
    compass.chooseTarget(isSaved ? { kind: "place", placeId: saved.id } : { kind: "coordinate", ...point });
    Keyboard.dismiss();
    onGo();
  }

  return (
    <>
      <Button label="Save as place" wide disabled={!point} onPress={() => setSaving(true)} />
      <Button testID="go" label="Go" icon="navigate" tone="primary" className="grow" disabled={!point} onPress={go} />
      {saving && <SavePlaceSheet point={point} onSaved={setSaved} onClose={() => setSaving(false)} />}
    </>
  );
}
