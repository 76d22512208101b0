import { StyleSheet } from "react-native";
import useIsActive from "../hooks/useIsActive.js";
import { useDevice } from "../hooks/useServices.js";

/**
 * The live picture of the `camera` that useCamera returned. It fills its parent, and overlays are its siblings.
 * `zoom` runs from 0 to 1 and is always magnified; without it the lens is at its natural width.
 */
export default function CameraPreview({ camera, torch = false, zoom }) {
  const { Preview } = useDevice().camera;
  // Android unbinds every preview when any one mounts or unmounts, so only the active screen may have one.
  const active = useIsActive();
  if (!active || (camera.status !== "starting" && camera.status !== "ready")) return null;
  return <Preview style={StyleSheet.absoluteFill} torch={torch} zoom={zoom} onSession={camera.onSession} />;
}
