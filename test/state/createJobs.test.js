import { addJobsSamples } from "../../dev/samples/jobs.js";
import { buildTimesheet } from "../../src/domain/time/timesheet.js";
import { createAppState } from "../../src/state/createAppState.js";
import { createFakeDevice } from "../fakes/createFakeDevice.js";

const ms = (time) => Date.parse(`2027-04-14T${time}Z`);
const iso = (time) => new Date(ms(time)).toISOString();
let device, jobs, kitchen, loft;

const setClock = (time) => void (device.clock.now = () => ms(time));
const stored = (name = "sessions") => createFakeDevice({ keyValues: device.keyValues }).store.list(name);
const draft = (jobId, start, end, fields) => ({
  jobId,
  startMs: ms(start),
  endMs: end ? ms(end) : Infinity,
  note: "",
  ...fields,
});

async function startAt(time, jobId) {
  setClock(time);
  await jobs.startTimer(jobId);
  return (await stored()).at(-1).id;
}

beforeEach(async () => {
  device = createFakeDevice();
  setClock("18:00");
  ({ jobs } = createAppState(device));
  kitchen = (await jobs.add({ name: "Küche; OG" })).record.id;
  loft = (await jobs.add({ name: "=1+1" })).record.id;
});

describe("the timer", () => {
  test("switching jobs is one write, and one that fails leaves the first running", async () => {
    await startAt("08:00", kitchen);
    setClock("10:00");
    device.keyValues.faults.write = true;
    expect((await jobs.startTimer(loft)).error).toMatch("Not saved");
    expect(await stored()).toMatchObject([{ jobId: kitchen, end: null }]);

    device.keyValues.faults.write = false;
    const write = jest.spyOn(device.keyValues, "setItem");
    await jobs.startTimer(loft);
    expect(write).toHaveBeenCalledTimes(1);
    expect(await stored()).toEqual([
      { id: expect.any(String), jobId: kitchen, start: iso("08:00"), end: iso("10:00"), source: "timer", note: "" },
      { id: expect.any(String), jobId: loft, start: iso("10:00"), end: null, source: "timer", note: "" },
    ]);
  });

  test("starts in the same instant leave one session running and every end after its start", async () => {
    await Promise.all([kitchen, kitchen, loft, loft].map(jobs.startTimer));
    const [first, ...others] = await stored();
    expect(others).toMatchObject([{ jobId: loft, start: first.end, end: null }]);
    expect(Date.parse(first.end)).toBeGreaterThan(Date.parse(first.start));
  });

  test("stopping an ended session moves neither its end nor the timer that followed", async () => {
    const first = await startAt("08:00", kitchen);
    await startAt("10:00", loft);
    expect(await jobs.stopTimer(first, ms("11:00"))).toEqual({});
    expect(await stored()).toMatchObject([{ end: iso("10:00") }, { end: null }]);
  });

  test("a clock that was set back makes no negative or overlapping session", async () => {
    const id = await startAt("08:00", kitchen);
    expect((await jobs.stopTimer(id, ms("07:00"))).error).toMatch("clock is behind");
    await jobs.stopTimer(id, ms("09:00"));
    setClock("08:30");
    expect((await jobs.startTimer(kitchen)).error).toMatch("clock is behind");
    await startAt("08:59:58", kitchen);
    expect(await stored()).toMatchObject([{ end: iso("09:00") }, { start: iso("09:00") }]);
  });
});

describe("a session entered by hand", () => {
  beforeEach(() => jobs.saveSession(draft(kitchen, "08:00", "12:00")));

  test.each([
    ["07:00", "08:01", "overlaps another session of this job"],
    ["11:59", "13:00", "overlaps another session of this job"],
    ["09:00", "10:00", "overlaps another session of this job"],
    ["07:00", "13:00", "overlaps another session of this job"],
    ["13:00", "13:00", "end must be later"],
    ["17:00", "18:01", "end is in the future"],
    ["19:00", "20:00", "start is in the future"],
  ])("from %s to %s is refused: %s", async (start, end, reason) => {
    const result = await jobs.saveSession(draft(kitchen, start, end), { overlapConfirmed: true });
    expect(result).toEqual({ error: expect.stringContaining(reason) });
    expect(await stored()).toHaveLength(1);
  });

  test("may touch another, and is saved once when sent twice", async () => {
    await Promise.all([1, 2].map(() => jobs.saveSession(draft(kitchen, "12:00", "13:00"))));
    expect(await stored()).toMatchObject([{}, { start: iso("12:00"), end: iso("13:00"), source: "manual" }]);
  });

  test("follows on from a timer that stopped within the same minute", async () => {
    await jobs.stopTimer(await startAt("13:00:10", kitchen), ms("14:00:40"));
    setClock("18:00");
    expect(await jobs.saveSession(draft(kitchen, "14:00", "15:00"))).toEqual({});
    expect((await stored()).at(-1).start).toBe(iso("14:00:40"));
  });

  test("may not overlap the running timer", async () => {
    await startAt("13:00", kitchen);
    setClock("18:00");
    expect((await jobs.saveSession(draft(kitchen, "14:00", "15:00"))).error).toMatch("still running");
  });

  test("asks before overlapping another job, and not again for a new note", async () => {
    const overlapping = draft(loft, "11:00", "13:00");
    expect(await jobs.saveSession(overlapping)).toEqual({
      error: expect.stringContaining("Küche; OG"),
      canConfirm: true,
    });
    expect(await stored()).toHaveLength(1);
    expect(await jobs.saveSession(overlapping, { overlapConfirmed: true })).toEqual({});
    expect(await jobs.saveSession({ ...overlapping, id: (await stored())[1].id, note: "Boards" })).toEqual({});
    expect(await stored()).toMatchObject([{ jobId: kitchen }, { jobId: loft, note: "Boards" }]);
  });
});

