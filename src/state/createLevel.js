import { createStore } from "zustand/vanilla";
import { solveCalibration, storedOffsetsDeg, toCalibrationRecords } from "../domain/level/calibration.js";
import { createLevelFilter } from "../domain/level/createLevelFilter.js";
import { createLevelReadout } from "../domain/level/createLevelReadout.js";
import { createRestingReader } from "../domain/level/createRestingReader.js";
import { isGravity, lessOffsets } from "../domain/level/faces.js";
import { createTurnTracker } from "../domain/level/turn.js";
import { createCollection } from "./createCollection.js";

const REST_PATIENCE_MS = 10_000;
const RESTLESS = { error: "The phone did not come to rest. Put it on something firm, then try again." };
const INTERRUPTED = { error: "The reading was interrupted. Take it again." };

/**
 * The level. `readout` holds the figures on show, or null while there are none. `zeros` holds the temporary offsets
 * by face, in memory only. The permanent ones are the `calibration` collection.
 */
export function createLevel(context) {
  const { device } = context;
  const store = createStore(() => ({ readout: null, zeros: {} }));
  const calibration = createCollection(context, "levelCalibration", "Level calibration");
  const clearZero = () => store.setState({ zeros: {} });
  let calibrated = null;
  let reading = null;
  let turn = null;

  function endReading(result) {
    clearTimeout(reading?.timer);
    reading?.resolve(result);
    reading = null;
  }

  // The gyroscope and magnetometer run only while calibrating, since the level itself needs neither.
  function followTurn() {
    const { update, mark } = createTurnTracker();
    return { mark, stop: device.sensors.watchMotion(update) };
  }

  function cancelReading() {
    endReading(INTERRUPTED);
    turn?.stop();
    turn = null;
  }

  // A zero is relative to the calibration under it, so it goes when that changes.
  function afterChange(result) {
    if (!result.error) clearZero();
    return result;
  }

  return {
    ...store,
    calibration,

    /** Runs the sensor until the returned function is called. `onTilt` gets every sample, less both offsets. */
    start(onTilt) {
      const follow = createLevelFilter();
      const read = createLevelReadout();
      const stop = device.sensors.watchAcceleration((sample) => {
        if (!isGravity(sample.accel)) return;
        const resting = reading?.feed(sample);
        if (resting) endReading({ tilt: { ...resting, ...turn.mark() } });

        const raw = follow(sample);
        calibrated = lessOffsets(raw, storedOffsetsDeg(calibration.getState().records, raw.face));
        const tilt = lessOffsets(calibrated, store.getState().zeros[raw.face]);
        onTilt(tilt);

        const readout = read(sample.tS, tilt);
        if (readout) store.setState({ readout });
        if (readout?.arrived && !reading) device.haptics.tick();
      });
      return () => {
        stop();
        cancelReading();
        calibrated = null;
        store.setState({ readout: null });
      };
    },

    /** The tilt now, with no temporary zero taken off, or null. */
    peek: () => calibrated,
    /** Makes the present tilt, or one from `peek`, read as zero on its face. */
    zeroHere(tilt) {
      const zero = tilt ?? calibrated;
      if (zero) store.setState(({ zeros }) => ({ zeros: { ...zeros, [zero.face]: zero.anglesDeg } }));
    },
    clearZero,

    /**
     * Waits for the phone to rest, and resolves to its uncorrected `{ tilt }` or to `{ error }`. It also follows how the
     * phone is turned from one reading to the next, until `cancelReading`.
     */
    takeReading: () =>
      new Promise((resolve) => {
        endReading(INTERRUPTED);
        turn ??= followTurn();
        const timer = setTimeout(() => endReading(RESTLESS), REST_PATIENCE_MS);
        reading = { feed: createRestingReader(), resolve, timer };
      }),
    cancelReading,

    /** Saves what two readings show, and resolves to what solveCalibration returns. */
    async calibrate(first, second) {
      const solved = solveCalibration(first, second);
      if (solved.error) return solved;
      const saved = afterChange(await calibration.save(toCalibrationRecords(solved)));
      return saved.error ? saved : solved;
    },
    resetCalibration: () => calibration.remove(() => true).then(afterChange),

    reset() {
      calibration.reset();
      clearZero();
    },
  };
}
