import { Image, StyleSheet, View } from "react-native";

/** Covers the live picture with a still. One taken with the phone on its side is shown whole, and not cut to a strip. */
export default function FrozenPicture({ picture }) {
  return (
    <View className="absolute inset-0 bg-black">
      <Image
        testID="frozen-picture"
        aria-label="The frozen picture"
        source={{ uri: picture.uri }}
        resizeMode={picture.width > picture.height ? "contain" : "cover"}
        fadeDuration={0}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
