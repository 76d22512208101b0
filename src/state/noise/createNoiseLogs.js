import { logFileTitle, logRows } from "../../domain/noise/logRows.js";
import { BUDGET_CHUNKS, findBudgetProblem, nextLogName } from "../../domain/noise/logRules.js";
import { Refusal } from "../../utils/Refusal.js";
import { createCollection } from "../createCollection.js";
import { createLevelChunks } from "./createLevelChunks.js";

const NAME = "noiseLogs";

const explained =
  (action) =>
  (...values) =>
    action(...values).catch((problem) =>
      problem instanceof Refusal ? { error: problem.message } : Promise.reject(problem),
    );

/** The stored logs. Their records hold the figures, so only an export reads any levels. */
export function createNoiseLogs(context) {
  const { device, exporter } = context;
  const { add, save, update, remove, ...collection } = createCollection(context, NAME, "Noise logs");
  const chunks = createLevelChunks(device.store);

  async function findLog(id) {
    const log = await device.store.get(NAME, id);
    if (!log) throw new Refusal("This log has been deleted.");
    return log;
  }

  // A log that is deleted during its export would otherwise be shared with the rest of it as one long gap.
  async function* readLevels(log) {
    for await (const levelsDb of chunks.read(log)) {
      await findLog(log.id);
      yield levelsDb;
    }
  }

  async function countChunks(logs) {
    const count = await chunks.count();
    if (count < BUDGET_CHUNKS) return count;
    // A damaged list that was set aside leaves levels behind which the user has no way to delete.
    await chunks.dropAllBut(logs.map((log) => log.id));
    return chunks.count();
  }

  return {
    ...collection,

    /** Stores a new, empty log if the budget allows one. Resolves to `{ record }` or `{ error }`. */
    begin: explained(async (fields) => {
      const loaded = await collection.load();
      if (loaded.error) return loaded;
      const { records } = collection.getState();
      const error = findBudgetProblem({ logCount: records.length, chunkCount: await countChunks(records) });
      if (error) return { error };
      const record = { id: device.ids.next(), name: nextLogName(records), ...fields };
      return { record, ...(await save(record)) };
    }),

    /** Stores a draft's new levels and then its `figures`, so that a record never claims more than is stored. */
    extend: explained(async (id, draft, figures) => {
      for (const chunk of draft.unsavedChunks()) {
        await chunks.write(id, chunk);
        draft.markSaved(chunk);
      }
      return update(id, figures);
    }),

    rename: (id, name) => update(id, { name }),

    // The levels go first: if the record then stays, the user can see it and delete it again.
    remove: explained((id) => chunks.drop(id).then(() => remove(id))),

    shareCsv: explained(async (id) => {
      const log = await findLog(id);
      const rows = logRows(log, () => readLevels(log));
      return exporter.shareCsv(logFileTitle(log), rows);
    }),
  };
}
