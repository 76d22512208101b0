import { useState } from "react";
import { lastHour } from "../../domain/time/editSpan.js";
import { parseNote } from "../../domain/time/jobs.js";
import { formatSession, spanOf } from "../../domain/time/spans.js";
import { useAppState, useDevice } from "../../hooks/useServices.js";
import Button from "../Button.js";
import ConfirmSheet from "../ConfirmSheet.js";
import FormSheet from "../FormSheet.js";
import NoteField from "./NoteField.js";
import SpanFields from "./SpanFields.js";

/** Edits or deletes `session`, or adds one to the job by hand. */
export default function SessionSheet({ job, session, onClose }) {
  const { jobs } = useAppState();
  const { clock } = useDevice();
  const [saved] = useState(() =>
    session ? { ...spanOf(session), id: session.id, note: session.note } : { ...lastHour(clock.now()), note: "" },
  );
  const [{ startMs, endMs }, setSpan] = useState(saved);
  const [noteText, setNoteText] = useState(saved.note);
  const [overlap, setOverlap] = useState(null);
  const [deleting, setDeleting] = useState(false);
  const { note, error } = parseNote(noteText);
  const draft = { id: saved.id, jobId: job.id, startMs, endMs, note };

  async function save() {
    const result = await jobs.saveSession(draft);
    if (!result.canConfirm) return result;
    setOverlap(result.error);
    return { invalid: true };
  }

  const closeUnlessFailed = (result) => (result.error ? result : onClose());

  return (
    <>
      <FormSheet
        title={session ? "Edit session" : "New session"}
        canSubmit={!error}
        dirty={startMs !== saved.startMs || endMs !== saved.endMs || noteText !== saved.note}
        onSubmit={save}
        onClose={onClose}
      >
        <SpanFields span={{ startMs, endMs }} onChange={setSpan} />
        <NoteField label="Note" value={noteText} onChangeText={setNoteText} placeholder="What you did" />
        {session && <Button label="Delete session" icon="trash" tone="danger" onPress={() => setDeleting(true)} />}
      </FormSheet>
      {overlap && (
        <ConfirmSheet
          title="Count this time twice?"
          text={overlap}
          cancelLabel="Keep editing"
          confirmLabel="Save anyway"
          tone="primary"
          onConfirm={() => jobs.saveSession(draft, { overlapConfirmed: true }).then(closeUnlessFailed)}
          onClose={() => setOverlap(null)}
        />
      )}
      {deleting && (
        <ConfirmSheet
          title="Delete this session?"
          text={`${formatSession(session)}. It cannot be brought back.`}
          confirmLabel="Delete"
          onConfirm={() => jobs.sessions.remove(saved.id).then(closeUnlessFailed)}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}
