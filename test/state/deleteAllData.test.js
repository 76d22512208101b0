import { addSamples } from "../../dev/samples/addSamples.js";
import { createAppState } from "../../src/state/createAppState.js";
import { deleteAllData } from "../../src/state/deleteAllData.js";
import { createFakeDevice } from "../fakes/createFakeDevice.js";

const settle = () => new Promise((resolve) => setTimeout(resolve, 20));
const running = (device) => Object.values(device).flatMap((part) => part.running?.() ?? []);

async function busyApp() {
  const device = createFakeDevice();
  const state = createAppState(device);
  state.reminder.registerHandlers();
  await addSamples(device, 1);
  const { record: job } = await state.jobs.add({ name: "Kitchen", siteLat: 48.14, siteLon: 11.58 });
  await state.reminder.switchOn(job.id);
  await state.jobs.startTimer(job.id);
  await state.noise.startLog();
  await state.photos.take(async () => ({ uri: "file:///cache/Camera/a.jpg", width: 3000, height: 4000 }));
  await state.exporter.shareCsv("Hours", [[["a"]]]);
  await settle();
  expect(running(device)).toEqual(expect.arrayContaining(["geofence", "keepAwake"]));
  expect(await device.gallery.album.list()).toHaveLength(1);
  return { device, state };
}

test("stops the timer, the log and the geofence, and leaves nothing behind", async () => {
  const { device, state } = await busyApp();
  expect(await deleteAllData(device, state)).toEqual([]);
  await settle();
  expect([
    running(device),
    [...device.keyValues.disk],
    [...device.files.written],
    await device.gallery.album.list(),
  ]).toEqual([[], [], [], []]);
  expect(state.jobs.getState().records).toEqual([]);
});

test("a refused album and cache do not stop the wipe, and are named", async () => {
  const { device, state } = await busyApp();
  device.gallery.failing = device.files.failing = true;
  expect(await deleteAllData(device, state)).toEqual([
    expect.stringContaining("album"),
    expect.stringContaining("Exported files"),
  ]);
  expect(device.keyValues.disk.size).toBe(0);
});

test("a refused wipe stops nothing else, and the records still show", async () => {
  const { device, state } = await busyApp();
  device.keyValues.clear = () => Promise.reject(new Error("disk I/O error"));
  expect(await deleteAllData(device, state)).toEqual(["Your records and settings remain."]);
  await settle();
  expect([running(device), await device.gallery.album.list()]).toEqual([[], []]);
  expect(state.jobs.getState().records).toHaveLength(21);
});
