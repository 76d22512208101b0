import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";
import useLoggedTime from "../../hooks/useLoggedTime.js";
import { useAppState } from "../../hooks/useServices.js";
import ListRow from "../ListRow.js";

/** For Home: shows that a log is still using the microphone, and leads back to it. */
export default function RunningLogRow() {
  const navigation = useNavigation();
  const status = useStore(useAppState().noise, (state) => state.status);
  const logged = useLoggedTime();

  if (status === "idle") return null;
  return (
    <ListRow
      icon="pulse"
      color="moon"
      title="Noise log"
      detail={status === "logging" ? "Microphone on" : "Not saved yet"}
      value={logged}
      onPress={() => navigation.navigate("noise")}
    />
  );
}
