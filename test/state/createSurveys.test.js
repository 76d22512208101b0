import { addRoomSamples } from "../../dev/samples/room.js";
import { createAppState } from "../../src/state/createAppState.js";
import { createFakeDevice } from "../fakes/createFakeDevice.js";
import { ATTIC_SCAN } from "../fakes/roomScans.js";

function start() {
  const device = createFakeDevice();
  const state = createAppState(device);
  const { survey } = state.surveys.draftFromScan({ json: JSON.stringify(ATTIC_SCAN) });
  return { device, ...state, attic: { ...survey, name: "Attic" } };
}

test("a survey is one write, with its results and surfaces and no furniture", async () => {
  const { device, surveys, attic } = start();
  const setItem = jest.spyOn(device.keyValues, "setItem");
  await surveys.saveSurvey(attic);

  expect(setItem).toHaveBeenCalledTimes(1);
  const [, text] = setItem.mock.lastCall;
  expect(text).not.toMatch(/sofa|table|2\.13,|1\.23,/);
  expect(JSON.parse(text).records).toEqual([
    {
      id: attic.id,
      name: "Attic",
      source: "scan",
      rollWidthM: 0.53,
      rollLengthM: 10.05,
      patternRepeatM: 0,
      netAreaSqm: 25.5,
      rolls: 7,
      createdAt: expect.stringMatching(/Z$/),
      surfaces: Array(7).fill(expect.objectContaining({ surveyId: attic.id })),
    },
  ]);
});

test("saving twice stores one survey, and a later change keeps its date", async () => {
  const { device, surveys, attic } = start();
  const [, { record }] = await Promise.all([surveys.saveSurvey(attic), surveys.saveSurvey(attic)]);
  device.clock.set("2031-01-01");
  await surveys.saveSurvey({ ...record, rollWidthM: 1 });
  expect(surveys.getState().records).toEqual([{ ...record, rollWidthM: 1, rolls: 4 }]);
});

test("a survey whose roll is too short is not saved", async () => {
  const { device, surveys, attic } = start();
  expect((await surveys.saveSurvey({ ...attic, rollLengthM: 2 })).error).toMatch("too short");
  expect(device.keyValues.disk.size).toBe(0);
});

test.each([{ failure: "failed" }, { failure: "unsupported" }, { json: "{" }])(
  "%j leads to manual entry",
  async (result) => {
    const { device, surveys } = start();
    expect(surveys.draftFromScan(result)).toMatchObject({
      survey: { source: "manual", surfaces: [] },
      warning: expect.stringContaining("Enter the walls by hand"),
    });
    const lastingNo = await device.store.get("settings", "cannotScanRooms");
    expect(Boolean(lastingNo?.value)).toBe(result.failure === "unsupported");
  },
);

test("a draft outlives the app and a failed save, and goes once it is saved", async () => {
  const { device, surveys, attic } = start();
  const afterRestart = () => createFakeDevice({ keyValues: device.keyValues }).store.list("surveyDrafts");
  await surveys.keepDraft(attic, "Add what is missing by hand.");
  device.keyValues.faults.capacityBytes = 0;
  expect((await surveys.saveSurvey(attic)).error).toMatch("Not saved");
  expect(await afterRestart()).toEqual([{ id: attic.id, survey: attic, warning: "Add what is missing by hand." }]);

  device.keyValues.faults.capacityBytes = Infinity;
  await surveys.saveSurvey(attic);
  expect(await afterRestart()).toEqual([]);
});

test("a draft that cannot be kept says so", async () => {
  const { device, surveys, notices, attic } = start();
  device.keyValues.faults.write = true;
  await surveys.keepDraft(attic);
  expect(notices.getState().shown).toMatchObject([{ text: expect.stringContaining("Not saved") }]);
});

test("reset empties the lists and sweeps the scanner's files", async () => {
  const { device, surveys, attic } = start();
  await addRoomSamples(device);
  await surveys.keepDraft(attic);
  await surveys.load();
  expect(surveys.getState().records).toHaveLength(20);
  surveys.reset();
  expect(surveys.drafts.getState().records).toEqual([]);
  expect([surveys.getState().records, device.roomScanner.clearings]).toEqual([[], 1]);
});
