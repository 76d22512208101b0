import { GeofencingRegionState, startGeofencingAsync } from "expo-location";
import { defineTask, unregisterAllTasksAsync } from "expo-task-manager";

const TASK = "job-site";

export const geofence = {
  /** Watches this circle in place of any other. The phone soon reports which side it is on, and again at each launch. */
  start: ({ id, lat, lon, radiusM }) =>
    startGeofencingAsync(TASK, [{ identifier: id, latitude: lat, longitude: lon, radius: radiusM }]),

  // expo-location's own stop throws when nothing is registered, and on Android once the permission has gone.
  stop: () => unregisterAllTasksAsync(),

  /** `handler` gets `{ fenceId, inside }`. The phone keeps the app alive until it resolves. */
  onCrossing(handler) {
    defineTask(TASK, async ({ data }) => {
      // An error comes with no region, and iOS sends "unknown" as an exit, so the event's type is no guide.
      const { identifier, state = GeofencingRegionState.Unknown } = data?.region ?? {};
      if (state === GeofencingRegionState.Unknown) return;
      await handler({ fenceId: identifier, inside: state === GeofencingRegionState.Inside });
    });
  },
};
