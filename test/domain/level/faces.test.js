import { adviseRaise } from "../../../src/domain/level/advice.js";
import { slopeDeg, tiltOf } from "../../../src/domain/level/faces.js";

// A rise of 1 in 10 is 5.7106°.
test.each([
  [[1, 0, 10], "back", [5.7106, 0]],
  [[0, -1, 10], "back", [0, -5.7106]],
  [[1, 0, -10], "screen", [5.7106, 0]],
  [[1, 10, 0], "bottom", [5.7106]],
  [[10, -1, 0], "left", [5.7106]],
  [[-1, -10, 0], "top", [5.7106]],
  [[1, -10, 0], "top", [-5.7106]],
  [[-10, 1, 0], "right", [5.7106]],
])("with up at %j the phone rests on its %s, at %j", (up, face, anglesDeg) => {
  expect(tiltOf(up)).toEqual({ face, anglesDeg: anglesDeg.map((angleDeg) => expect.closeTo(angleDeg, 3)) });
});

test("two axes combine into the true slope, also far from level", () => {
  expect(slopeDeg(tiltOf([3, 4, 5]).anglesDeg)).toBeCloseTo(45, 6);
});

test.each([
  ["back", [1, 0], "Raise the left edge"],
  ["back", [0, -1], "Raise the top edge"],
  ["back", [-1, 1], "Raise the bottom right"],
  ["left", [-1], "Raise the right end"],
])("on its %s at %j: %s", (face, anglesDeg, advice) => {
  expect(adviseRaise({ face, anglesDeg })).toBe(advice);
});
