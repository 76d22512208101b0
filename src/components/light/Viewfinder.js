import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import CameraPreview from "../CameraPreview.js";
import LiveWatermark from "./LiveWatermark.js";

// iOS crops a photo to its preview and Android does not. At the sensor's own shape, both show what they will save.
const SHAPE = 3 / 4;
const INSET_WIDTH_PT = 108;

/** The live picture, as large as fits. It draws back into a corner while the screen light is on. */
export default function Viewfinder({ camera, torch, brightness }) {
  const inset = useStore(brightness, (value) => value >= 0.005);
  const [room, setRoom] = useState(null);
  const width = inset || !room ? INSET_WIDTH_PT : Math.min(room.width, room.height * SHAPE);
  const size = { width, height: width / SHAPE };

  return (
    <View
      className={inset ? "flex-1 items-end justify-end" : "flex-1 items-center justify-center"}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <View className="overflow-hidden rounded-card" style={size}>
        <CameraPreview camera={camera} torch={torch} />
        {camera.status === "ready" && width > INSET_WIDTH_PT && <LiveWatermark size={size} />}
      </View>
    </View>
  );
}
