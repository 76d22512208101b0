import { AppState } from "react-native";
import { lifecycle } from "../../../src/device/adapters/system.js";

test.each([
  ["an iPhone leaves and returns", "active", ["inactive", "background", "active"], [false, true]],
  ["Control Centre opens and closes", "active", ["inactive", "active"], []],
  ["the user opens an app that a geofence started", "background", ["active"], [true]],
])("the lifecycle reports only changes when %s", (_, first, states, expected) => {
  const heard = [];
  AppState.currentState = first;
  lifecycle.watch((foreground) => heard.push(foreground));
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  for (const state of states) {
    AppState.currentState = state;
    onChange(state);
  }
  expect(heard).toEqual(expected);
});
