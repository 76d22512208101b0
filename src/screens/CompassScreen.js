import { useFrameSize } from "@react-navigation/elements";
import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AlignDock from "../components/compass/AlignDock.js";
import ArView from "../components/compass/camera/ArView.js";
import LensCalibration from "../components/compass/camera/LensCalibration.js";
import CompassDock from "../components/compass/CompassDock.js";
import CompassNotice from "../components/compass/CompassNotice.js";
import RoseView from "../components/compass/rose/RoseView.js";
import CompassSheet from "../components/compass/sheets/CompassSheet.js";
import StatusPill from "../components/compass/StatusPill.js";
import useCanAlign from "../hooks/compass/useCanAlign.js";
import useNeedsFigureEight from "../hooks/compass/useNeedsFigureEight.js";
import usePose from "../hooks/compass/usePose.js";
import useGps from "../hooks/useGps.js";
import useRecords from "../hooks/useRecords.js";
import { useAppState } from "../hooks/useServices.js";
import useStayAwake from "../hooks/useStayAwake.js";

export default function CompassScreen() {
  const insets = useSafeAreaInsets();
  const view = useFrameSize((frame) => frame);
  const pose = usePose();
  const needsFigureEight = useNeedsFigureEight();
  const canAlign = useCanAlign();
  const [cameraChosen, setCameraChosen] = useState(false);
  const [sheet, setSheet] = useState(null);
  // A landmark to align on, or `{ kind: "lens" }`, while the user is aiming the phone for it.
  const [step, setStep] = useState(null);
  const [dismissed, setDismissed] = useState([]);
  useRecords(useAppState().places);
  useGps();
  useStayAwake();

  const inCamera = step ? step.kind !== "shadow" : cameraChosen;
  const status = (
    <StatusPill needsFigureEight={needsFigureEight} onPress={() => setSheet(canAlign ? "align" : "guide")} />
  );
  const notice = (
    <CompassNotice
      needsFigureEight={needsFigureEight}
      dismissed={dismissed}
      onDismiss={(name) => setDismissed([...dismissed, name])}
    />
  );

  function begin(next) {
    setSheet(null);
    setStep(next);
  }

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {inCamera ? (
        <ArView pose={pose} view={view} status={status} notice={notice} aiming={step !== null} />
      ) : (
        <RoseView pose={pose} status={status} notice={notice} aiming={step !== null} onOpen={setSheet} />
      )}
      {!step && <CompassDock inCamera={inCamera} onToggleView={() => setCameraChosen(!inCamera)} onOpen={setSheet} />}
      {step?.kind === "lens" && <LensCalibration view={view} onDone={() => setStep(null)} />}
      {step && step.kind !== "lens" && <AlignDock key={step.kind} landmark={step} onDone={() => setStep(null)} />}
      {sheet && (
        <CompassSheet
          name={sheet}
          inCamera={inCamera}
          onOpen={setSheet}
          onStep={begin}
          onClose={() => setSheet(null)}
        />
      )}
    </View>
  );
}
