import { View } from "react-native";
import Sheet from "../../Sheet.js";
import Text from "../../Text.js";

const GUIDE = {
  "Find a spot from a message":
    "Point to Coordinate, paste the message or its map link, and tap Go. Follow the arrow until it says that you have arrived.",
  "Hold a line": "Face along the line, then tap More and Lock this bearing.",
  "Work near steel":
    "Start the compass in the open and walk in: the gyroscope holds the heading. If you are already there, tap the ± and align on the sun, a shadow, the moon or a place in sight.",
  "Catch the moon over a tower":
    "Point to Moon, switch to the camera, put the reticle on the spot and tap the magnifying glass. Align first: each degree of heading is about four minutes.",
  "Check for winter shade":
    "Stand where the panel or window will be, point to Sun and switch to the camera. Whatever covers the lower dashed path shades that spot in midwinter.",
  "When not to trust it":
    "The ± is an estimate, and steel can turn the field without a sign. Doubt the compass in and beside vehicles, on reinforced concrete, near magnets and power lines, and close to the poles. Do not use it to set out a boundary, or where a life depends on it.",
};

export default function GuideSheet({ onClose }) {
  return (
    <Sheet title="Compass guide" onClose={onClose}>
      {Object.entries(GUIDE).map(([task, steps]) => (
        <View key={task} className="gap-0.5 p-1">
          <Text variant="control" role="heading">
            {task}
          </Text>
          <Text variant="detail">{steps}</Text>
        </View>
      ))}
    </Sheet>
  );
}
