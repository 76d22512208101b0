import { createStore } from "zustand/vanilla";
import { createLens } from "../domain/camera/projection.js";
import { alignPhoto } from "../domain/measure/createHoldTracker.js";
import { horizonProblem } from "../domain/measure/surface.js";
import {
  isPoint,
  nextPoint,
  readTape,
  tapeProblem,
  toMeasurement,
  typedStep,
  withoutKnown,
} from "../domain/measure/tape.js";
import { createQueue } from "../utils/createQueue.js";
import { clamp } from "../utils/numbers.js";
import { createTapeDraft } from "./createTapeDraft.js";

/**
 * The AR tape in progress: its `steps`, the frozen `frame` or null, the `selected` step that a nudge moves, and the
 * `shot` that is being taken, or null. Its lengths are stored as they change; its picture is not.
 */
export function createTape(context, measurements) {
  const { device, settings } = context;
  const store = createStore(() => ({ steps: [], frame: null, selected: null, shot: null }));
  const { getState, setState } = store;
  const enqueue = createQueue();
  const read = () => readTape(getState(), settings.get("tapeHeightM"));

  const draft = createTapeDraft(context, {
    readSegments: () => read().segments,
    onRestore: (segments) => setState(({ steps }) => ({ steps: [...segments, ...steps] })),
  });
  store.subscribe(({ steps }, before) => steps !== before.steps && draft.keep());

  function setSteps(steps, selected = steps.findLast(isPoint) ?? null) {
    const error = tapeProblem(getState().frame, steps);
    if (error) return { error };
    setState({ steps, selected });
    return {};
  }

  const addStep = (step) => setSteps([...getState().steps, step]);
  const mark = ({ x, y }) => addStep({ kind: nextPoint(getState().steps).kind, x, y });

  function dropPicture(steps) {
    const { frame } = getState();
    setState({ steps, frame: null, selected: null, shot: null });
    if (frame) device.photoFiles.discard(frame.uri);
    return {};
  }

  async function freeze({ takePhoto, readHold, view, point }) {
    if (getState().shot || getState().frame) return {};
    const hold = readHold();
    if (!hold) return { error: "The tilt sensor has not answered yet. Try again in a moment." };
    const focalLengthMm = settings.get("focalLengthMm");
    const shot = { axes: hold.axes, lens: createLens(view, focalLengthMm), calibrated: focalLengthMm !== null };
    const tooHigh = horizonProblem(shot, point ?? { x: view.width / 2, y: view.height / 2 });
    if (tooHigh) return { error: tooHigh };

    setState({ shot });
    const photo = await takePhoto().catch(() => null);
    const wanted = getState().shot === shot;
    const { error, ...alignment } = photo
      ? alignPhoto(photo, hold, readHold())
      : { error: "The camera took no picture. Try again." };
    if (photo && (error || !wanted)) device.photoFiles.discard(photo.uri);
    if (!wanted) return {};

    setState({ shot: null, frame: error ? null : { ...shot, ...alignment, uri: photo.uri } });
    if (error) return { error };
    return point ? mark(point) : {};
  }

  function nudge(rightPx, downPx) {
    const { steps, selected, frame } = getState();
    if (!selected) return {};
    const x = clamp(selected.x + rightPx, 0, frame.lens.width);
    const moved = { ...selected, x, y: clamp(selected.y + downPx, 0, frame.lens.height) };
    return setSteps(
      steps.map((step) => (step === selected ? moved : step)),
      moved,
    );
  }

  async function save(name) {
    const measurement = toMeasurement(read());
    if (!measurement) return { error: "There is no length to save yet." };
    const { error } = await measurements.add({ ...measurement, name });
    return error ? { error } : dropPicture([]);
  }

  return {
    ...store,
    /** Brings back the lengths that were unsaved when the app last ended. */
    load: draft.load,
    /** Takes the picture with the attitude of this instant, and marks `point` in it if one is given. */
    freeze,
    mark,
    nudge,
    selectPrevious() {
      const points = getState().steps.filter(isPoint);
      setState({ selected: points.at(points.indexOf(getState().selected) - 1) ?? null });
      return {};
    },
    undo: () => setSteps(getState().steps.slice(0, -1)),
    addTyped: (lengthM) => addStep(typedStep(lengthM)),
    /** The next two points are the ends of something this long. It scales this picture alone, since the hand moves. */
    scaleByKnown: (lengthM) => setSteps([...withoutKnown(getState().steps), { kind: "known", lengthM }]),
    async scaleByHeight(heightM) {
      const saved = await settings.set("tapeHeightM", heightM);
      return saved.error ? saved : setSteps(withoutKnown(getState().steps));
    },
    /** Deletes the picture, and keeps the lengths that were measured in it. */
    unfreeze: () => dropPicture(read().segments),
    save: (name) => enqueue(() => save(name)),
    reset: () => dropPicture([]),
  };
}
