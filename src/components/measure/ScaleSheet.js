import { useState } from "react";
import { useAppState } from "../../hooks/useServices.js";
import useSetting from "../../hooks/useSetting.js";
import { parseLength } from "../../utils/parseLength.js";
import { formatLength } from "../../utils/units.js";
import FormSheet from "../FormSheet.js";
import LengthField from "../LengthField.js";
import Segmented from "../Segmented.js";

const WAYS = [
  {
    value: "known",
    label: "Known length",
    field: "Length of something in the picture",
    hint: "The more exact way. Lay a rule or a level on the same surface: the longer, the better.",
    limits: { minM: 0.02, maxM: 10 },
  },
  {
    value: "height",
    label: "Phone height",
    field: "Height of the camera above the surface",
    hint: "The quicker way. Hold the phone at this height for every picture.",
    limits: { minM: 0.1, maxM: 10 },
  },
];

/** Asks where the tape's scale comes from, starting from its present `scale`. */
export default function ScaleSheet({ scale, onClose }) {
  const { tape } = useAppState();
  const [units] = useSetting("units");
  const [heightM] = useSetting("tapeHeightM");
  const asText = (lengthM) => (lengthM ? formatLength(lengthM, units) : "");
  const presentM = { known: scale?.lengthM, height: heightM };
  const [way, setWay] = useState(scale?.heightM ? "height" : "known");
  const [typed, setTyped] = useState({});

  const { field, hint, limits } = WAYS.find(({ value }) => value === way);
  // The text is rounded, so an untouched field must not change the scale.
  const lengthM = way in typed ? parseLength(typed[way], { units, ...limits }).lengthM : presentM[way];

  return (
    <FormSheet
      title="Set the scale"
      submitLabel={way === "known" ? "Tap its ends" : "Set height"}
      canSubmit={Boolean(lengthM)}
      dirty={Object.values(typed).some(Boolean)}
      onSubmit={() => (way === "known" ? tape.scaleByKnown(lengthM) : tape.scaleByHeight(lengthM))}
      onClose={onClose}
    >
      <Segmented label="Scale from" options={WAYS} value={way} onChange={setWay} />
      <LengthField
        label={field}
        hint={hint}
        limits={limits}
        value={typed[way] ?? asText(presentM[way])}
        onChangeText={(text) => setTyped({ ...typed, [way]: text })}
        selectTextOnFocus
      />
    </FormSheet>
  );
}
