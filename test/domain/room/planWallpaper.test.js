import * as fc from "fast-check";
import { DEFAULT_ROLL, planWallpaper } from "../../../src/domain/room/planWallpaper.js";

const wall = (widthM, heightM) => ({ type: "wall", widthM, heightM });
const door = (widthM, heightM) => ({ type: "door", widthM, heightM });
const plan = (surfaces, roll) => planWallpaper(surfaces, { ...DEFAULT_ROLL, ...roll });

test("openings come off the area, never below zero, and save no strips", () => {
  expect(plan([wall(4, 2.5), door(0.9, 2)])).toMatchObject({ netAreaSqm: 8.2, strips: 8, rolls: 2 });
  expect(plan([wall(1, 2), door(2, 2)])).toMatchObject({ netAreaSqm: 0, rolls: 1 });
});

test("a 2.74 × 3.62 m room, 2.5 m high, needs 24 strips and 6 rolls, or 8 with trim", () => {
  const walls = [2.74, 3.62, 2.74, 3.62].map((widthM) => wall(widthM, 2.5));
  expect(plan(walls)).toMatchObject({
    strips: 24,
    stripsPerRoll: 4,
    rolls: 6,
    trimmed: { stripsPerRoll: 3, rolls: 8 },
  });
});

test("trim is left unsaid when it costs no roll", () => {
  expect(plan([wall(4, 2.4)]).trimmed).toBeNull();
  expect(plan([wall(1.5, 2.5)]).trimmed).toBeNull();
});

test("strips are cut for the tallest wall plus the repeat", () => {
  expect(plan([wall(4, 2), wall(1, 3)], { patternRepeatM: 0.64 })).toMatchObject({ stripsPerRoll: 2, rolls: 5 });
});

test.each([
  ["roll is too short", [wall(4, 10)], { patternRepeatM: 0.1 }],
  ["Add a wall", [door(1, 2)], {}],
  ["impossible size", [wall(NaN, 2)], {}],
  ["impossible size", [wall(4, 2), door(-1, 2)], {}],
  ["Check the roll", [wall(4, 2)], { rollWidthM: 0 }],
  ["Check the roll", [wall(4, 2)], { patternRepeatM: -0.1 }],
])("refuses with “%s”", (reason, surfaces, roll) => {
  expect(plan(surfaces, roll)).toEqual({ error: expect.stringContaining(reason) });
});

test("an exact fit wastes nothing, and a millimetre more is never ignored", () => {
  const whole = (min, max) => fc.integer({ min, max });
  const sizes = [whole(1, 60), whole(300, 1400), whole(2, 9), whole(1000, 5000), whole(0, 900), whole(0, 1)];
  fc.assert(
    fc.property(...sizes, (strips, widthMm, perRoll, heightMm, repeatMm, overMm) => {
      const result = planWallpaper([wall((strips * widthMm + overMm) / 1000, (heightMm + overMm) / 1000)], {
        rollWidthM: widthMm / 1000,
        rollLengthM: (perRoll * (heightMm + repeatMm)) / 1000,
        patternRepeatM: repeatMm / 1000,
      });
      expect(result).toMatchObject({ strips: strips + overMm, stripsPerRoll: perRoll - overMm });
    }),
    { seed: 1, numRuns: 2000 },
  );
});
