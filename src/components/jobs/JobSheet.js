import { useState } from "react";
import { parseNote } from "../../domain/time/jobs.js";
import { useAppState } from "../../hooks/useServices.js";
import { parseName } from "../../utils/typedText.js";
import FormSheet from "../FormSheet.js";
import NameField from "../NameField.js";
import NoteField from "./NoteField.js";

/** The name and client note of `job`, or of a new job. */
export default function JobSheet({ job, onClose }) {
  const { jobs } = useAppState();
  const saved = job ?? { name: "", note: "" };
  const [nameText, setNameText] = useState(saved.name);
  const [noteText, setNoteText] = useState(saved.note);
  const { name } = parseName(nameText);
  const { note, error } = parseNote(noteText);

  return (
    <FormSheet
      title={job ? "Edit job" : "New job"}
      canSubmit={Boolean(name) && !error}
      dirty={nameText !== saved.name || noteText !== saved.note}
      onSubmit={() => (saved.id ? jobs.update(saved.id, { name, note }) : jobs.add({ name, note }))}
      onClose={onClose}
    >
      <NameField value={nameText} onChangeText={setNameText} placeholder="Such as Kitchen" autoFocus={!job} />
      <NoteField label="Client note" value={noteText} onChangeText={setNoteText} placeholder="Shown on the timesheet" />
    </FormSheet>
  );
}
