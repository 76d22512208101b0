import { useState } from "react";
import useEditedLength from "../../hooks/useEditedLength.js";
import { useAppState } from "../../hooks/useServices.js";
import useSetting from "../../hooks/useSetting.js";
import FormSheet from "../FormSheet.js";
import LengthField from "../LengthField.js";
import Segmented from "../Segmented.js";

const LIMITS = { known: { minM: 0.02, maxM: 10 }, height: { minM: 0.1, maxM: 10 } };
const WAYS = [
  {
    value: "known",
    label: "Known length",
    question: "Length of something in the picture",
    hint: "The more exact way. Lay a rule or a level on the same surface: the longer, the better.",
  },
  {
    value: "height",
    label: "Phone height",
    question: "Height of the camera above the surface",
    hint: "The quicker way. Hold the phone at this height for every picture.",
  },
];

/** Asks where the tape's scale comes from, starting from its present `scale`. */
export default function ScaleSheet({ scale, onClose }) {
  const { tape } = useAppState();
  const [heightM] = useSetting("tapeHeightM");
  const [way, setWay] = useState(scale?.heightM ? "height" : "known");
  const known = useEditedLength(scale?.lengthM, LIMITS.known);
  const height = useEditedLength(heightM ?? undefined, LIMITS.height);
  const { lengthM, field } = { known, height }[way];
  const { question, hint } = WAYS.find(({ value }) => value === way);

  return (
    <FormSheet
      title="Set the scale"
      submitLabel={way === "known" ? "Tap its ends" : "Set height"}
      canSubmit={Boolean(lengthM)}
      dirty={known.dirty || height.dirty}
      onSubmit={() => (way === "known" ? tape.scaleByKnown(lengthM) : tape.scaleByHeight(lengthM))}
      onClose={onClose}
    >
      <Segmented label="Scale from" options={WAYS} value={way} onChange={setWay} />
      <LengthField label={question} hint={hint} {...field} />
    </FormSheet>
  );
}