test("an edit neither restarts a session that stopped meanwhile nor brings back a deleted one", async () => {
  const id = await startAt("08:00", kitchen);
  setClock("16:00");
  await jobs.stopTimer(id);
  await jobs.saveSession(draft(kitchen, "07:30", null, { id }));
  expect(await stored()).toMatchObject([{ start: iso("07:30"), end: iso("16:00"), source: "timer" }]);
  await jobs.sessions.remove(id);
  expect((await jobs.saveSession(draft(kitchen, "07:00", "16:00", { id }))).error).toMatch("deleted");
});

test("deleting a job takes its sessions, even one that is being started, and no others", async () => {
  await jobs.saveSession(draft(kitchen, "08:00", "09:00"));
  await jobs.saveSession(draft(loft, "09:00", "10:00"));
  await Promise.all([jobs.remove(kitchen), jobs.startTimer(kitchen)]);
  expect(await stored()).toMatchObject([{ jobId: loft }]);
  expect(await stored("jobs")).toMatchObject([{ id: loft }]);
});

test("archiving stops that job's timer alone, and keeps it from starting", async () => {
  await startAt("08:00", kitchen);
  await jobs.archive(loft);
  expect((await jobs.startTimer(loft)).error).toMatch("archived");
  setClock("09:00");
  await jobs.archive(kitchen);
  expect(await stored()).toMatchObject([{ jobId: kitchen, end: iso("09:00") }]);
});

test("with three jobs stored and a failed read, a fourth is refused and all three survive", async () => {
  await jobs.add({ name: "Fence" });
  device.keyValues.faults.read = true;
  const restarted = createAppState(createFakeDevice({ keyValues: device.keyValues }));
  expect((await restarted.jobs.add({ name: "Porch" })).error).toMatch("could not be read");
  device.keyValues.faults.read = false;
  expect((await stored("jobs")).map((job) => job.name)).toEqual(["Küche; OG", "=1+1", "Fence"]);
});

describe("a timesheet", () => {
  async function share(format) {
    await jobs.saveSession(draft(kitchen, "06:00", "13:30"));
    await jobs.saveSession(draft(loft, "14:00", "15:00"));
    const range = { from: ms("12:00"), to: ms("12:00") };
    await jobs.shareTimesheet(buildTimesheet(await stored("jobs"), await stored(), range), format);
    return device.files.shared[0];
  }

  test("opens in a German spreadsheet with its accents, hours and names intact", async () => {
    device.region.decimalSeparator = ",";
    const { text } = await share("csv");
    expect(text).toMatch(/^\uFEFFStart;End;Job;Hours;/);
    expect(text).toContain(`;"Küche; OG";7,5;`);
    expect(text).toContain(`;"'=1+1";1;`);
  });

  test.each([
    ["US", 612, 792],
    ["CA", 612, 792],
    ["GB", 595, 842],
    [null, 595, 842],
  ])("in region %s is printed on %i by %i points", async (regionCode, widthPt, heightPt) => {
    device.region.regionCode = regionCode;
    const writePdf = jest.spyOn(device.files, "writePdf");
    expect((await share("pdf")).text).toContain(`size: ${widthPt}pt ${heightPt}pt`);
    expect(writePdf.mock.calls[0][2]).toMatchObject({ widthPt, heightPt });
  });
});

test("the samples are 20 jobs and 500 past sessions that do not overlap", async () => {
  await device.store.wipe();
  await addJobsSamples(device);
  const instants = [...(await stored()).flatMap(({ start, end }) => [start, end]), iso("18:00")];
  expect(await stored("jobs")).toHaveLength(20);
  expect(instants).toHaveLength(1001);
  expect(instants).toEqual([...instants].sort());
});
