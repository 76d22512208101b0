import { useState } from "react";
import { StyleSheet, View } from "react-native";
import BackButton from "../components/BackButton.js";
import Banner from "../components/Banner.js";
import Button from "../components/Button.js";
import CameraNotice from "../components/CameraNotice.js";
import Row from "../components/Row.js";
import Screen from "../components/Screen.js";
import useCamera from "../hooks/useCamera.js";
import useIsActive from "../hooks/useIsActive.js";
import { useAppState, useDevice } from "../hooks/useServices.js";
import useStayAwake from "../hooks/useStayAwake.js";

const PHASES = {
  scanning: { text: "Walk slowly round the room, and point the phone at every wall from floor to ceiling." },
  restarted: {
    tone: "caution",
    text: "The scan was interrupted and has started again. Go round every wall once more.",
  },
  finishing: { text: "Working out the walls. Keep Thumbrule open." },
};

export default function RoomScanScreen({ navigation }) {
  const { surveys } = useAppState();
  const { Scanner } = useDevice().roomScanner;
  const camera = useCamera();
  // The scanner opens the camera itself, so "starting" is as far as the status gets.
  const running = useIsActive() && camera.status === "starting";
  const [phase, setPhase] = useState(null);
  useStayAwake(running);

  if (running && phase === null) setPhase("scanning");
  if (!running && phase !== null && phase !== "restarted") setPhase("restarted");

  function review(params) {
    // A result can still arrive after Back.
    if (navigation.isFocused()) navigation.replace("roomSurvey", params);
  }

  return (
    <Screen
      title="Scan a room"
      dock={
        <Row>
          <BackButton />
          <Button label="Enter by hand" wide onPress={() => review({ survey: surveys.draftByHand() })} />
          <Button
            label="Finish"
            tone="primary"
            className="grow"
            disabled={!running || phase === "finishing"}
            onPress={() => setPhase("finishing")}
          />
        </Row>
      }
    >
      <CameraNotice
        className="mt-auto"
        camera={camera}
        need="A scan needs the camera to see the walls. You can still enter them by hand."
      />
      {running && (
        <>
          <View className="min-h-60 grow overflow-hidden rounded-card bg-black">
            <Scanner
              style={StyleSheet.absoluteFill}
              finishing={phase === "finishing"}
              onResult={(result) => review(surveys.draftFromScan(result))}
            />
          </View>
          <Banner {...PHASES[phase]} />
        </>
      )}
    </Screen>
  );
}
