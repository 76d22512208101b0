import { useState } from "react";
import usePositionProblem from "../../hooks/usePositionProblem.js";
import { useAppState } from "../../hooks/useServices.js";
import Button from "../Button.js";
import SavePlaceSheet from "./SavePlaceSheet.js";

/** Saves the fix of the moment that it is pressed, and only a live, precise one. */
export default function SaveHereButton(props) {
  const { position } = useAppState();
  const problem = usePositionProblem();
  const [fix, setFix] = useState(null);
  return (
    <>
      <Button
        label="Save current position"
        wide
        disabled={problem !== null}
        onPress={() => setFix(position.freshFix())}
        {...props}
      />
      {fix && <SavePlaceSheet point={fix} onClose={() => setFix(null)} />}
    </>
  );
}
