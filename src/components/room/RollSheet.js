import { ROLL_LIMITS } from "../../domain/room/planWallpaper.js";
import { isWithin } from "../../domain/room/surfaces.js";
import useEditedLength from "../../hooks/useEditedLength.js";
import FormSheet from "../FormSheet.js";
import LengthField from "../LengthField.js";

export default function RollSheet({ roll, onChange, onClose }) {
  const width = useEditedLength(roll.rollWidthM, ROLL_LIMITS.rollWidthM);
  const length = useEditedLength(roll.rollLengthM, ROLL_LIMITS.rollLengthM);
  const repeat = useEditedLength(roll.patternRepeatM, ROLL_LIMITS.patternRepeatM);
  const typed = {
    rollWidthM: width.lengthM,
    rollLengthM: length.lengthM,
    patternRepeatM: repeat.field.value.trim() ? repeat.lengthM : 0,
  };

  return (
    <FormSheet
      title="Wallpaper"
      submitLabel="Done"
      canSubmit={isWithin(typed, ROLL_LIMITS)}
      dirty={width.dirty || length.dirty || repeat.dirty}
      onSubmit={() => onChange(typed)}
      onClose={onClose}
    >
      <LengthField label="Roll width" {...width.field} />
      <LengthField label="Roll length" {...length.field} />
      <LengthField label="Pattern repeat" placeholder="None" {...repeat.field} />
    </FormSheet>
  );
}
