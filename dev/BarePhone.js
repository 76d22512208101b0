import { useEffect } from "react";
import { StyleSheet } from "react-native";

const ignore = () => {};

/** The simulated sensors and scene with no app on them: the baseline of the frame benchmark. */
export default function BarePhone({ device, withCamera }) {
  const { Preview } = device.camera;
  useEffect(() => device.sensors.watchMotion(ignore), [device]);
  return withCamera ? <Preview style={StyleSheet.absoluteFill} onSession={ignore} /> : null;
}
