import { useState } from "react";
import { useAppState } from "../../hooks/useServices.js";
import NameSheet from "../NameSheet.js";
import MeasurementFigure from "./MeasurementFigure.js";

const EXAMPLES = { ar: "Hall skirting", gpsDistance: "Cable trench", gpsArea: "Back lawn" };

/** Shows a result and asks for the name to hand to `onSave`. */
export default function SaveMeasurementSheet({ measurement, onSave, onClose }) {
  const { notices } = useAppState();
  // Saving clears the tape or the walk just before this sheet closes.
  const [shown] = useState(measurement);

  async function save(name) {
    const result = await onSave(name);
    if (!result.error) notices.confirm("Measurement saved");
    return result;
  }

  return (
    <NameSheet title="Save measurement" placeholder={`Such as ${EXAMPLES[shown.kind]}`} onSave={save} onClose={onClose}>
      <MeasurementFigure measurement={shown} compact />
    </NameSheet>
  );
}
