import { createAppState } from "../../src/state/createAppState.js";
import { createHeadlessDevice } from "../fakes/createHeadlessDevice.js";

const settle = () => new Promise((resolve) => setImmediate(resolve));

/** The app's state with no screen, for logging noise faster than real time. It loads in plain Node. */
export function createNoiseRig(keyValues) {
  const device = createHeadlessDevice({ keyValues });
  const state = createAppState(device);
  return {
    ...state,
    device,
    /** Plays levels a second at a time, and lets the writes that each second causes finish. */
    async hear(levelsDb, flags) {
      for (let from = 0; from < levelsDb.length; from += 10) {
        device.meter.play(levelsDb.slice(from, from + 10), flags);
        await settle();
      }
    },
    /** The app after a kill. */
    restart: () => createNoiseRig(device.keyValues),
    listLogs: () => state.noise.logs.load().then(() => state.noise.logs.getState().records),
    async exportLines(log) {
      const { error } = await state.noise.logs.shareCsv(log.id);
      if (error) throw new Error(error);
      return device.files.shared.at(-1).text.trim().split("\r\n");
    },
  };
}
