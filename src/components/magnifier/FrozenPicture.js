import { useFrameSize } from "@react-navigation/elements";
import { Image, View } from "react-native";

/**
 * Covers the live picture with a still, turned by its `turnDeg` to lie as the live one did. One that is still on its
 * side after that is shown whole, and not cut to a strip.
 */
export default function FrozenPicture({ picture }) {
  const { width, height } = useFrameSize((frame) => frame);
  const turned = picture.turnDeg % 180 === 90;
  return (
    <View className="absolute inset-0 items-center justify-center overflow-hidden bg-black">
      <Image
        testID="frozen-picture"
        aria-label="The frozen picture"
        source={{ uri: picture.uri }}
        resizeMode={picture.width > picture.height && !turned ? "contain" : "cover"}
        fadeDuration={0}
        style={{
          width: turned ? height : "100%",
          height: turned ? width : "100%",
          transform: [{ rotate: `${picture.turnDeg}deg` }],
        }}
      />
    </View>
  );
}
