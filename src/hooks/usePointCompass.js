import { useNavigation } from "@react-navigation/native";
import { useAppState } from "./useServices.js";

/** Returns a function that opens the Compass on a target. */
export default function usePointCompass() {
  const navigation = useNavigation();
  const { compass } = useAppState();
  return (target) => {
    compass.chooseTarget(target);
    navigation.navigate("compass", undefined, { pop: true });
  };
}
