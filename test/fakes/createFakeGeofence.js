import { distanceM } from "../../src/domain/geo/greatCircle.js";

/**
 * A geofence around `fence` that follows `moveTo`. Like a phone's, it says which side it is on at each registration,
 * and outlives the app: hand it to a second device to restart. Set `failing` to make it throw.
 */
export function createFakeGeofence() {
  let [handler, position, reported] = [null, null, null];

  async function report() {
    if (!geofence.fence || !position || !handler) return;
    const inside = distanceM(geofence.fence, position) <= geofence.fence.radiusM;
    if (inside === reported) return;
    reported = inside;
    await geofence.emit({ fenceId: geofence.fence.id, inside });
  }

  function reportAfresh() {
    reported = null;
    Promise.resolve().then(report);
  }

  async function register(fence) {
    if (geofence.failing) throw new Error("Geofencing not available.");
    geofence.fence = fence;
    reportAfresh();
  }

  const geofence = {
    fence: null,
    failing: false,
    start: register,
    stop: () => register(null),
    onCrossing(next) {
      handler = next;
      reportAfresh();
    },
    /** Resolves once the app has dealt with any crossing. Null is a phone that does not know where it is. */
    moveTo(point) {
      position = point;
      return report();
    },
    emit: (event) => handler(event),
    running: () => (geofence.fence ? ["geofence"] : []),
  };
  return geofence;
}
