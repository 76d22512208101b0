import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useAppState, useDevice } from "../../hooks/useServices.js";
import { deleteAllData } from "../../state/deleteAllData.js";
import { plainText } from "../../utils/typedText.js";
import FormSheet from "../FormSheet.js";
import Text from "../Text.js";
import TextField from "../TextField.js";

export default function DeleteAllSheet({ onClose }) {
  const [device, state] = [useDevice(), useAppState()];
  const navigation = useNavigation();
  const [word, setWord] = useState("");

  async function deleteAll() {
    const remains = await deleteAllData(device, state);
    if (remains.length === 0) state.notices.confirm("All data deleted");
    else state.notices.show({ tone: "danger", title: "Not everything was deleted", text: remains.join(" ") });
    navigation.popTo("home");
  }

  return (
    <FormSheet
      title="Delete all data?"
      submitLabel="Delete all"
      tone="destructive"
      canSubmit={plainText(word) === "delete"}
      onSubmit={deleteAll}
      onClose={onClose}
    >
      <Text variant="detail" className="px-1 text-ink">
        Every place, measurement, survey, job, hour, noise log and setting goes, and so do the photos in the Thumbrule
        album. There is no backup.
      </Text>
      <TextField
        label="Type DELETE to confirm"
        value={word}
        onChangeText={setWord}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
