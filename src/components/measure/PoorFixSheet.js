import { WORST_GOOD_ACCURACY_M } from "../../domain/measure/walk.js";
import useSetting from "../../hooks/useSetting.js";
import { formatDistance } from "../../utils/units.js";
import ConfirmSheet from "../ConfirmSheet.js";

export default function PoorFixSheet({ fix: { accuracyM }, onConfirm, onClose }) {
  const [units] = useSetting("units");
  const howFar =
    accuracyM === null ? `more than ${formatDistance(WORST_GOOD_ACCURACY_M, units)}` : formatDistance(accuracyM, units);
  return (
    <ConfirmSheet
      title={`GPS accuracy is ${accuracyM === null ? "unknown" : "poor"}`}
      text={`This point may be ${howFar} off. Waiting under open sky usually helps.`}
      cancelLabel="Wait"
      confirmLabel="Add anyway"
      tone="primary"
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
