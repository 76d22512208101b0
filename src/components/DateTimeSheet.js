import { useDevice } from "../hooks/useServices.js";
import FormSheet from "./FormSheet.js";

/** The phone's own picker for a "date", a "time" or a "datetime". It calls `onPick(date)` or not, and then `onClose`. */
export default function DateTimeSheet({ title, mode = "datetime", onPick, onClose, ...props }) {
  const { Picker } = useDevice().datePicker;
  return (
    <Picker
      mode={mode}
      onPick={onPick}
      onClose={onClose}
      inSheet={(wheels, date) => (
        <FormSheet
          title={title}
          submitLabel="Set"
          canSubmit={date !== null}
          onSubmit={() => onPick(date)}
          onClose={onClose}
        >
          {wheels}
        </FormSheet>
      )}
      {...props}
    />
  );
}
