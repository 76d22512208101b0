import { measureWalk, pointProblem } from "../domain/measure/walk.js";
import { createQueue } from "../utils/createQueue.js";
import { Refusal } from "../utils/Refusal.js";
import { createCollection } from "./createCollection.js";

const NO_POINTS = [];
const findWalk = (records, kind) => records.find((walk) => walk.id === kind);

/** The points of the walk of this kind. */
export const pointsOf = (records, kind) => findWalk(records, kind)?.points ?? NO_POINTS;

/** The GPS distance and the GPS area in progress, stored point by point: one record each, with its kind as its id. */
export function createWalks(context, measurements) {
  const { save, remove, update, add, ...collection } = createCollection(context, "walks", "Walk in progress");
  // Finishing takes two writes, and no point may slip in between them.
  const enqueue = createQueue();

  const change = (kind, newPoints) =>
    enqueue(() =>
      save((records) => {
        const points = pointsOf(records, kind);
        // With its id fixed beforehand, a walk that is finished twice is saved once.
        const measurementId = points.length > 0 ? findWalk(records, kind).measurementId : context.device.ids.next();
        return { id: kind, measurementId, points: newPoints(points) };
      }),
    );

  async function finish(kind, name) {
    const loaded = await collection.load();
    if (loaded.error) return loaded;
    const { points = NO_POINTS, measurementId } = findWalk(collection.getState().records, kind) ?? {};
    const result = measureWalk(kind, points);
    if (result.error) return result;

    const corners = points.map(({ lat, lon }) => ({ lat, lon }));
    const saved = await measurements.add({ id: measurementId, kind, name, points: corners, ...result });
    return saved.error ? saved : remove(kind);
  }

  return {
    ...collection,
    addPoint: (kind, { lat, lon, accuracyM }) =>
      change(kind, (points) => {
        const problem = pointProblem(points, { lat, lon });
        if (problem) throw new Refusal(problem);
        return [...points, { lat, lon, accuracyM }];
      }),
    undo: (kind) => change(kind, (points) => points.slice(0, -1)),
    discard: (kind) => enqueue(() => remove(kind)),
    /** Saves the walk as a Measurement, and only then clears it. */
    finish: (kind, name) => enqueue(() => finish(kind, name)),
  };
}
