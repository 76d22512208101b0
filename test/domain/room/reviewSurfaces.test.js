import { reviewSurfaces } from "../../../src/domain/room/reviewSurfaces.js";
import { reviseSurface, surfaceAreaSqm } from "../../../src/domain/room/surfaces.js";

const wall = (id, widthM) => ({ id, type: "wall", widthM, heightM: 2.5, parentWallId: null });
const door = (parentWallId, widthM, heightM) => ({ id: `${widthM}`, type: "door", widthM, heightM, parentWallId });

test("each wall is followed by its openings, and those of no wall come last", () => {
  const surfaces = [{ ...door(null, 2, 2), doorway: true }, wall("a", 4), wall("b", 3), door("a", 1, 2)];
  expect(reviewSurfaces(surfaces).map(({ name }) => name)).toEqual(["Wall 1", "Door 1", "Wall 2", "Doorway 1"]);
});

test.each([
  ["that fills its wall", [door("a", 2, 2.5000002)], []],
  ["wider than its wall", [door("a", 2.1, 1)], ["Larger than its wall"]],
  ["taller than its wall", [door("a", 0.5, 2.6)], ["Larger than its wall"]],
  ["of no wall that fits one", [door(null, 2.5, 2)], []],
  ["of no wall that fits none", [door(null, 3.5, 2)], ["Larger than any wall"]],
  ["that fits only without its neighbour", [door("a", 1.5, 2), door("a", 1.4, 2)], ["add up to more than the wall"]],
])("an opening %s", (_, openings, expected) => {
  const cautions = reviewSurfaces([wall("a", 2), wall("b", 3), ...openings]).flatMap(({ caution }) => caution ?? []);
  expect(cautions).toEqual(expected.map((text) => expect.stringContaining(text)));
});

test("a sloped wall counts its outline until its size is changed", () => {
  const sloped = { ...wall("a", 3), outlineAreaSqm: 7 };
  expect(surfaceAreaSqm(reviseSurface(sloped, { widthM: 3, heightM: 2.5 }))).toBe(7);
  expect(surfaceAreaSqm(reviseSurface(sloped, { widthM: 4, heightM: 2.5 }))).toBe(10);
});
