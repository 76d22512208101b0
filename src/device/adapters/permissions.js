import notifee, { AuthorizationStatus } from "@notifee/react-native";
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { Camera } from "expo-camera";
import * as Location from "expo-location";
import * as MediaLibrary from "expo-media-library";
import { Linking, Platform } from "react-native";

const isAndroid = Platform.OS === "android";

const fromExpo = ({ granted, canAskAgain, android, ios }) => ({
  granted,
  // Expo takes a dismissed Android dialog for a lasting refusal, and misses "Ask every time" in the settings. A request
  // that Android really blocks is refused at once.
  canAsk: isAndroid || canAskAgain,
  approximate: android?.accuracy === "coarse" || ios?.accuracy === "reduced",
});

// Android has no "not yet asked": it reads as denied until the first request.
const fromNotifee = ({ authorizationStatus }) => ({
  granted: authorizationStatus >= AuthorizationStatus.AUTHORIZED,
  canAsk: isAndroid || authorizationStatus === AuthorizationStatus.NOT_DETERMINED,
});

// Android 11 and later saves photos without a permission. Elsewhere, finding the album needs more than write access.
const photos = async (call) =>
  isAndroid && Platform.Version >= 30 ? { granted: true } : fromExpo(await call(false, []));

const expoPair = (check, request) => ({ check: () => check().then(fromExpo), request: () => request().then(fromExpo) });

const CALLS = {
  camera: expoPair(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  location: expoPair(Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync),
  backgroundLocation: expoPair(Location.getBackgroundPermissionsAsync, Location.requestBackgroundPermissionsAsync),
  microphone: expoPair(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
  photos: {
    check: () => photos(MediaLibrary.getPermissionsAsync),
    request: () => photos(MediaLibrary.requestPermissionsAsync),
  },
  notifications: {
    check: () => notifee.getNotificationSettings().then(fromNotifee),
    request: () => notifee.requestPermission().then(fromNotifee),
  },
};

export const permissions = {
  check: (name) => CALLS[name].check(),
  request: (name) => CALLS[name].request(),
  openSettings: () => Linking.openSettings(),
};
