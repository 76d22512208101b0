import "./global.css";
import { registerRootComponent } from "expo";
import App from "./App.js";
import { camera } from "./src/device/adapters/camera.js";
import { datePicker } from "./src/device/adapters/datePicker.js";
import { files } from "./src/device/adapters/files.js";
import { geofence } from "./src/device/adapters/geofence.js";
import { gallery } from "./src/device/adapters/gallery.js";
import { haptics } from "./src/device/adapters/haptics.js";
import { notifier } from "./src/device/adapters/notifier.js";
import { meter } from "./src/device/adapters/meter.js";
import { permissions } from "./src/device/adapters/permissions.js";
import { photoFiles } from "./src/device/adapters/photoFiles.js";
import { roomScanner } from "./src/device/adapters/roomScanner.js";
import { sensors } from "./src/device/adapters/sensors.js";
import { store } from "./src/device/adapters/store.js";
import { clock, display, ids, lifecycle, messages, region } from "./src/device/adapters/system.js";
import { viewCapture } from "./src/device/adapters/viewCapture.js";
import { createAppState } from "./src/state/createAppState.js";

const device = {
  camera,
  clock,
  datePicker,
  display,
  files,
  geofence,
  gallery,
  haptics,
  ids,
  lifecycle,
  messages,
  notifier,
  meter,
  permissions,
  photoFiles,
  region,
  roomScanner,
  sensors,
  store,
  viewCapture,
};
const state = createAppState(device);
state.reminder.registerHandlers();

registerRootComponent(function Thumbrule() {
  return <App device={device} state={state} />;
});
