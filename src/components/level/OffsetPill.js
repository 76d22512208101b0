import { useStore } from "zustand";
import { isCalibrated } from "../../domain/level/calibration.js";
import { useAppState } from "../../hooks/useServices.js";
import Icon from "../Icon.js";
import Row from "../Row.js";
import Text from "../Text.js";

const ZEROED = { label: "Temporary zero", name: "time", color: "sun-ink" };
const CALIBRATED = { label: "Calibrated", name: "checkmark-circle", color: "good" };
const UNCALIBRATED = { label: "Not calibrated", name: "information-circle", color: "secondary" };

/** Says what the angle on this face is measured from. */
export default function OffsetPill({ face, zeroed }) {
  const calibrated = useStore(useAppState().level.calibration, ({ records }) => isCalibrated(records, face));
  const { label, ...icon } = zeroed ? ZEROED : calibrated ? CALIBRATED : UNCALIBRATED;
  return (
    <Row className="gap-1.5 rounded-full bg-card px-3 py-2">
      <Icon {...icon} size={16} />
      <Text variant="label">{label}</Text>
    </Row>
  );
}
