import { View } from "react-native";
import { useAim } from "../../../hooks/compass/useCompassStores.js";
import { useAppState } from "../../../hooks/useServices.js";
import { formatDay, formatTime } from "../../../utils/dates.js";
import Button from "../../Button.js";
import Icon from "../../Icon.js";
import Row from "../../Row.js";
import Text from "../../Text.js";
import Touchable from "../../Touchable.js";
import { selectMinuteMs } from "./selectMinuteMs.js";

export default function TimeRow({ onOpen }) {
  const { compass } = useAppState();
  const atMs = useAim(selectMinuteMs);
  const picked = useAim((aim) => aim.picked);
  const mode = picked ? `Not now · ${new Date(atMs).getFullYear()}` : "Live";
  const when = `${formatDay(atMs)}, ${formatTime(atMs)}`;

  return (
    <Row>
      <Touchable
        label={`Date and time: ${when}. ${mode}`}
        onPress={() => onOpen("time")}
        className="flex-1 flex-row items-center gap-2 rounded-button bg-fill pl-2.5"
      >
        <Icon name="calendar-outline" size={20} />
        <View className="flex-1">
          <Text variant="caption" numberOfLines={1} className={picked && "font-bold text-sun-ink"}>
            {mode}
          </Text>
          <Text variant="label" numberOfLines={1}>
            {when}
          </Text>
        </View>
      </Touchable>
      <Button label="Now" tone={picked ? "primary" : "accent"} onPress={() => compass.pickTime(null)} />
      <Button label="When is it here?" icon="search" iconOnly onPress={() => onOpen("passes")} />
    </Row>
  );
}
