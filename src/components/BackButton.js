import { useNavigation } from "@react-navigation/native";
import Button from "./Button.js";

/** Sits first in the last row of every dock. */
export default function BackButton() {
  const navigation = useNavigation();
  return <Button label="Back" icon="chevron-back" iconOnly onPress={() => navigation.goBack()} />;
}
