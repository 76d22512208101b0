import { useState } from "react";
import { formatCount } from "../../utils/numbers.js";
import Text from "../Text.js";
import Touchable from "../Touchable.js";
import UnsavedSheet from "./UnsavedSheet.js";

export default function UnsavedButton({ unsaved, saving }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        label={formatCount(unsaved.length, "unsaved photo")}
        className="items-center justify-center rounded-button bg-danger px-2"
        onPress={() => setOpen(true)}
      >
        <Text variant="control" className="text-on-action">
          {unsaved.length}
        </Text>
        <Text variant="caption" className="text-on-action">
          Unsaved
        </Text>
      </Touchable>
      {open && <UnsavedSheet unsaved={unsaved} saving={saving} onClose={() => setOpen(false)} />}
    </>
  );
}
