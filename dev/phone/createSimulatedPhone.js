import { createStore } from "zustand/vanilla";
import { createFakeDevice } from "../../test/fakes/createFakeDevice.js";
import { createFakeKeyValues } from "../../test/fakes/createFakeKeyValues.js";
import { createSimulatedCamera } from "../camera/createSimulatedCamera.js";
import { addSamples } from "../samples/addSamples.js";
import { simulatePhotos } from "../photos/simulatePhotos.js";
import BrowserDatePicker from "./BrowserDatePicker.js";
import { BrowserDisk } from "./BrowserDisk.js";
import { createHand } from "./createHand.js";
import { createSimulatedMeter } from "./createSimulatedMeter.js";
import { createSimulatedRoomScanner } from "./createSimulatedRoomScanner.js";
import { createWorld } from "./createWorld.js";
import { simulateGps } from "./simulateGps.js";
import { simulateMotion } from "./simulateMotion.js";
import { simulateReminders } from "./simulateReminders.js";
import { simulateSystem } from "./simulateSystem.js";

/** The test stand-ins, driven by a simulated world. The dev page exposes it as `window.phone`. */
export function createSimulatedPhone() {
  const world = createWorld();
  const device = createFakeDevice({ keyValues: createFakeKeyValues(new BrowserDisk()) });
  // What has left the app, for the panel to show: `{ text, href? }`.
  const outbox = createStore(() => ({ items: [] }));

  const phone = {
    world,
    device,
    outbox,
    hand: createHand(world),
    post: (item) => outbox.setState(({ items }) => ({ items: [item, ...items] })),
    set: ({ now, ...rest }) => world.setState(now ? { ...rest, clockOffsetMs: Date.parse(now) - Date.now() } : rest),
    addSamples: (scale) => addSamples(device, scale),
    /** Names everything that the app has switched on. */
    running: () => Object.values(device).flatMap((part) => part.running?.() ?? []),
  };

  device.camera = createSimulatedCamera(phone);
  device.meter = createSimulatedMeter(phone);
  device.roomScanner = createSimulatedRoomScanner(phone);
  device.datePicker = { Picker: BrowserDatePicker };
  simulateSystem(phone);
  simulateGps(phone);
  simulateReminders(phone);
  simulatePhotos(phone);
  return { ...phone, ...simulateMotion(phone) };
}
