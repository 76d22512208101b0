import { createCollection } from "./createCollection.js";

const ID = "ar";

/**
 * Keeps the lengths of the tape in progress, so that they outlive the app. The first read that succeeds hands those of
 * an earlier run to `onRestore`, and `keep` stores what `readSegments` gives.
 */
export function createTapeDraft(context, { readSegments, onRestore }) {
  const { subscribe, load, save, remove } = createCollection(context, "tapeDraft", "Tape in progress");

  const unsubscribe = subscribe(({ status, records: [draft] }) => {
    if (status !== "ready") return;
    unsubscribe();
    if (draft) onRestore(draft.segments);
  });

  async function keep() {
    // Lengths that have not been read back yet must not be overwritten.
    if ((await load()).error) return;
    const segments = readSegments();
    context.notices.report(await (segments.length > 0 ? save({ id: ID, segments }) : remove(ID)));
  }

  return { load, keep };
}
