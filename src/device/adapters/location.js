import * as Location from "expo-location";
import { shareStream } from "../../utils/shareStream.js";

// Every lower accuracy hides a minimum movement of 25 to 100 m on Android.
const EVERY_SECOND = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

/** Turns a subscription that arrives later into a stop function that works at once. */
function stoppable(subscribe, listener, onEnd) {
  let stopped = false;
  const unlessStopped = (call) => (value) => stopped || call(value);
  const end = unlessStopped(onEnd);
  const subscribing = subscribe(unlessStopped(listener), end).catch(() => void end());
  return () => {
    stopped = true;
    subscribing.then((subscription) => subscription?.remove());
  };
}

export const isLocationOn = () => Location.hasServicesEnabledAsync().catch(() => false);

export const watchPosition = (listener, onEnd) =>
  stoppable(
    (receive, end) => Location.watchPositionAsync(EVERY_SECOND, receive, end),
    ({ coords, timestamp }) =>
      listener({
        lat: coords.latitude,
        lon: coords.longitude,
        // An unknown accuracy is 0 on Android and negative on iOS.
        accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
        atMs: timestamp,
      }),
    onEnd,
  );

// Shared, since on Android a second subscriber starves the first. The heading itself is wrong near upright.
export const watchHeadingAccuracy = shareStream((emit) =>
  stoppable(
    (receive, end) => Location.watchHeadingAsync(receive, end),
    ({ accuracy }) => emit({ low: accuracy <= 1 }),
    () => emit({ low: false }),
  ),
);
