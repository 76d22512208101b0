import { createStore } from "zustand/vanilla";

/** Messages shown over whichever screen is open. */
export function createNotices() {
  const store = createStore(() => ({ shown: [] }));
  const without = (id) => store.getState().shown.filter((notice) => notice.id !== id);

  /** `tone` is a Banner's. A notice stays until it is dismissed, unless it is `brief`. The same `id` replaces it. */
  const show = ({ text, id = text, ...rest }) => store.setState({ shown: [...without(id), { id, text, ...rest }] });

  return {
    ...store,
    show,
    dismiss(id) {
      if (store.getState().shown.some((notice) => notice.id === id)) store.setState({ shown: without(id) });
    },
    /** Says briefly that something worked. */
    confirm: (text) => show({ id: "confirmation", text, tone: "good", brief: true }),
    /** Shows the `error` of an action's result, for actions with no form to show it in. Passes the result on. */
    report(result) {
      if (result.error) show({ text: result.error, tone: "danger" });
      return result;
    },
    reset: () => store.setState({ shown: [] }),
  };
}
