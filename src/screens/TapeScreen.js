import { useEffect, useState } from "react";
import { View } from "react-native";
import Banner from "../components/Banner.js";
import CameraNotice from "../components/CameraNotice.js";
import Dock from "../components/Dock.js";
import TapeControls from "../components/measure/TapeControls.js";
import TapePicture from "../components/measure/TapePicture.js";
import TapeReadout from "../components/measure/TapeReadout.js";
import TapeSheets from "../components/measure/TapeSheets.js";
import TypedTotal from "../components/measure/TypedTotal.js";
import Screen from "../components/Screen.js";
import useCamera from "../hooks/useCamera.js";
import useHold from "../hooks/useHold.js";
import useIsMissing from "../hooks/useIsMissing.js";
import { useAppState } from "../hooks/useServices.js";
import useStayAwake from "../hooks/useStayAwake.js";
import useTapeReading from "../hooks/useTapeReading.js";

export default function TapeScreen() {
  const { tape } = useAppState();
  const reading = useTapeReading();
  const noTilt = useIsMissing("accelerometer");
  const camera = useCamera({ enabled: !noTilt });
  const live = camera.status === "ready" && !reading.frame;
  const blind = noTilt || ["missing", "denied", "failed"].includes(camera.status);
  const readHold = useHold({ enabled: live });
  const [view, setView] = useState(null);
  const [problem, setProblem] = useState(null);
  const [sheet, setSheet] = useState(null);
  useStayAwake(!blind);
  useEffect(() => () => void tape.unfreeze(), [tape]);

  const report = ({ error }) => setProblem(error);
  function freeze(point) {
    setProblem(null);
    if (live && view) tape.freeze({ takePhoto: camera.takePhoto, readHold, view, point }).then(report);
  }
  function open(name) {
    setProblem(null);
    setSheet(name);
  }

  const controls = (
    <TapeControls reading={reading} blind={blind} live={live} onFreeze={freeze} onResult={report} onOpen={open} />
  );
  return (
    <View className="flex-1 justify-between bg-black" onLayout={({ nativeEvent }) => setView(nativeEvent.layout)}>
      {blind ? (
        <Screen title="AR tape" dock={controls}>
          <TypedTotal reading={reading} />
          {noTilt ? (
            <Banner
              className="mt-auto"
              tone="caution"
              title="This phone has no tilt sensor"
              text="The tape needs it to find the floor."
            />
          ) : (
            <CameraNotice className="mt-auto" camera={camera} need="The tape measures in the camera's picture." />
          )}
        </Screen>
      ) : (
        <>
          <TapePicture
            camera={camera}
            reading={reading}
            view={view}
            onTap={(point) => (reading.frame ? report(tape.mark(point)) : freeze(point))}
          />
          <TapeReadout reading={reading} live={live} problem={problem} />
          <Dock>{controls}</Dock>
        </>
      )}
      <TapeSheets name={sheet} reading={reading} blind={blind} onOpen={open} onClose={() => setSheet(null)} />
    </View>
  );
}
