import { useStore } from "zustand";
import BackButton from "../components/BackButton.js";
import Banner from "../components/Banner.js";
import Button from "../components/Button.js";
import LevelGraph from "../components/noise/LevelGraph.js";
import LevelReadout from "../components/noise/LevelReadout.js";
import LiveLogFigures from "../components/noise/LiveLogFigures.js";
import LogButton from "../components/noise/LogButton.js";
import LogProgress from "../components/noise/LogProgress.js";
import MeterSettings from "../components/noise/MeterSettings.js";
import MicrophoneNotice from "../components/noise/MicrophoneNotice.js";
import Row from "../components/Row.js";
import Screen from "../components/Screen.js";
import Text from "../components/Text.js";
import { DISCLAIMER } from "../domain/noise/wording.js";
import useMicrophone from "../hooks/useMicrophone.js";
import { useAppState, useDevice } from "../hooks/useServices.js";
import useSetting from "../hooks/useSetting.js";

export default function NoiseScreen({ navigation }) {
  const { meter } = useDevice();
  const logging = useStore(useAppState().noise, (state) => state.status === "logging");
  const access = useMicrophone();
  const [thresholdDb] = useSetting("noiseThresholdDb");

  return (
    <Screen
      title="Noise meter"
      dock={
        <>
          <LiveLogFigures />
          {logging ? <LogProgress thresholdDb={thresholdDb} /> : <MeterSettings />}
          <Row>
            <BackButton />
            <Button label="Logs" icon="list" onPress={() => navigation.navigate("noiseLogs")} />
            <LogButton canStart={access === "granted"} />
          </Row>
        </>
      }
    >
      <MicrophoneNotice access={access} />
      {(access === "granted" || access === "unknown") && (
        <>
          <LevelReadout thresholdDb={thresholdDb} />
          <LevelGraph thresholdDb={thresholdDb} />
          {logging && !meter.hearsInBackground && (
            <Banner text="Keep Thumbrule open and the phone unlocked, or the log will have a gap." />
          )}
          <Text variant="caption" className="px-2">
            {DISCLAIMER}
          </Text>
        </>
      )}
    </Screen>
  );
}
