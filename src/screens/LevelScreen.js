import { useState } from "react";
import { useStore } from "zustand";
import BackButton from "../components/BackButton.js";
import Button from "../components/Button.js";
import ConfirmSheet from "../components/ConfirmSheet.js";
import EmptyState from "../components/EmptyState.js";
import AxisReadouts from "../components/level/AxisReadouts.js";
import CalibrateSheet from "../components/level/CalibrateSheet.js";
import LevelGauge from "../components/level/LevelGauge.js";
import ZeroButton from "../components/level/ZeroButton.js";
import Row from "../components/Row.js";
import Screen from "../components/Screen.js";
import useIsMissing from "../hooks/useIsMissing.js";
import useLevel from "../hooks/useLevel.js";
import { useAppState } from "../hooks/useServices.js";

const MISSING = { title: "This phone has no tilt sensor", text: "The level cannot work without one." };
const WAITING = { title: "Waiting for the tilt sensor", text: "If no angle appears, restart the phone." };

export default function LevelScreen() {
  const { level } = useAppState();
  const missing = useIsMissing("accelerometer");
  const anglesDeg = useLevel({ enabled: !missing });
  const face = useStore(level, ({ readout }) => readout?.face);
  const anyZero = useStore(level, ({ zeros }) => Object.keys(zeros).length > 0);
  const anyCalibration = useStore(level.calibration, ({ records }) => records.length > 0);
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  return (
    <Screen
      title="Level"
      scroll={false}
      dock={
        <>
          <AxisReadouts />
          <Row>
            <Button label="Calibrate (permanent)" wide disabled={!face} onPress={() => setSheet("calibrate")} />
            <Button
              label="Reset calibration"
              wide
              disabled={!anyCalibration && !anyZero}
              onPress={() => (anyCalibration ? setSheet("reset") : level.clearZero())}
            />
          </Row>
          <Row>
            <BackButton />
            <ZeroButton disabled={!face} />
            {anyZero && <Button label="Clear the zero" icon="arrow-undo" iconOnly onPress={level.clearZero} />}
          </Row>
        </>
      }
    >
      {face ? (
        <LevelGauge face={face} anglesDeg={anglesDeg} />
      ) : (
        <EmptyState icon="locate" color="good" {...(missing ? MISSING : WAITING)} />
      )}
      {sheet === "calibrate" && <CalibrateSheet onClose={close} />}
      {sheet === "reset" && (
        <ConfirmSheet
          title="Reset the calibration?"
          text="This clears it for every side of the phone, along with any temporary zero."
          confirmLabel="Reset"
          onConfirm={level.resetCalibration}
          onClose={close}
        />
      )}
    </Screen>
  );
}
