import { createStore } from "zustand/vanilla";

const READOUT_MS = 100;

/** A copy of a fast store for text to read: it follows at once, and then at most ten times a second. */
export function throttleStore(source) {
  const store = createStore(source.getState);
  let resting = false;

  function follow() {
    if (resting || store.getState() === source.getState()) return;
    resting = true;
    setTimeout(() => {
      resting = false;
      follow();
    }, READOUT_MS);
    store.setState(source.getState(), true);
  }

  source.subscribe(follow);
  return store;
}
