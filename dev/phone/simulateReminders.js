import { afterEachCall } from "./simulateSystem.js";

/** Moves the geofence with the world. The world keeps it and the notification tray over a reload, as a phone would. */
export function simulateReminders({ world, device: { geofence, notifier } }) {
  function locate({ lat, lon, gpsSignal, locationOn, denied, missing }) {
    const allowed = !denied.includes("location") && !denied.includes("backgroundLocation");
    geofence.moveTo(allowed && gpsSignal && locationOn && !missing.includes("gps") ? { lat, lon } : null);
  }

  geofence.fence = world.getState().fence;
  notifier.shown = world.getState().notifications;
  locate(world.getState());
  world.subscribe(locate);

  const keep = () => world.setState({ fence: geofence.fence, notifications: notifier.shown });
  for (const method of ["start", "stop"]) afterEachCall(geofence, method, keep);
  for (const method of ["show", "withdraw", "press"]) afterEachCall(notifier, method, keep);
}
