import { createNoiseRig } from "../../support/noiseRig.js";
import { steady } from "../../support/sound.js";

const lengthS = (log) => (Date.parse(log.end) - Date.parse(log.start)) / 1000;
const running = ({ meter, display }) => [...meter.running(), ...display.running()];

let rig, noise, device, faults;
const storedLogs = () => rig.restart().listLogs();
const noticeTexts = () => rig.notices.getState().shown.map((notice) => notice.text);

beforeEach(() => {
  rig = createNoiseRig();
  ({ noise, device } = rig);
  ({ faults } = device.keyValues);
});

test("a log has the threshold and offset of its start, and shows the figures that it stores", async () => {
  await rig.settings.set("noiseThresholdDb", 70);
  await rig.settings.set("noiseOffsetDb", -2.5);
  await noise.startLog();
  await rig.settings.set("noiseOffsetDb", 20);
  await rig.hear(steady(62.5, 3));
  await rig.hear(steady(92.5, 3), { clipped: true });
  expect(running(device)).toEqual(["microphone", "keepAwake"]);
  const shown = noise.getState().log;

  expect(await noise.stopLog()).toEqual({});
  expect(shown).toMatchObject({ thresholdDb: 70, maxDb: 90, avgDb: 87, eventCount: 1, gapS: 0, clippedS: 3 });
  expect(await storedLogs()).toEqual([shown]);
  expect(running(device)).toEqual([]);
});

test("double taps start and stop one log", async () => {
  await Promise.all([noise.startLog(), noise.startLog()]);
  await rig.hear(steady(50, 1));
  expect(await Promise.all([noise.stopLog(), noise.stopLog()])).toEqual([{}, {}]);
  expect((await storedLogs()).map(lengthS)).toEqual([1]);
});

test("a log starts at its own zero and outlives the live level", async () => {
  noise.live.start();
  await rig.hear(steady(99, 20));
  await noise.startLog();
  noise.live.stop();
  await rig.hear(steady(50, 2));
  expect(noise.getState().log).toMatchObject({ maxDb: 50, gapS: 0 });
  expect(lengthS(noise.getState().log)).toBe(2);
});

test("a kill at any second loses at most ten, and leaves a closed log", async () => {
  await noise.startLog();
  for (let heardS = 1; heardS <= 130; heardS += 1) {
    await rig.hear(steady(60, 1));
    const restarted = rig.restart();
    const [log] = await restarted.listLogs();
    expect(heardS - lengthS(log)).toBeLessThanOrEqual(10);
    const levels = (await restarted.exportLines(log)).filter((line) => line.endsWith(",60,"));
    expect(levels).toHaveLength(lengthS(log) * 10);
  }
});

test("a full 12 h log stops itself, and is stored, reopened and exported within Android's limits", async () => {
  faults.capacityBytes = 6 * 1024 * 1024;
  await noise.startLog();
  // An event every 1.2 s is close to the most that a log can hold.
  await rig.hear(Array.from({ length: 432_100 }, (_, slot) => (slot % 12 === 0 ? 110 : 80)));
  expect(noise.getState().status).toBe("idle");
  expect(running(device)).toEqual([]);
  expect(noticeTexts()).toEqual(["The noise log stopped at its limit of 12 hours."]);

  const restarted = rig.restart();
  const [log] = await restarted.listLogs();
  // 10 × log10((10¹¹ + 11 × 10⁸) / 12) = 99.26
  expect(log).toMatchObject({ maxDb: 110, avgDb: 99.3, eventCount: 36_000, gapS: 0 });
  expect(lengthS(log)).toBe(43_200);
  const lines = await restarted.exportLines(log);
  const samples = lines.slice(lines.indexOf("Time,Seconds,dB(A),Note") + 1);
  expect(samples).toHaveLength(432_000);
  expect(samples.find((line, slot) => !line.endsWith(`,${slot / 10},${slot % 12 ? 80 : 110},`))).toBeUndefined();
});

test("a gap that runs past 12 h ends the log at 12 h", async () => {
  await noise.startLog();
  await rig.hear(steady(60, 10));
  device.meter.skip(20 * 3600);
  await rig.hear(steady(100, 1));
  expect(await storedLogs()).toMatchObject([{ maxDb: 60, avgDb: 60, gapS: 43_190 }]);
  expect(running(device)).toEqual([]);
});

test.each(["write", "read"])("a spell of failed %ss is reported, and loses nothing", async (fault) => {
  await noise.startLog();
  await rig.hear(steady(60, 30));
  faults[fault] = true;
  await rig.hear(steady(70, 150));
  expect(noticeTexts()).toHaveLength(1);
  expect(await noise.stopLog()).toEqual({ error: expect.any(String) });
  expect([noise.getState().status, ...running(device)]).toEqual(["saving"]);

  faults[fault] = false;
  expect(await noise.stopLog()).toEqual({});
  expect(noticeTexts()).toEqual([]);
  const [log] = await storedLogs();
  expect(await rig.restart().exportLines(log)).toEqual(
    expect.arrayContaining(["Length (s),180", "Not measured (s),0"]),
  );
});

test("a failed read of a chunk that does not exist yet does not block the log", async () => {
  await noise.startLog();
  faults.read = true;
  await rig.hear(steady(60, 6));
  faults.read = false;
  expect(await noise.stopLog()).toEqual({});
});

test.each(["write", "read"])("no log starts while %ss fail", async (fault) => {
  faults[fault] = true;
  expect(await noise.startLog()).toEqual({ error: expect.any(String) });
  expect([noise.getState().status, ...running(device)]).toEqual(["idle"]);
});

test("a running log cannot be deleted", async () => {
  await noise.startLog();
  expect(await noise.removeLog(noise.getState().log.id)).toEqual({ error: "Stop this log before you delete it." });
});

test.each([false, true])("nothing is written after a shut-down (writes failing: %s)", async (failing) => {
  noise.live.start();
  await noise.startLog();
  faults.write = failing;
  device.meter.play(steady(60, 70));
  expect(await noise.shutDown()).toEqual({});
  expect(running(device)).toEqual([]);

  faults.write = false;
  await device.store.wipe();
  noise.reset();
  await rig.hear(steady(60, 10));
  await noise.stopLog();
  expect(device.keyValues.disk.size).toBe(0);
  expect([noise.getState().log, noise.logs.getState().records, noticeTexts()]).toEqual([null, [], []]);
});
