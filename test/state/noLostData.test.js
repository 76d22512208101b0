// Random use with failed reads, failed writes, a full store and restarts. ACTIONS=100000 makes the long run.
import { createAppState } from "../../src/state/createAppState.js";
import { createFakeKeyValues } from "../fakes/createFakeKeyValues.js";
import { createFakeNotifier } from "../fakes/createFakeNotifier.js";
import { createHeadlessDevice } from "../fakes/createHeadlessDevice.js";
import { createRandom } from "../fakes/physics.js";

const ACTIONS_PER_PHONE = 500;
const SEEDS = Array.from({ length: Number(process.env.ACTIONS ?? 3000) / ACTIONS_PER_PHONE }, (_, index) => index + 1);
const SITE = { lat: 48.14, lon: 11.58 };
const WALL = { id: "wall", type: "wall", widthM: 4, heightM: 2.5, parentWallId: null };
const settle = () => new Promise(setImmediate);
const idWhere = (collection, fields) =>
  collection.getState().records.find((record) => Object.keys(fields).every((key) => record[key] === fields[key]))?.id;
let stopsFromNotifications = 0;

test.each(SEEDS)("whatever was confirmed as saved is still there, seed %i", async (seed) => {
  const random = createRandom(seed);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const [keyValues, notifier] = [createFakeKeyValues(), createFakeNotifier()];
  // What the user has been told, by "collection id": the fields of a saved record, or null for a deleted one.
  const told = new Map();
  let [device, state, nowMs] = [null, null, Date.parse("2027-01-07T06:00Z")];

  const note = (collection, id, fields) => (result) =>
    result.error || told.set(`${collection} ${id ?? result.record.id}`, fields);
  const anyOf = (collection) =>
    pick([...told.keys()].filter((key) => key.startsWith(collection) && told.get(key)))?.split(" ")[1];
  const runningId = () => idWhere(state.jobs.sessions, { end: null });
  const ended = (id) => ({ ...told.get(`sessions ${id}`), end: expect.any(String) });
  const given = (find, act) => (name) => {
    const found = find();
    return found && act(found, name);
  };

  function restart() {
    const onDisk = new Map(
      [...keyValues.disk].flatMap(([key, text]) =>
        JSON.parse(text).records.map((record) => [`${key.split(":")[1]} ${record.id}`, record]),
      ),
    );
    expect(Object.fromEntries([...told.keys()].map((key) => [key, onDisk.get(key) ?? null]))).toMatchObject(
      Object.fromEntries(told),
    );
    device = { ...createHeadlessDevice({ keyValues }), notifier };
    device.permissions.asked.push("location", "backgroundLocation", "notifications");
    state = createAppState(device);
    state.reminder.registerHandlers();
  }

  const actions = [
    restart,
    () =>
      Object.assign(keyValues.faults, {
        read: random() < 0.15,
        write: random() < 0.15,
        capacityBytes: random() < 0.15 ? 0 : Infinity,
      }),
    (name) => state.places.add({ name, ...SITE }).then(note("places", null, { name })),
    given(
      () => anyOf("places"),
      (id, name) => state.places.update(id, { name }).then(note("places", id, { name })),
    ),
    given(
      () => anyOf("places"),
      (id) => state.places.remove(id).then(note("places", id, null)),
    ),
    (value) => state.settings.set("watermarkText", value).then(note("settings", "watermarkText", { value })),
    async (name) => {
      state.tape.addTyped(2);
      const result = await state.tape.save(name);
      note("measurements", idWhere(state.measurements, { name }), { name })(result);
    },
    async () => {
      const point = { lat: 48 + random(), lon: 11, accuracyM: 4 };
      const points = [...(told.get("walks gpsDistance")?.points ?? []), point];
      await state.walks.addPoint("gpsDistance", point).then(note("walks", "gpsDistance", { points }));
    },
    async (name) => {
      const result = await state.walks.finish("gpsDistance", name);
      const points = told.get("walks gpsDistance")?.points.map(({ lat, lon }) => ({ lat, lon }));
      note("measurements", idWhere(state.measurements, { name }), { name, points })(result);
      note("walks", "gpsDistance", null)(result);
    },
    () => {
      const offsetDeg = pick([1, 2, 3]);
      const [first, second] = [1, -1].map((slopeDeg) => ({ face: "back", anglesDeg: [offsetDeg + slopeDeg, 0] }));
      return state.level.calibrate(first, second).then(note("levelCalibration", "back-x", { offsetDeg }));
    },
    given(
      () => anyOf("jobs"),
      async (jobId, name) => {
        const startMs = nowMs - 30 * 86_400_000;
        const result = await state.jobs.saveSession({ jobId, startMs, endMs: startMs + 60_000, note: name });
        note("sessions", idWhere(state.jobs.sessions, { note: name }), { jobId, note: name })(result);
      },
    ),
    (name) =>
      state.surveys
        .saveSurvey({ ...state.surveys.draftByHand(), name, surfaces: [WALL] })
        .then(note("surveys", null, { name, surfaces: [WALL] })),
    (name) =>
      state.jobs
        .add({ name, siteLat: SITE.lat, siteLon: SITE.lon, reminderOn: true })
        .then(note("jobs", null, { name })),
    given(
      () => anyOf("jobs"),
      (jobId) => state.jobs.startTimer(jobId).then((result) => note("sessions", runningId(), { jobId })(result)),
    ),
    given(runningId, (id) => state.jobs.stopTimer(id).then(note("sessions", id, ended(id)))),
    () => device.geofence.moveTo(SITE).then(() => device.geofence.moveTo({ lat: 49, lon: 12 })),
    given(
      () => notifier.shown[0],
      async (notification) => {
        const id = notification.data.sessionId;
        await notifier.press(notification, "Stop timer");
        if (notifier.shown.length > 0) return;
        told.set(`sessions ${id}`, ended(id));
        stopsFromNotifications += 1;
      },
    ),
    async () => {
      if ((await state.noise.startLog()).error) return;
      device.meter.play([60, 80, 60]);
      await state.noise.stopLog().then(note("noiseLogs", state.noise.getState().log.id, { maxDb: 80 }));
    },
  ];

  restart();
  for (let step = 0; step < ACTIONS_PER_PHONE; step += 1) {
    device.clock.set((nowMs += 120_000));
    await pick(actions)(`Name ${step}`);
    await settle();
  }
  restart();
  expect(told.size).toBeGreaterThan(10);
});

test("the runs reached the background handlers", () => {
  expect(stopsFromNotifications).toBeGreaterThan(0);
});
