import { createStore } from "zustand/vanilla";
import { createQueue } from "../utils/createQueue.js";

const REFUSED = { granted: false, canAsk: false };

/** What the user has allowed, by permission name: "granted", "approximate" (location only) or "denied". */
export function createPermissions({ device }) {
  const store = createStore(() => ({}));
  // The systems show one permission dialog at a time.
  const enqueue = createQueue();
  const asked = new Set();

  const settle = (name, mayAsk) =>
    enqueue(async () => {
      let answer = await device.permissions.check(name).catch(() => REFUSED);
      if (!answer.granted && answer.canAsk && mayAsk()) {
        asked.add(name);
        answer = await device.permissions.request(name).catch(() => REFUSED);
      }
      const status = !answer.granted ? "denied" : answer.approximate ? "approximate" : "granted";
      store.setState({ [name]: status });
      return status;
    });

  return {
    ...store,
    /** Looks, and never shows a dialog. */
    check: (name) => settle(name, () => false),
    /** For a tool that opens: asks at most once while the app runs, and after that only looks. */
    askOnce: (name) => settle(name, () => !asked.has(name)),
    /** For a control that the user has just pressed: asks whenever the system still allows it. */
    ask: (name) => settle(name, () => true),
  };
}
