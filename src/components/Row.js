import { View } from "react-native";
import { joinClasses } from "../utils/joinClasses.js";

export default function Row({ className, ...props }) {
  return <View className={joinClasses("flex-row items-center gap-2", className)} {...props} />;
}
