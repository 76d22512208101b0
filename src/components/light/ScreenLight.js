import { StatusBar } from "expo-status-bar";
import { View } from "react-native";
import { useStore } from "zustand";

/** Turns the display into a lamp. It stands in for dimming the torch, which the camera can only switch. */
export default function ScreenLight({ brightness }) {
  const opacity = useStore(brightness);
  return (
    <>
      {opacity > 0.5 && <StatusBar style="dark" />}
      <View testID="screen-light" className="absolute inset-0 bg-white" style={{ opacity }} />
    </>
  );
}
