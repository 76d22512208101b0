import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

function watchKeyboard(listener) {
  const subscriptions = ["keyboardDidShow", "keyboardDidHide"].map((event) => Keyboard.addListener(event, listener));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** True while the keyboard is up, when a screen has room for little more than its field. */
export default function useIsTyping() {
  return useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
}
