import { useState } from "react";
import { createStore } from "zustand/vanilla";
import { clamp } from "../utils/numbers.js";

/** A store of one number from 0 to 1 for a finger to drag. Only the parts that read it re-render, and not the caller. */
export default function useFraction() {
  const [fraction] = useState(() => {
    const store = createStore(() => 0);
    const set = (value) => store.setState(clamp(value, 0, 1));
    return { ...store, set, add: (change) => set(store.getState() + change) };
  });
  return fraction;
}
