import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";

const openDialog = (options) =>
  new Promise((resolve) => {
    const cancel = () => resolve(null);
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: true,
      onValueChange: (_, date) => resolve(date),
      onDismiss: cancel,
      onError: cancel,
    });
  });

// Android has no combined dialog, and the library's component reopens whenever a prop changes.
function AndroidPicker({ value, mode, minimumDate, maximumDate, onPick, onClose }) {
  const pick = useEffectEvent(async () => {
    let date = value;
    if (mode !== "time") date = await openDialog({ mode: "date", value, minimumDate, maximumDate });
    if (date && mode !== "date") date = await openDialog({ mode: "time", value: date });
    if (date) onPick(date);
    onClose();
  });
  useEffect(() => void pick(), []);
  return null;
}

function IosPicker({ value, mode, minimumDate, maximumDate, inSheet }) {
  const [date, setDate] = useState(value);
  const shared = { value: date, onValueChange: (_, next) => setDate(next), style: { alignSelf: "center" } };
  // The combined wheels have no year, so a date and time is picked on the calendar, which has one.
  const look = mode === "time" ? { display: "spinner" } : { display: "inline", minimumDate, maximumDate };
  return inSheet(<DateTimePicker mode={mode} {...shared} {...look} />, date);
}

const Picker = (props) => (Platform.OS === "android" ? <AndroidPicker {...props} /> : <IosPicker {...props} />);

export const datePicker = { Picker };
