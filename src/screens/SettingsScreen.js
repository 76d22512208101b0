import { useState } from "react";
import { version } from "../../package.json";
import BackButton from "../components/BackButton.js";
import WatermarkTextSheet from "../components/light/WatermarkTextSheet.js";
import ListRow from "../components/ListRow.js";
import Row from "../components/Row.js";
import Screen from "../components/Screen.js";
import Segmented from "../components/Segmented.js";
import DeleteAllSheet from "../components/settings/DeleteAllSheet.js";
import Text from "../components/Text.js";
import ToggleRow from "../components/ToggleRow.js";
import { useAppState } from "../hooks/useServices.js";
import useSetting from "../hooks/useSetting.js";

const UNITS = [
  { value: "metric", label: "Metric" },
  { value: "imperial", label: "Imperial" },
];

export default function SettingsScreen() {
  const { settings } = useAppState();
  const [units, setUnits] = useSetting("units");
  const [watermarkText] = useSetting("watermarkText");
  const [remindersOn, setRemindersOn] = useSetting("remindersOn");
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  return (
    <Screen
      title="Settings"
      dock={
        <Row>
          <BackButton />
          <Segmented label="Units" options={UNITS} value={units} onChange={setUnits} className="flex-1" />
        </Row>
      }
    >
      <Text variant="detail" className="mb-auto px-2">
        Version {version}. No account and no ads. Nothing leaves this phone unless you share it, and your data does not
        move to a new phone.
      </Text>
      <ListRow icon="trash" color="danger" title="Delete all data" onPress={() => setSheet("delete")} />
      <ListRow
        icon="text"
        color="sun-ink"
        title="Default watermark text"
        detail={watermarkText || "None"}
        onPress={() => setSheet("watermark")}
      />
      <ToggleRow
        icon="notifications"
        color="moon"
        title="Leave-site reminders"
        detail="For jobs that have one switched on"
        on={remindersOn}
        onChange={setRemindersOn}
      />
      {sheet === "delete" && <DeleteAllSheet onClose={close} />}
      {sheet === "watermark" && (
        <WatermarkTextSheet
          title="Default watermark text"
          initialText={watermarkText}
          onSave={(text) => settings.set("watermarkText", text)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
