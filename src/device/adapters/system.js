// The interfaces that are each a single call into the platform.
import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import { AppState, Share } from "react-native";

export const clock = { now: () => Date.now() };

export const ids = { next: () => randomUUID() };

export const messages = { share: (message) => Share.share({ message }) };

export const region = {
  read() {
    const [{ decimalSeparator, regionCode }] = getLocales();
    return { decimalSeparator: decimalSeparator ?? ".", regionCode };
  },
};

// iOS is "inactive" under a permission dialog or Control Centre, with the app still in view.
const isInView = (state) => state !== "background";

export const lifecycle = {
  isForeground: () => isInView(AppState.currentState),
  watch(listener) {
    let foreground = lifecycle.isForeground();
    const subscription = AppState.addEventListener("change", (state) => {
      if (isInView(state) === foreground) return;
      foreground = !foreground;
      listener(foreground);
    });
    return () => subscription.remove();
  },
};

export const display = {
  // Both calls reject on Android once the activity has gone, and with it the display to keep on.
  keepAwake(tag) {
    activateKeepAwakeAsync(tag).catch(() => {});
    return () => void deactivateKeepAwake(tag).catch(() => {});
  },
};
