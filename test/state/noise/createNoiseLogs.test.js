import { addNoiseSamples } from "../../../dev/samples/noise.js";
import { createNoiseRig } from "../../support/noiseRig.js";
import { steady } from "../../support/sound.js";

let rig, noise, device;
const chunkNames = () => device.store.collections("noiseSamples/");

async function record(levelsDb) {
  await noise.startLog();
  await rig.hear(levelsDb);
  await noise.stopLog();
  return noise.getState().log;
}

beforeEach(() => {
  rig = createNoiseRig();
  ({ noise, device } = rig);
});

test("the CSV has the figures, the events and every level, across a clock change", async () => {
  device.clock.now = () => Date.parse("2027-10-31T00:59:59.800Z");
  device.region.decimalSeparator = ",";
  const log = await record([90.54, -160, 90.46, 40]);
  await noise.logs.rename(log.id, "=Küche; OG");

  expect(await rig.exportLines(log)).toEqual([
    `Noise log;"'=Küche; OG"`,
    "Start;2027-10-31 02:59:59;UTC+02:00",
    "End;2027-10-31 02:00:00;UTC+01:00",
    "Length (s);0,4",
    "Not measured (s);0,1",
    "Too loud for the microphone (s);0",
    "Maximum dB(A);90,5",
    "Energy average dB(A);88,7",
    "Threshold dB(A);85",
    "Events;1",
    "Offset (dB);0",
    expect.stringContaining("not a certified meter"),
    "",
    "Event start;Seconds;Peak dB(A);Length (s)",
    "2027-10-31 02:59:59;0;90,5;0,3",
    "",
    "Time;Seconds;dB(A);Note",
    "2027-10-31 02:59:59;0;90,5;",
    "2027-10-31 02:59:59;0,1;;gap",
    "2027-10-31 02:00:00;0,2;90,5;",
    "2027-10-31 02:00:00;0,3;40;",
  ]);
  expect(device.files.shared[0].name).toBe("2027-10-31 0259 Küche OG.csv");
});

test("start-up and the list read no levels and start no microphone", async () => {
  await addNoiseSamples(device);
  const reads = jest.spyOn(device.keyValues, "getItem");
  const restarted = rig.restart();
  expect(await restarted.listLogs()).toHaveLength(1);
  expect(reads.mock.calls).toEqual([["thumbrule:noiseLogs"]]);
  expect(restarted.device.meter.running()).toEqual([]);
});

test("deleting a log takes its levels and no others, and its number is not given out twice", async () => {
  const [first, second] = [await record(steady(50, 70)), await record(steady(60, 1))];
  expect(await noise.removeLog(first.id)).toEqual({});
  expect(await chunkNames()).toEqual([`noiseSamples/${second.id}/0`]);
  await record([]);
  expect((await rig.listLogs()).map((log) => log.name)).toEqual(["Noise log 2", "Noise log 3"]);
});

test("a damaged minute is exported as a gap", async () => {
  const log = await record(steady(60, 130));
  device.keyValues.disk.set(`thumbrule:noiseSamples/${log.id}/1`, "{");
  expect(await rig.exportLines(log)).toEqual(expect.arrayContaining(["Length (s),130", "Not measured (s),60"]));
});

test("a log that cannot be read, or is deleted during its export, is not shared", async () => {
  const log = await record(steady(60, 600));
  device.keyValues.faults.read = true;
  expect((await noise.logs.shareCsv(log.id)).error).toMatch("could not be read");
  device.keyValues.faults.read = false;
  const [shared] = await Promise.all([noise.logs.shareCsv(log.id), noise.removeLog(log.id)]);
  expect(shared).toEqual({ error: "This log has been deleted." });
  expect(device.files.shared).toEqual([]);
});

describe("the budget", () => {
  async function fillWithLevels(logId) {
    const chunk = { id: "levels", tenthsDb: steady(1000, 60) };
    for (let minute = 0; minute < 120 * 60; minute += 1)
      await device.store.put(`noiseSamples/${logId}/${minute}`, chunk);
  }

  test("refuses a log after 120 h, in half of the store, until one is deleted", async () => {
    device.keyValues.faults.capacityBytes /= 2;
    const log = await record([]);
    await fillWithLevels(log.id);
    expect((await noise.startLog()).error).toMatch("keeps 120 hours of logs");
    await noise.removeLog(log.id);
    expect(await noise.startLog()).toEqual({});
  });

  test("is not used up by levels whose log has gone", async () => {
    const log = await record([60]);
    await fillWithLevels("gone");
    expect(await noise.startLog()).toEqual({});
    expect(await chunkNames()).toEqual([`noiseSamples/${log.id}/0`]);
  });

  test("refuses a log after 500", async () => {
    await device.store.put(
      "noiseLogs",
      Array.from({ length: 500 }, (_, index) => ({ id: `${index}`, name: "Drill" })),
    );
    expect((await noise.startLog()).error).toMatch("keeps 500 logs");
  });
});

test("the largest sample log fits a browser's 5.2 million characters beside 1.5 million of other data", async () => {
  await addNoiseSamples(device, 10);
  expect(await chunkNames()).toHaveLength(600);
  expect([...device.keyValues.disk].flat().join("").length).toBeLessThan(3_700_000);
});
