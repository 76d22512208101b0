import { createFakeCamera } from "./createFakeCamera.js";
import { createFakeRoomScanner } from "./createFakeRoomScanner.js";
import { createHeadlessDevice } from "./createHeadlessDevice.js";

/** A whole device of stand-ins: the headless ones, and those that draw. */
export const createFakeDevice = (options) => ({
  ...createHeadlessDevice(options),
  camera: createFakeCamera(),
  roomScanner: createFakeRoomScanner(),
  datePicker: { Picker: ({ value, inSheet }) => inSheet(null, value) },
});
