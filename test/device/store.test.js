import { createStore } from "../../src/device/createStore.js";
import { createAppState } from "../../src/state/createAppState.js";
import { createFakeDevice } from "../fakes/createFakeDevice.js";
import { createFakeKeyValues } from "../fakes/createFakeKeyValues.js";
import { onPlatform } from "../support/onPlatform.js";

const adapterOn = (os) => (keyValues) =>
  onPlatform(os, () => {
    jest.doMock("@react-native-async-storage/async-storage", () => keyValues);
    return require("../../src/device/adapters/store.js").store;
  });

const JOBS = [{ id: "a" }, { id: "b" }, { id: "c" }];
const kind = (name) => expect.objectContaining({ kind: name });

describe.each([
  ["the stand-in", createStore],
  ["Android", adapterOn("android")],
  ["iOS", adapterOn("ios")],
])("the Store on %s", (_, open) => {
  let keyValues, store;
  const stored = () => open(keyValues).list("jobs");

  beforeEach(async () => {
    keyValues = createFakeKeyValues();
    await open(keyValues).put("jobs", JOBS);
    store = open(keyValues);
  });

  test("gets, replaces, removes and wipes", async () => {
    await store.put("jobs", { id: "b", name: "Küche" });
    await store.remove("jobs", "a");
    expect(await stored()).toEqual([{ id: "b", name: "Küche" }, { id: "c" }]);
    expect([await store.get("jobs", "c"), await store.get("jobs", "a")]).toEqual([{ id: "c" }, null]);
    await store.wipe();
    expect([await store.list("jobs"), keyValues.disk.size]).toEqual([[], 0]);
  });

  test("writes made at once all land", async () => {
    await Promise.all(["d", "e", "f"].map((id) => store.put("jobs", { id })));
    expect((await stored()).map(({ id }) => id).join("")).toBe("abcdef");
  });

  test("after a failed read a write is refused, and all three jobs survive", async () => {
    keyValues.faults.read = true;
    await expect(store.put("jobs", { id: "d" })).rejects.toEqual(kind("unreadable"));
    keyValues.faults.read = false;
    expect(await store.list("jobs")).toEqual(JOBS);
  });

  test("a null after a failed read is no success", async () => {
    keyValues.faults.read = true;
    await expect(store.list("jobs")).rejects.toEqual(kind("unreadable"));
    keyValues.faults.read = false;
    keyValues.disk.clear();
    await expect(store.put("jobs", { id: "d" })).rejects.toEqual(kind("unreadable"));
  });

  test("a failed write leaves memory and storage as they were", async () => {
    keyValues.faults.write = true;
    await expect(store.remove("jobs", "a")).rejects.toEqual(kind("unwritable"));
    expect([await store.list("jobs"), await stored()]).toEqual([JOBS, JOBS]);
  });

  test("a value that Android could not read back is refused, by its bytes", async () => {
    await expect(store.put("jobs", { id: "d", note: "ü".repeat(1_000_000) })).rejects.toEqual(kind("tooLarge"));
    expect(await stored()).toEqual(JOBS);
  });

  test.each([
    ['{"version":1,"records":[{"id":"a"', "damaged"],
    ['{"version":1,"records":[null]}', "damaged"],
    ['{"version":2,"rows":{}}', "newer"],
  ])("%s is never overwritten", async (text, problem) => {
    await keyValues.setItem("thumbrule:jobs", text);
    await expect(store.put("jobs", { id: "d" })).rejects.toEqual(kind(problem));
    expect(keyValues.disk.get("thumbrule:jobs")).toBe(text);
  });
});

test("a write that iOS keeps in memory although the disk refused it is taken back", async () => {
  const keyValues = createFakeKeyValues();
  await createStore(keyValues).put("jobs", JOBS);
  const setItem = (key, text) => keyValues.setItem(key, text).then(() => Promise.reject(new Error("disk full")));
  await expect(createStore({ ...keyValues, setItem }).put("jobs", { id: "d" })).rejects.toEqual(kind("unwritable"));
  expect(await createStore(keyValues).list("jobs")).toEqual(JOBS);
});

test("damaged text gets a notice whose action sets it aside, whole, and lets saving carry on", async () => {
  const device = createFakeDevice({ keyValues: createFakeKeyValues(new Map([["thumbrule:places", "{broken"]])) });
  const { places, notices } = createAppState(device);
  expect((await places.add({ name: "Gate" })).error).toMatch("damaged");

  await notices.getState().shown[0].action.run();
  expect(await places.add({ name: "Gate" })).toMatchObject({ record: { name: "Gate" } });
  expect([...device.keyValues.disk.values()]).toContain("{broken");
  expect(notices.getState().shown).toEqual([]);
});
