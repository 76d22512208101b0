import { useState } from "react";
import useWatermark from "../../hooks/useWatermark.js";
import Button from "../Button.js";
import Sheet from "../Sheet.js";
import ToggleRow from "../ToggleRow.js";
import WatermarkTextSheet from "./WatermarkTextSheet.js";

export default function WatermarkSheet({ onClose }) {
  const { text, setText, switches } = useWatermark();
  const [editing, setEditing] = useState(false);

  function saveText(next) {
    setText(next);
    return switches.text.onChange(Boolean(next));
  }

  if (editing)
    return (
      <WatermarkTextSheet
        hint="Used until Thumbrule closes. Set a lasting one in Settings."
        initialText={text}
        onSave={saveText}
        onClose={() => setEditing(false)}
      />
    );
  return (
    <Sheet
      title="Watermark"
      onClose={onClose}
      footer={
        <>
          <Button label="Edit text" icon="create" wide onPress={() => setEditing(true)} />
          <Button label="Done" tone="primary" wide onPress={onClose} />
        </>
      }
    >
      <ToggleRow
        inset
        icon="text"
        title="Text"
        detail={text || "None yet"}
        on={switches.text.on && Boolean(text)}
        onChange={text ? switches.text.onChange : () => setEditing(true)}
      />
      <ToggleRow inset icon="location" title="Position" detail="Live GPS only" {...switches.position} />
      <ToggleRow inset icon="calendar" title="Date and time" {...switches.date} />
    </Sheet>
  );
}
