import { View } from "react-native";
import Text from "../Text.js";

/** Many lenses cannot focus closer than about 20 cm, and people's instinct is to go nearer. */
export default function ZoomHint() {
  return (
    <View style={{ pointerEvents: "none" }} className="mt-auto self-center rounded-full bg-black/75 px-4 py-2">
      <Text variant="label" className="text-center font-medium text-white">
        Swipe up to zoom. Move back if blurred.
      </Text>
    </View>
  );
}
