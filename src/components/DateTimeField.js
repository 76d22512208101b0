import { useState } from "react";
import { Keyboard, View } from "react-native";
import { formatDate, formatDateTime, formatTime } from "../utils/dates.js";
import { joinClasses } from "../utils/joinClasses.js";
import Button from "./Button.js";
import DateTimeSheet from "./DateTimeSheet.js";
import Text from "./Text.js";

const FORMATS = { date: formatDate, time: formatTime, datetime: formatDateTime };

/** A labelled Date that opens the phone's picker. */
export default function DateTimeField({ label, value, mode = "datetime", onChange, className, ...limits }) {
  const [picking, setPicking] = useState(false);
  const shown = FORMATS[mode](value);
  return (
    <View className={joinClasses("gap-1", className)}>
      <Text variant="caption" className="px-1" aria-hidden>
        {label}
      </Text>
      <Button
        label={shown}
        aria-label={`${label}: ${shown}`}
        icon={mode === "time" ? "time-outline" : "calendar-outline"}
        className="justify-start"
        onPress={() => {
          Keyboard.dismiss();
          setPicking(true);
        }}
      />
      {picking && (
        <DateTimeSheet
          title={label}
          value={value}
          mode={mode}
          onPick={onChange}
          onClose={() => setPicking(false)}
          {...limits}
        />
      )}
    </View>
  );
}
