import { createCollection } from "./createCollection.js";
import { createTape } from "./createTape.js";
import { createWalks } from "./createWalks.js";

/** The Measure hub's three stores: the saved results, and the tape and walks that lead to them. */
export function createMeasuring(context) {
  const measurements = createCollection(context, "measurements", "Saved measurements");
  return { measurements, tape: createTape(context, measurements), walks: createWalks(context, measurements) };
}
