import { useFrameSize } from "@react-navigation/elements";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ToolTile from "./ToolTile.js";

const COLUMNS = 3;

/** The tiles, in the lower half of the display. */
export default function ToolGrid({ tools, onOpen }) {
  const insets = useSafeAreaInsets();
  const height = useFrameSize((frame) => Math.floor(frame.height / 2));
  // The first tile takes two cells.
  const rows = Array.from({ length: Math.ceil((tools.length + 1) / COLUMNS) }, (_, row) =>
    tools.slice(Math.max(0, row * COLUMNS - 1), (row + 1) * COLUMNS - 1),
  );

  return (
    <View className="justify-end px-2" style={{ height, paddingBottom: Math.max(insets.bottom, 8) }}>
      {rows.map((row, index) => (
        <View key={index} className="max-h-[104px] flex-1 flex-row">
          {row.map((tool) => (
            <View key={tool.id} className={tool === tools[0] ? "w-2/3 p-1" : "w-1/3 p-1"}>
              <ToolTile
                tool={tool}
                lead={tool === tools[0]}
                note={tool.lastUsed ? "Last used" : "Start here"}
                onPress={() => onOpen(tool.id)}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
