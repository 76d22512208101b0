import { useEffect, useState } from "react";
import { useAppState } from "./useServices.js";

/** A survey being edited, from `{ survey, warning, unsaved }`. For as long as it is unsaved, it is kept as a draft. */
export default function useEditedSurvey(opened) {
  const { surveys, notices } = useAppState();
  const [survey, setSurvey] = useState(opened.survey);
  const [untouched, setUntouched] = useState(opened.unsaved ? null : opened.survey);
  const warning = survey.name ? null : opened.warning;

  useEffect(() => {
    if (survey !== untouched) surveys.keepDraft(survey, warning);
  }, [survey, surveys, untouched, warning]);

  async function save(name) {
    const result = await surveys.saveSurvey({ ...survey, name });
    if (result.record) {
      // A change made while the write was under way stays, and stays unsaved.
      setSurvey((latest) => (latest === survey ? result.record : latest));
      setUntouched((latest) => (latest === untouched ? result.record : latest));
      notices.confirm("Survey saved");
    }
    return result;
  }

  return {
    survey,
    warning,
    unsaved: survey !== untouched,
    change: (fields) => setSurvey({ ...survey, ...fields }),
    save,
    discard: () => surveys.discardDraft(survey.id),
  };
}
