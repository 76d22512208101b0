import "./global.css";
import { registerRootComponent } from "expo";
import App from "./App.js";
import { camera } from "./src/device/adapters/camera.js";
import { datePicker } from "./src/device/adapters/datePicker.js";
import { files } from "./src/device/adapters/files.js";
import { geofence } from "./src/device/adapters/geofence.js";
import { haptics } from "./src/device/adapters/haptics.js";
import { notifier } from "./src/device/adapters/notifier.js";
import { meter } from "./src/device/adapters/meter.js";
import { permissions } from "./src/device/adapters/permissions.js";
import { sensors } from "./src/device/adapters/sensors.js";
import { store } from "./src/device/adapters/store.js";
import { clock, display, ids, lifecycle, messages, region } from "./src/device/adapters/system.js";
import { createAppState } from "./src/state/createAppState.js";

const device = {
  camera,
  clock,
  datePicker,
  display,
  files,
  geofence,
  haptics,
  ids,
  lifecycle,
  messages,
  notifier,
  meter,
  permissions,
  region,
  sensors,
  store,
};
const state = createAppState(device);
state.reminder.registerHandlers();

registerRootComponent(function Thumbrule() {
  return <App device={device} state={state} />;
});
