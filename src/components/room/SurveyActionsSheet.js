import { useAppState } from "../../hooks/useServices.js";
import RecordSheet from "../RecordSheet.js";

export default function SurveyActionsSheet({ survey, onOpen, onClose }) {
  const { surveys } = useAppState();
  return (
    <RecordSheet
      noun="survey"
      name={survey.name}
      parts="its walls"
      action={{ label: "Open", onPress: onOpen }}
      onRename={(name) => surveys.update(survey.id, { name })}
      onDelete={() => surveys.remove(survey.id)}
      onClose={onClose}
    />
  );
}
