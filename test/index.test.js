// Starts the phone's real entry, with its real adapters, on doubles of the native libraries.
import AsyncStorage from "@react-native-async-storage/async-storage";
import notifee from "@notifee/react-native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { Accelerometer, Magnetometer } from "expo-sensors";
import { defineTask } from "expo-task-manager";
import "./support/nativeRendering.js";
import "../index.js";

jest.mock("../global.css", () => ({}));
jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("@notifee/react-native", () => ({
  __esModule: true,
  default: { onBackgroundEvent: jest.fn(), onForegroundEvent: jest.fn(), cancelNotification: async () => {} },
  AndroidImportance: {},
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-audio", () => ({}));
jest.mock("expo-media-library", () => ({}));
jest.mock("expo-sensors", () => require("./support/expoSensorsDouble.js"));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn(), unregisterAllTasksAsync: async () => {} }));
jest.mock("expo-location", () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
}));

test("index.js registers the background handlers before any screen", () => {
  expect(defineTask).toHaveBeenCalledTimes(1);
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
  expect(AsyncStorage.getItem).not.toHaveBeenCalled();
});

test("the app starts with no sensor on, and its compass reads an iPhone's raw values", async () => {
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);
  const tile = await screen.findByTestId("tool-compass");
  expect(Accelerometer.hasListeners()).toBe(false);

  fireEvent.press(tile);
  await screen.findByText("Location access is off");
  // Face up, with magnetic north off the left edge.
  act(() => {
    Magnetometer.emit({ x: -20, y: 0, z: -44, timestamp: 5 });
    Accelerometer.emit({ x: 0, y: 0, z: -1, timestamp: 5 });
  });
  expect(await screen.findByText("90° E")).toBeOnTheScreen();
  expect(await AsyncStorage.getItem("thumbrule:settings")).toContain('{"id":"lastTool","value":"compass"}');
});
