import { useState } from "react";
import { TRACE_RANGE_DB } from "../../domain/noise/trace.js";
import { formatOffset } from "../../domain/noise/wording.js";
import useSetting from "../../hooks/useSetting.js";
import Button from "../Button.js";
import Row from "../Row.js";
import DecibelSheet from "./DecibelSheet.js";

const THRESHOLD = {
  setting: "noiseThresholdDb",
  title: "Set the threshold",
  label: "Threshold in dB(A)",
  hint: "A log counts an event each time the level goes above this. Bursts less than a second apart count as one.",
  ...TRACE_RANGE_DB,
};
const OFFSET = {
  setting: "noiseOffsetDb",
  title: "Calibrate this phone",
  label: "Offset in dB",
  hint: "Hold the phone beside a sound level meter in steady noise. If the phone reads 3 dB low, raise this by 3.",
  min: -40,
  max: 40,
};

/** The threshold and the offset. A log keeps the ones that it started with. */
export default function MeterSettings() {
  const [thresholdDb] = useSetting(THRESHOLD.setting);
  const [offsetDb] = useSetting(OFFSET.setting);
  const [editing, setEditing] = useState(null);

  return (
    <Row>
      <Button label={`Threshold ${thresholdDb} dB`} wide onPress={() => setEditing(THRESHOLD)} />
      <Button label={`Offset ${formatOffset(offsetDb)}`} wide onPress={() => setEditing(OFFSET)} />
      {editing && <DecibelSheet {...editing} onClose={() => setEditing(null)} />}
    </Row>
  );
}
