import { createQueue } from "../utils/createQueue.js";
import { Refusal } from "../utils/Refusal.js";

const FORMAT_VERSION = 1;
const PREFIX = "thumbrule:";
// Android writes a larger value without complaint, but can never read it back.
const MAX_VALUE_BYTES = 1_900_000;

const PROBLEMS = {
  unreadable: "The saved data could not be read, so it is locked against changes. Try again, or restart Thumbrule.",
  damaged: "The saved data is damaged. Set it aside to carry on with an empty list; it stays on the phone.",
  newer: "The saved data is from a newer Thumbrule and was left untouched. Update the app to open it.",
  tooLarge: "Not saved: this list is full. Export what you need, delete old entries, then try again.",
  unwritable: "Not saved: the phone refused the write. Free some storage space, then try again.",
};
const refuse = (kind) => new Refusal(PROBLEMS[kind], kind);

function decode(text) {
  let stored;
  try {
    stored = JSON.parse(text);
  } catch {
    throw refuse("damaged");
  }
  if (stored?.version > FORMAT_VERSION) throw refuse("newer");
  const whole =
    stored?.version === FORMAT_VERSION &&
    Array.isArray(stored.records) &&
    stored.records.every((record) => typeof record?.id === "string");
  if (!whole) throw refuse("damaged");
  return stored.records;
}

const encode = (records) => JSON.stringify({ version: FORMAT_VERSION, records });
const isTooLarge = (text) =>
  text.length * 3 > MAX_VALUE_BYTES && new TextEncoder().encode(text).length > MAX_VALUE_BYTES;

/**
 * The Store: collections of records with string ids, one key each, on anything shaped like AsyncStorage.
 * Every call goes through one queue and rejects with a Refusal. A write first reads its collection, so one that
 * cannot be read takes no write. A collection with "/" in its name is a chunk of bulk data and is not held in memory.
 */
export function createStore(keyValues) {
  const enqueue = createQueue();
  const held = new Map();
  const failedReads = new Set();

  function hold(collection, records) {
    if (!collection.includes("/")) held.set(collection, records);
    return records;
  }

  async function readText(collection) {
    const text = await keyValues.getItem(PREFIX + collection).catch(() => {
      failedReads.add(collection);
      return null;
    });
    // After a failed read iOS forgets the key and answers null, which must not pass for an empty collection.
    if (text === null && failedReads.has(collection)) throw refuse("unreadable");
    failedReads.delete(collection);
    return text;
  }

  async function read(collection) {
    if (held.has(collection)) return held.get(collection);
    const text = await readText(collection);
    return hold(collection, text === null ? [] : decode(text));
  }

  const orRefuse = (writing) => writing.catch(() => Promise.reject(refuse("unwritable")));

  async function rewrite(collection, change) {
    const before = await read(collection);
    const after = change(before);
    if (after === before) return before;
    const text = encode(after);
    if (isTooLarge(text)) throw refuse("tooLarge");
    try {
      await keyValues.setItem(PREFIX + collection, text);
    } catch {
      // iOS changes its in-memory copy even when the disk refuses, and would serve that until a restart.
      await keyValues.setItem(PREFIX + collection, encode(before)).catch(() => {});
      throw refuse("unwritable");
    }
    return hold(collection, after);
  }

  function upsert(current, change) {
    const records = [typeof change === "function" ? change(current) : change].flat();
    if (records.length === 0) return current;
    const unplaced = new Map(records.map((record) => [record.id, record]));
    const kept = current.map((record) => {
      const replacement = unplaced.get(record.id);
      if (replacement) unplaced.delete(record.id);
      return replacement ?? record;
    });
    return [...kept, ...unplaced.values()];
  }

  async function drop(collections) {
    if (collections.length === 0) return;
    await orRefuse(keyValues.multiRemove(collections.map((collection) => PREFIX + collection)));
    for (const collection of collections) {
      held.delete(collection);
      failedReads.delete(collection);
    }
  }

  return {
    list: (collection) => enqueue(() => read(collection)),

    get: (collection, id) => enqueue(async () => (await read(collection)).find((record) => record.id === id) ?? null),

    /**
     * Adds or replaces a record, or several, in one write, and resolves to the whole collection. `change` may be a
     * function of the current records: it runs inside the queue, so nothing can come between its check and the write.
     */
    put: (collection, change) => enqueue(() => rewrite(collection, (current) => upsert(current, change))),

    /** Removes the record with this id, or all that pass this test, and resolves to the rest. */
    remove(collection, which) {
      const goes = typeof which === "function" ? which : (record) => record.id === which;
      return enqueue(() =>
        rewrite(collection, (current) => (current.some(goes) ? current.filter((record) => !goes(record)) : current)),
      );
    },

    /** The names of the stored collections that begin with `start`. */
    collections: (start) =>
      enqueue(async () => {
        const keys = await keyValues.getAllKeys().catch(() => Promise.reject(refuse("unreadable")));
        return keys.filter((key) => key.startsWith(PREFIX + start)).map((key) => key.slice(PREFIX.length));
      }),

    /** Deletes whole collections, unread. */
    drop: (collections) => enqueue(() => drop(collections)),

    /** Moves damaged text to a key of its own, so that the collection can start again empty. */
    setAside: (collection, suffix) =>
      enqueue(async () => {
        if (held.has(collection)) return;
        const text = await readText(collection);
        if (text === null) return;
        await orRefuse(keyValues.setItem(`${PREFIX}damaged/${collection}/${suffix}`, text));
        await drop([collection]);
      }),

    wipe: () =>
      enqueue(async () => {
        await orRefuse(keyValues.clear());
        held.clear();
        failedReads.clear();
      }),
  };
}
