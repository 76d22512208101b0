import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { createStore } from "../createStore.js";

// iOS keeps values of up to 1,024 characters in one shared file, and a crash while a value shrinks into it loses the
// key. Trailing spaces, which JSON ignores, give every collection an atomically written file of its own.
const MIN_LENGTH = Platform.OS === "ios" ? 1025 : 0;

export const store = createStore({
  ...AsyncStorage,
  setItem: (key, text) => AsyncStorage.setItem(key, text.padEnd(MIN_LENGTH)),
});
