import { createStore } from "zustand/vanilla";
import { Refusal } from "../utils/Refusal.js";

/**
 * One stored collection as a zustand store of `{ records, status }`; status is "loading", "ready" or "failed".
 * `records` changes only after storage has. Writes resolve to `{}` or `{ error }`, with a message for the user.
 */
export function createCollection({ device, notices }, name, title) {
  const store = createStore(() => ({ records: [], status: "loading" }));
  const noticeId = `collection:${name}`;

  function accept(records) {
    store.setState({ records, status: "ready" });
    notices.dismiss(noticeId);
    return {};
  }

  function explain(problem) {
    if (!(problem instanceof Refusal)) throw problem;
    if (problem.kind in cures) {
      store.setState({ status: "failed" });
      notices.show({ id: noticeId, tone: "danger", title, text: problem.message, action: cures[problem.kind] });
    }
    return { error: problem.message };
  }

  const settle = (records) => records.then(accept, explain);
  const load = () => settle(device.store.list(name));
  const setAside = () => device.store.setAside(name, device.ids.next()).then(load, explain).then(notices.report);
  const cures = {
    unreadable: { label: "Try again", run: load },
    damaged: { label: "Set aside", run: setAside },
    newer: undefined,
  };

  return {
    ...store,
    load,
    /** Takes what Store.put takes. A function may throw a Refusal to turn the write down. */
    save: (change) => settle(device.store.put(name, change)),
    /** Changes some fields of one record, if it still exists. */
    update: (id, fields) =>
      settle(
        device.store.put(name, (records) =>
          records.filter((record) => record.id === id).map((record) => ({ ...record, ...fields })),
        ),
      ),
    /** Saves a new record with an id and `createdAt`, and resolves to `{ record }` or `{ error }`. */
    async add(fields) {
      const record = { id: device.ids.next(), ...fields, createdAt: new Date(device.clock.now()).toISOString() };
      const result = await settle(device.store.put(name, record));
      return result.error ? result : { record };
    },
    remove: (which) => settle(device.store.remove(name, which)),
    reset: () => accept([]),
  };
}
