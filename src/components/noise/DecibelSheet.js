import { useState } from "react";
import { roundLevel } from "../../domain/noise/levels.js";
import { useAppState } from "../../hooks/useServices.js";
import useSetting from "../../hooks/useSetting.js";
import { clamp } from "../../utils/numbers.js";
import { parseNumber } from "../../utils/typedText.js";
import Button from "../Button.js";
import FormSheet from "../FormSheet.js";
import TextField from "../TextField.js";

/** Edits a setting in decibels. The steps serve a gloved thumb, and reach below zero on a pad with no minus key. */
export default function DecibelSheet({ setting, title, label, hint, min, max, onClose }) {
  const { settings } = useAppState();
  const [savedDb] = useSetting(setting);
  const [text, setText] = useState(String(savedDb));
  const { value, error } = parseNumber(text.replace(/db ?\(?a\)?/i, "dB"), { min, max, unit: "dB" });
  const step = (byDb) => setText(String(roundLevel(clamp((value ?? savedDb) + byDb, min, max))));

  return (
    <FormSheet
      title={title}
      canSubmit={!error}
      dirty={text !== String(savedDb)}
      onSubmit={() => settings.set(setting, roundLevel(value))}
      onClose={onClose}
    >
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        keyboardType="numeric"
        selectTextOnFocus
        error={error}
        hint={hint}
        accessory={
          <>
            <Button label="1 dB less" icon="remove" iconOnly onPress={() => step(-1)} />
            <Button label="1 dB more" icon="add" iconOnly onPress={() => step(1)} />
          </>
        }
      />
    </FormSheet>
  );
}
