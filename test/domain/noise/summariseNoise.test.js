import { summariseNoise } from "../../../src/domain/noise/summariseNoise.js";
import { steady } from "../../support/sound.js";

test("equal time at 60 and 90 dB averages 87.0, not 75", () => {
  expect(summariseNoise([...steady(60, 5), ...steady(90, 5)], 70)).toMatchObject({
    maxDb: 90,
    avgDb: expect.closeTo(87.0, 1),
    eventCount: 1,
  });
});

test.each([null, -160, NaN, -Infinity])("%s between two levels of 80 is a gap, and the average stays 80", (gap) => {
  expect(summariseNoise([80, gap, 80], 85)).toMatchObject({ maxDb: 80, avgDb: expect.closeTo(80, 6), gapS: 0.1 });
});

test.each([[[]], [[null, null]]])("%j has no maximum and no average", (levelsDb) => {
  expect(summariseNoise(levelsDb, 70)).toMatchObject({ maxDb: null, avgDb: null, eventCount: 0 });
});

test("a level at the threshold is not above it", () => {
  expect(summariseNoise([70], 70).eventCount).toBe(0);
  expect(summariseNoise([70.1], 70).eventCount).toBe(1);
});

describe.each([50, null])("spans with %s between them", (betweenDb) => {
  const eventsWithPause = (pauseS) =>
    summariseNoise([...steady(50, 1), ...steady(80, 2), ...steady(betweenDb, pauseS), ...steady(84, 0.5)], 70).events;

  test("merge when it lasts under a second", () => {
    expect(eventsWithPause(0.9)).toEqual([{ atS: 1, durationS: 3.4, peakDb: 84 }]);
  });

  test("stay apart when it lasts a second", () => {
    expect(eventsWithPause(1)).toEqual([
      { atS: 1, durationS: 2, peakDb: 80 },
      { atS: 4, durationS: 0.5, peakDb: 84 },
    ]);
  });
});
