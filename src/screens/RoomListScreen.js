import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import BackButton from "../components/BackButton.js";
import Banner from "../components/Banner.js";
import Button from "../components/Button.js";
import SurveyActionsSheet from "../components/room/SurveyActionsSheet.js";
import SurveyList from "../components/room/SurveyList.js";
import Row from "../components/Row.js";
import Screen from "../components/Screen.js";
import { useAppState, useDevice } from "../hooks/useServices.js";
import useSetting from "../hooks/useSetting.js";

const NO_SCANNER = {
  title: "Manual entry only",
  text: "This phone has no depth scanning. That needs an iPhone or iPad with LiDAR.",
};

export default function RoomListScreen({ navigation }) {
  const { surveys } = useAppState();
  const { roomScanner } = useDevice();
  const [cannotScan] = useSetting("cannotScanRooms");
  const canScan = roomScanner.isSupported() && !cannotScan;
  const [chosen, setChosen] = useState(null);
  useFocusEffect(useCallback(() => void surveys.clearScanFiles(), [surveys]));

  function open(survey) {
    setChosen(null);
    navigation.navigate("roomSurvey", { survey });
  }

  return (
    <Screen
      title="Room survey"
      scroll={false}
      dock={
        <Row>
          <BackButton />
          <Button
            label="Enter by hand"
            {...(canScan ? {} : { icon: "add", tone: "primary" })}
            wide
            onPress={() => open(surveys.draftByHand())}
          />
          {canScan && (
            <Button
              label="Scan"
              icon="scan"
              tone="primary"
              className="grow"
              onPress={() => navigation.navigate("roomScan")}
            />
          )}
        </Row>
      }
    >
      <SurveyList
        header={canScan ? null : <Banner {...NO_SCANNER} />}
        onPick={setChosen}
        onResume={({ survey, warning }) => navigation.navigate("roomSurvey", { survey, warning, unsaved: true })}
      />
      {chosen && <SurveyActionsSheet survey={chosen} onOpen={() => open(chosen)} onClose={() => setChosen(null)} />}
    </Screen>
  );
}
