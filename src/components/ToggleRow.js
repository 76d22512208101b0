import { View } from "react-native";
import { joinClasses } from "../utils/joinClasses.js";
import ListRow from "./ListRow.js";

/** An on-or-off ListRow. The whole row is the switch, since the system's own is too small for a gloved thumb. */
export default function ToggleRow({ on, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={
        <View
          className={joinClasses("w-[52px] rounded-full p-0.5", on ? "items-end bg-action" : "items-start bg-down")}
        >
          <View className="h-7 w-7 rounded-full bg-white" />
        </View>
      }
      {...props}
    />
  );
}
