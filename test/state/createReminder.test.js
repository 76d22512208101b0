import { createAppState } from "../../src/state/createAppState.js";
import { createFakeDevice } from "../fakes/createFakeDevice.js";

const SITE = { lat: 48.14, lon: 11.58 };
const FIVE_KM_AWAY = { lat: 48.185, lon: 11.58 };
const iso = (time) => new Date(`2027-04-14T${time}+02:00`).toISOString();
const settled = () => new Promise((resolve) => setTimeout(resolve));
let device, state, jobId, now;

/** Starts the app as the phone does for a background event: no screen, and nothing in memory. */
async function launch() {
  const { keyValues, geofence, notifier, permissions } = device;
  device = {
    ...createFakeDevice({ keyValues }),
    geofence,
    notifier,
    permissions,
    clock: { now: () => Date.parse(iso(now)) },
  };
  state = createAppState(device);
  state.reminder.registerHandlers();
  await settled();
}

async function at(time, action) {
  now = time;
  await action();
  await settled();
}

const moveAt = (time, point) => at(time, () => device.geofence.moveTo(point));
const startAt = (time) => at(time, () => state.jobs.startTimer(jobId));
const pressAt = (time, notification = device.notifier.shown[0]) =>
  at(time, () => device.notifier.press(notification, "Stop timer"));
const openAt = (time) => at(time, () => device.lifecycle.setForeground(true));
const sessions = () => device.store.list("sessions");

async function workAndLeave() {
  await startAt("08:00");
  await moveAt("16:02", FIVE_KM_AWAY);
}

beforeEach(async () => {
  device = createFakeDevice();
  await at("07:00", launch);
  await moveAt("07:00", SITE);
  jobId = (await state.jobs.add({ name: "Kitchen", siteLat: SITE.lat, siteLon: SITE.lon })).record.id;
  await state.reminder.switchOn(jobId);
});

test("acceptance check 7: with no screen mounted, the action ends the session at the time of leaving", async () => {
  await startAt("08:00");
  await at("16:01", launch);
  await moveAt("16:02", FIVE_KM_AWAY);
  await at("19:00", launch);
  expect(device.notifier.posted).toMatchObject([
    { title: "Timer still running: Kitchen", body: expect.stringContaining("16:02") },
  ]);

  await pressAt("19:30");
  expect(await sessions()).toEqual([
    { id: expect.any(String), jobId, start: iso("08:00"), end: iso("16:02"), source: "timer", note: "" },
  ]);
  expect([device.geofence.fence, device.notifier.shown]).toEqual([null, []]);
});

test("started 5 km away it is silent; then each departure reminds once, and each return withdraws it", async () => {
  await moveAt("07:30", FIVE_KM_AWAY);
  await startAt("07:30");
  await moveAt("08:00", SITE);
  expect(device.notifier.posted).toEqual([]);

  await moveAt("12:00", FIVE_KM_AWAY);
  await openAt("12:10");
  expect(device.notifier.posted).toHaveLength(1);
  await moveAt("12:40", SITE);
  expect(device.notifier.shown).toEqual([]);

  await moveAt("17:00", FIVE_KM_AWAY);
  expect(device.notifier.posted).toHaveLength(2);
  await pressAt("17:30");
  expect(await sessions()).toMatchObject([{ end: iso("17:00") }]);
});

test("a late press or event from an earlier session leaves the next one alone", async () => {
  await workAndLeave();
  const [[stale], fenceId] = [device.notifier.shown, device.geofence.fence.id];
  await at("16:30", () => state.jobs.stopTimer(stale.data.sessionId));
  await moveAt("17:00", SITE);
  await startAt("17:00");
  await device.geofence.emit({ fenceId, inside: false });
  await pressAt("17:30", stale);
  expect(await sessions()).toMatchObject([{ end: iso("16:30") }, { end: null }]);
  expect(device.notifier.posted).toEqual([stale]);
});

test("moving the site away from the user is no departure", async () => {
  await startAt("08:00");
  await at("09:00", () => state.jobs.update(jobId, { siteLat: FIVE_KM_AWAY.lat }));
  expect(device.geofence.fence).toMatchObject({ ...FIVE_KM_AWAY, radiusM: 100 });
  expect(device.notifier.posted).toEqual([]);
});

