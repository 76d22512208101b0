import { useState } from "react";
import BackButton from "../components/BackButton.js";
import LogList from "../components/noise/LogList.js";
import LogSheet from "../components/noise/LogSheet.js";
import Row from "../components/Row.js";
import Screen from "../components/Screen.js";
import Text from "../components/Text.js";

export default function NoiseLogsScreen() {
  const [chosen, setChosen] = useState(null);

  return (
    <Screen
      title="Noise logs"
      scroll={false}
      dock={
        <Row className="gap-3">
          <BackButton />
          <Text variant="detail" className="flex-1">
            Logs hold only levels, never sound.
          </Text>
        </Row>
      }
    >
      <LogList onPick={setChosen} />
      {chosen && <LogSheet log={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}
