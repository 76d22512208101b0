import { setHours } from "date-fns/setHours";
import { View } from "react-native";
import { scenery } from "../../../utils/theme.js";
import Text from "../../Text.js";

/** The day as a bar, coloured by its light, with a tick at each rising and setting and the hours beneath. */
export default function DayTrack({ day }) {
  const percent = (spanMs) => `${(100 * spanMs) / (day.toMs - day.fromMs)}%`;
  return (
    <View aria-hidden className="absolute inset-0" style={{ pointerEvents: "none" }}>
      <View className="mt-1.5 h-7 flex-row overflow-hidden rounded-[10px]">
        {day.light.map(({ light, fromMs, toMs }) => (
          <View key={fromMs} style={{ width: percent(toMs - fromMs), backgroundColor: scenery[light] }} />
        ))}
      </View>
      {[...day.rises, ...day.sets].map(({ atMs }) => (
        <View
          key={atMs}
          className="absolute top-0.5 -ml-0.5 h-9 w-1 rounded-full border border-card bg-ink"
          style={{ left: percent(atMs - day.fromMs) }}
        />
      ))}
      <Text variant="caption" className="absolute left-0 top-[38px]">
        00
      </Text>
      {["06", "12", "18"].map((hour) => (
        <Text
          key={hour}
          variant="caption"
          className="absolute top-[38px] -ml-4 w-8 text-center"
          style={{ left: percent(setHours(day.fromMs, Number(hour)) - day.fromMs) }}
        >
          {hour}
        </Text>
      ))}
      <Text variant="caption" className="absolute right-0 top-[38px]">
        24
      </Text>
    </View>
  );
}
