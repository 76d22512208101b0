import { createStore } from "../../src/device/createStore.js";
import { createFakeFiles } from "./createFakeFiles.js";
import { createFakeGeofence } from "./createFakeGeofence.js";
import { createFakeGallery } from "./createFakeGallery.js";
import { createFakeKeyValues } from "./createFakeKeyValues.js";
import { createFakeNotifier } from "./createFakeNotifier.js";
import { createFakeMeter } from "./createFakeMeter.js";
import { createFakePermissions } from "./createFakePermissions.js";
import { createFakePhotoFiles } from "./createFakePhotoFiles.js";
import { createFakeSensors } from "./createFakeSensors.js";
import { createFakeSystem } from "./createFakeSystem.js";
import { createFakeViewCapture } from "./createFakeViewCapture.js";

/**
 * The stand-ins that load in plain Node. Hand the same `keyValues` to a second one to restart the app.
 * A stand-in that can be left switched on has `running()`, which names what is on.
 */
export function createHeadlessDevice({ keyValues = createFakeKeyValues() } = {}) {
  return {
    ...createFakeSystem(),
    keyValues,
    store: createStore(keyValues),
    sensors: createFakeSensors(),
    permissions: createFakePermissions(),
    meter: createFakeMeter(),
    files: createFakeFiles(),
    geofence: createFakeGeofence(),
    notifier: createFakeNotifier(),
    gallery: createFakeGallery(),
    photoFiles: createFakePhotoFiles(),
    viewCapture: createFakeViewCapture(),
  };
}
