import { Image, StyleSheet, View } from "react-native";
import Icon from "../Icon.js";

/** A photo as a small square. Without one, or if it does not load, the icon beneath it shows. */
export default function Thumbnail({ uri }) {
  return (
    <View aria-hidden className="h-14 w-14 items-center justify-center overflow-hidden rounded-button bg-fill">
      <Icon name="image-outline" color="down" />
      {uri ? <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}
