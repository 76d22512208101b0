import { extendTrace, tracePaths } from "../../../src/domain/noise/trace.js";
import { steady } from "../../support/sound.js";

test("the trace keeps half a minute, with skipped time as gaps", () => {
  expect(extendTrace([50], 2, 60)).toEqual([50, null, null, 60]);
  expect(extendTrace([50], 1e9, 60)).toEqual([...steady(null, 29.9), 60]);
});

test("the line breaks at a gap, which gets a band, and stays inside the graph", () => {
  expect(tracePaths([30, 140, null, 10], 300, 110)).toMatchObject({
    line: "M0 0M296.0 100.0L297.0 0.0H298.0M299.0 110.0H300.0",
    gaps: "M0 0M298.0 0H299.0V110H298.0Z",
  });
});