test.each([
  ["the setting goes off", () => state.settings.set("remindersOn", false)],
  ["the job's reminder goes off", () => state.jobs.update(jobId, { reminderOn: false })],
  ["the job is deleted", () => state.jobs.remove(jobId)],
  ["a job with no site starts", async () => state.jobs.startTimer((await state.jobs.add({ name: "Loft" })).record.id)],
  ["it is shut down", () => state.reminder.shutDown()],
])("the geofence and the notification go when %s", async (_, action) => {
  await workAndLeave();
  expect(device.notifier.shown).toHaveLength(1);
  await at("17:00", action);
  expect([device.geofence.fence, device.notifier.shown]).toEqual([null, []]);
});

test("a departure while the setting was off is not dated to when it comes back on", async () => {
  await startAt("08:00");
  await at("09:00", () => state.settings.set("remindersOn", false));
  await moveAt("16:00", FIVE_KM_AWAY);
  await at("20:00", () => state.settings.set("remindersOn", true));
  expect([device.geofence.running(), device.notifier.posted]).toEqual([["geofence"], []]);
});

test("a start moved past the departure withdraws the reminder", async () => {
  await workAndLeave();
  const [{ id }] = await sessions();
  await at("18:00", () =>
    state.jobs.saveSession({ id, jobId, startMs: Date.parse(iso("17:00")), endMs: Infinity, note: "" }),
  );
  expect(device.notifier.shown).toEqual([]);
});

test.each(["location", "backgroundLocation", "notifications"])(
  "without %s it is off until that is allowed",
  async (name) => {
    device.permissions.denied = [name];
    await startAt("08:00");
    expect([state.reminder.getState().obstacle, device.geofence.running()]).toEqual([name, []]);
    device.permissions.denied = [];
    await openAt("08:05");
    expect([state.reminder.getState().obstacle, device.geofence.running()]).toEqual([null, ["geofence"]]);
  },
);

test("when storage refuses, it says that the timer still runs, and a second press keeps the time of leaving", async () => {
  await startAt("08:00");
  device.keyValues.faults.write = true;
  await moveAt("16:02", FIVE_KM_AWAY);
  await openAt("17:00");
  await pressAt("18:00");
  expect(device.notifier.shown).toMatchObject([{ body: expect.stringContaining("Not saved") }]);
  device.keyValues.faults.write = false;
  await pressAt("19:00");
  expect(await sessions()).toMatchObject([{ end: iso("16:02") }]);
});

test("a launch that cannot read storage leaves the geofence and the notification in place", async () => {
  await workAndLeave();
  device.keyValues.faults.read = true;
  await at("17:00", launch);
  await openAt("17:00");
  expect([device.geofence.running(), device.notifier.shown.length]).toEqual([["geofence"], 1]);
});

test("a failing geofence is reported and retried, and never holds up the timer", async () => {
  device.geofence.failing = true;
  await startAt("08:00");
  expect([await sessions(), state.reminder.getState().failed]).toMatchObject([[{ end: null }], true]);
  device.geofence.failing = false;
  await openAt("08:05");
  expect([device.geofence.running(), state.reminder.getState().failed]).toEqual([["geofence"], false]);
});

test("shutting down withdraws the notification even if the geofence will not stop", async () => {
  await workAndLeave();
  device.geofence.failing = true;
  expect((await state.reminder.shutDown()).error).toMatch("still watching");
  expect(device.notifier.shown).toEqual([]);
});

test("an event that arrives during a wipe leaves nothing behind", async () => {
  await startAt("08:00");
  const fenceId = device.geofence.fence.id;
  expect(await state.reminder.shutDown()).toEqual({});
  await device.store.wipe();
  await device.geofence.emit({ fenceId, inside: false });
  await at("09:00", () => [state.jobs, state.reminder].forEach((store) => store.reset()));
  expect([device.keyValues.disk.size, device.geofence.fence, device.notifier.shown]).toEqual([0, null, []]);
});
