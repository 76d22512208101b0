import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";
import CameraPreview from "../CameraPreview.js";

// About as far as a thumb reaches in one stroke.
const FULL_SWIPE_PT = 320;

/** The live picture, zoomed by swiping up and down. */
export default function ZoomView({ camera, torch, zoom }) {
  const level = useStore(zoom);
  // By each step and not by the whole stroke, so that turning back after overshooting an end answers at once.
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-2, 2])
    .onChange(({ changeY }) => zoom.add(-changeY / FULL_SWIPE_PT));

  return (
    <>
      <CameraPreview camera={camera} torch={torch} zoom={level} />
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </>
  );
}
