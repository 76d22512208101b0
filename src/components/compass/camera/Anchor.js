import { useAnimatedStyle } from "react-native-reanimated";
import { toVector } from "../../../domain/directions.js";
import Floating from "./Floating.js";
import { anchoredAt } from "./placing.js";

/** Holds its children, centred, on a fixed direction in the world. */
export default function Anchor({ pose, lens, azimuthDeg, altitudeDeg = 0, ...box }) {
  const vector = toVector({ azimuthDeg, altitudeDeg });
  const reach = Math.max(box.width, box.height) / 2;
  const place = useAnimatedStyle(() => anchoredAt(vector, pose.get().axes, lens, reach));
  return <Floating style={place} {...box} />;
}
