import { geofence } from "../../../src/device/adapters/geofence.js";
import { createFakeGeofence } from "../../fakes/createFakeGeofence.js";

const [ENTER, EXIT] = [1, 2];
const [UNKNOWN, INSIDE, OUTSIDE] = [0, 1, 2];
const FENCE = { id: "first", lat: 48.14, lon: 11.58, radiusM: 150 };
const settled = () => new Promise((resolve) => setTimeout(resolve));

// Both platforms report a region's state on registration, and drop a task that has an event but no definition.
const mockPhone = {
  tasks: new Map(),
  registered: new Map(),
  state: OUTSIDE,
  async report(state) {
    mockPhone.state = state;
    for (const [name, [region]] of mockPhone.registered) {
      const data = { eventType: state === INSIDE ? ENTER : EXIT, region: { ...region, state } };
      if (mockPhone.tasks.has(name)) await mockPhone.tasks.get(name)({ data, error: null });
      else mockPhone.registered.delete(name);
    }
  },
};

jest.mock("expo-task-manager", () => ({
  defineTask: (name, task) => mockPhone.tasks.set(name, task),
  unregisterAllTasksAsync: async () => mockPhone.registered.clear(),
}));
jest.mock("expo-location", () => ({
  GeofencingRegionState: jest.requireActual("expo-location").GeofencingRegionState,
  async startGeofencingAsync(name, regions) {
    mockPhone.registered.set(name, regions);
    mockPhone.report(mockPhone.state);
  },
}));

function onAdapter() {
  mockPhone.registered.clear();
  return { geofence, go: (inside) => mockPhone.report(inside ? INSIDE : OUTSIDE) };
}

function onStandIn() {
  const standIn = createFakeGeofence();
  // 111 m and 167 m from the centre.
  return { geofence: standIn, go: (inside) => standIn.moveTo({ lat: inside ? 48.141 : 48.1415, lon: 11.58 }) };
}

async function watching(setUp) {
  const phone = { ...setUp(), events: [] };
  phone.geofence.onCrossing(async (event) => {
    await settled();
    phone.events.push(event);
  });
  await phone.go(false);
  await phone.geofence.start(FENCE);
  await settled().then(settled);
  return phone;
}

describe.each([
  ["the adapter", onAdapter],
  ["the stand-in", onStandIn],
])("%s", (_, setUp) => {
  test("reports the side at registration and at each crossing, and waits for the handler", async () => {
    const { go, events } = await watching(setUp);
    await go(true);
    await go(false);
    expect(events).toEqual([false, true, false].map((inside) => ({ fenceId: "first", inside })));
  });

  test("watches one circle at a time", async () => {
    const { geofence, go, events } = await watching(setUp);
    await geofence.start({ ...FENCE, id: "second" });
    await go(true);
    expect(events.map((event) => event.fenceId)).toEqual(["first", "second", "second"]);
  });

  test("is silent once stopped, and can be stopped twice", async () => {
    const { geofence, go, events } = await watching(setUp);
    await geofence.stop();
    await geofence.stop();
    await go(true);
    expect(events).toHaveLength(1);
  });
});

test("the adapter registers the circle in the library's terms", async () => {
  await watching(onAdapter);
  expect([...mockPhone.registered.values()]).toEqual([
    [{ identifier: "first", latitude: 48.14, longitude: 11.58, radius: 150 }],
  ]);
});

test("the adapter passes on neither the exit that iOS sends for an unknown state, nor an error", async () => {
  const { events } = await watching(onAdapter);
  await mockPhone.report(UNKNOWN);
  const [task] = mockPhone.tasks.values();
  for (const data of [null, {}]) await task({ data, error: { message: "Geofencing not available." } });
  expect(events).toHaveLength(1);
});
