import { createStore } from "../../src/device/createStore.js";
import { createFakeCamera } from "./createFakeCamera.js";
import { createFakeFiles } from "./createFakeFiles.js";
import { createFakeGeofence } from "./createFakeGeofence.js";
import { createFakeGallery } from "./createFakeGallery.js";
import { createFakeKeyValues } from "./createFakeKeyValues.js";
import { createFakeNotifier } from "./createFakeNotifier.js";
import { createFakeMeter } from "./createFakeMeter.js";
import { createFakePermissions } from "./createFakePermissions.js";
import { createFakePhotoFiles } from "./createFakePhotoFiles.js";
import { createFakeRoomScanner } from "./createFakeRoomScanner.js";
import { createFakeSensors } from "./createFakeSensors.js";
import { createFakeSystem } from "./createFakeSystem.js";
import { createFakeViewCapture } from "./createFakeViewCapture.js";

/**
 * A whole device of stand-ins. Hand the same `keyValues` to a second one to restart the app.
 * A stand-in that can be left switched on has `running()`, which names what is on.
 */
export function createFakeDevice({ keyValues = createFakeKeyValues() } = {}) {
  return {
    ...createFakeSystem(),
    keyValues,
    store: createStore(keyValues),
    sensors: createFakeSensors(),
    permissions: createFakePermissions(),
    camera: createFakeCamera(),
    meter: createFakeMeter(),
    roomScanner: createFakeRoomScanner(),
    files: createFakeFiles(),
    geofence: createFakeGeofence(),
    notifier: createFakeNotifier(),
    gallery: createFakeGallery(),
    photoFiles: createFakePhotoFiles(),
    viewCapture: createFakeViewCapture(),
    datePicker: { Picker: ({ value, inSheet }) => inSheet(null, value) },
  };
}
