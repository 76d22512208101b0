import { View } from "react-native";
import { joinClasses } from "../utils/joinClasses.js";

export default function Card({ className, ...props }) {
  return <View className={joinClasses("gap-2 rounded-card bg-card p-4", className)} {...props} />;
}
