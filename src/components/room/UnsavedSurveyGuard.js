import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import ConfirmSheet from "../ConfirmSheet.js";

/** While `unsaved`, asks before the screen is left, whether by Back, the system's button or a swipe. */
export default function UnsavedSurveyGuard({ unsaved, onDiscard }) {
  const navigation = useNavigation();
  const [departure, setDeparture] = useState(null);
  usePreventRemove(unsaved, ({ data }) => setDeparture(data.action));

  if (!departure) return null;
  return (
    <ConfirmSheet
      title="Leave without saving?"
      text="Your changes to this survey will be lost."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={() => onDiscard().then(() => navigation.dispatch(departure))}
      onClose={() => setDeparture(null)}
    />
  );
}
