import { createStore } from "zustand/vanilla";
import { createLogDraft } from "../../domain/noise/createLogDraft.js";
import { MAX_LOG_HOURS } from "../../domain/noise/logRules.js";
import { createQueue } from "../../utils/createQueue.js";
import { createLiveLevel } from "./createLiveLevel.js";
import { createNoiseLogs } from "./createNoiseLogs.js";

const SAVE_EVERY_MS = 5000;
const TAG = "noise-log";
const IDLE = { status: "idle", log: null };

/**
 * The noise meter. `log` is the record of the running log, or else of the last one. `status` is "idle", "logging",
 * or "saving" from the stop until storage has all of it. What is stored is at all times a closed log that ends at
 * its last save, so a kill leaves nothing to repair.
 */
export function createNoise(context) {
  const { device, notices, settings } = context;
  const store = createStore(() => IDLE);
  const { begin, extend, remove, ...logs } = createNoiseLogs(context);
  const live = createLiveLevel(context);
  const enqueue = createQueue();
  let run = null;

  async function save() {
    if (!run) return {};
    const result = await extend(run.id, run.draft, run.draft.figures(run.startMs));
    if (!result.error) notices.dismiss(TAG);
    // Said once for each spell of failures. The levels wait in memory for the next try.
    else if (!run.failing) notices.show({ id: TAG, tone: "danger", title: "Noise log", text: result.error });
    run.failing = Boolean(result.error);
    return result;
  }

  function stopListening() {
    run.stops.splice(0).forEach((stop) => stop());
    store.setState({ status: "saving" });
  }

  async function finish() {
    if (!run) return {};
    stopListening();
    run.failing = false;
    const result = await save();
    if (result.error) return result;
    run = null;
    store.setState({ status: "idle" });
    return {};
  }

  // Samples drive the saving and the limit, because Android stops timers while the app is out of view.
  function receive(sample) {
    const { draft } = run;
    if (draft.durationMs() === 0) run.startMs = device.clock.now();
    draft.add(sample);
    store.setState(({ log }) => ({ log: { ...log, ...draft.figures(run.startMs) } }));
    if (draft.isFull()) {
      stopListening();
      notices.show({ tone: "info", text: `The noise log stopped at its limit of ${MAX_LOG_HOURS} hours.` });
      enqueue(finish);
    } else if (draft.durationMs() >= run.nextSaveMs) {
      run.nextSaveMs = draft.durationMs() + SAVE_EVERY_MS;
      enqueue(save);
    }
  }

  async function start() {
    if (store.getState().status === "logging") return {};
    const earlier = await finish();
    if (earlier.error) return earlier;
    const rules = { thresholdDb: settings.get("noiseThresholdDb"), offsetDb: settings.get("noiseOffsetDb") };
    const [draft, startMs] = [createLogDraft(rules), device.clock.now()];
    const { record, error } = await begin({ ...rules, ...draft.figures(startMs) });
    if (error) return { error };
    run = { id: record.id, draft, startMs, nextSaveMs: SAVE_EVERY_MS, failing: false };
    run.stops = [device.meter.watch(receive), device.display.keepAwake(TAG)];
    store.setState({ status: "logging", log: record });
    return {};
  }

  async function removeLog(id) {
    if (run?.id === id) return { error: "Stop this log before you delete it." };
    const result = await remove(id);
    if (!result.error && store.getState().log?.id === id) store.setState(IDLE);
    return result;
  }

  async function shutDown() {
    live.stop();
    await finish();
    run = null;
    notices.dismiss(TAG);
    store.setState(IDLE);
    return {};
  }

  return {
    ...store,
    live,
    logs,
    startLog: () => enqueue(start),
    /** Shows its own error. After one the status stays "saving", and calling it again tries again. */
    stopLog: () => enqueue(finish),
    removeLog: (id) => enqueue(() => removeLog(id)),
    /** Before a wipe: stops the log and the microphone, and gives up what cannot be saved. No write follows it. */
    shutDown: () => enqueue(shutDown),
    reset() {
      logs.reset();
      store.setState(IDLE);
    },
  };
}
