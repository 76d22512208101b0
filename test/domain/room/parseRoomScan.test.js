import * as fc from "fast-check";
import { parseRoomScan } from "../../../src/domain/room/parseRoomScan.js";
import { netWallAreaSqm } from "../../../src/domain/room/surfaces.js";
import { ATTIC_SCAN, scanned } from "../../fakes/roomScans.js";

const parse = (scan) => parseRoomScan(JSON.stringify(scan));
const holds = (arbitrary, check) => fc.assert(fc.property(arbitrary, check), { seed: 1, numRuns: 500 });

function expectUsable({ surfaces, error }) {
  if (error) return expect(error).toMatch(/^The scan/);
  expect(netWallAreaSqm(surfaces)).toBeLessThan(Infinity);
  const wallIds = surfaces.filter(({ type }) => type === "wall").map(({ id }) => id);
  surfaces.forEach(({ parentWallId }) => expect([null, ...wallIds]).toContain(parentWallId));
}

test("a structure gives each wall and opening once, and no furniture", () => {
  const { surfaces, skippedCount } = parse(ATTIC_SCAN);
  const [first, second] = surfaces.map(({ id }) => id);
  expect(skippedCount).toBe(0);
  expect(surfaces.map(({ id, ...rest }) => rest)).toEqual([
    { type: "wall", widthM: 4, heightM: 2.5, parentWallId: null },
    { type: "wall", widthM: 3, heightM: 2.5, parentWallId: null, outlineAreaSqm: 7 },
    { type: "wall", widthM: 4, heightM: 1.5, parentWallId: null },
    { type: "wall", widthM: 3, heightM: 2.5, parentWallId: null, curved: true },
    { type: "door", widthM: 0.9, heightM: 2, parentWallId: first },
    { type: "door", widthM: 1, heightM: 2, parentWallId: first, doorway: true },
    { type: "window", widthM: 1.2, heightM: 1, parentWallId: second },
  ]);
});

test("an opening of an unknown wall is still deducted, and a surface with no size is counted as skipped", () => {
  const { surfaces, skippedCount } = parse({
    walls: [scanned("wall", "A", [4, 2]), scanned("wall", "B", [0, 2]), null],
    doors: [scanned("door", "D", [1, 2], { parentIdentifier: "gone" })],
  });
  expect([netWallAreaSqm(surfaces), surfaces[1].parentWallId, skippedCount]).toEqual([6, null, 2]);
});

test.each([
  ['{"walls":[', "could not be read"],
  ["null", "could not be read"],
  ['{"walls":[]}', "found no walls"],
])("%s: %s", (text, reason) => expect(parseRoomScan(text).error).toMatch(reason));

test("any text or JSON gives surfaces or an error", () => {
  holds(fc.oneof(fc.string({ unit: "binary" }), fc.json()), (text) => expectUsable(parseRoomScan(text)));
});

test("so does a scan with anything in any field", () => {
  const orJunk = (arbitrary) => fc.oneof({ arbitrary, weight: 4 }, fc.jsonValue({ maxDepth: 2 }));
  const numbers = orJunk(fc.array(orJunk(fc.integer({ min: -1, max: 9 })), { maxLength: 4 }));
  const id = orJunk(fc.constantFrom("A", "B", "__proto__"));
  const item = fc.record({
    identifier: id,
    parentIdentifier: id,
    dimensions: numbers,
    polygonCorners: orJunk(fc.array(numbers, { maxLength: 5 })),
    curve: orJunk(fc.constant(null)),
  });
  const list = orJunk(fc.array(orJunk(item), { maxLength: 5 }));
  holds(fc.record({ walls: list, doors: list, windows: list, openings: list }), (scan) => expectUsable(parse(scan)));
});

test("a megabyte of any repeated text is answered, wherever it sits", () => {
  const frames = [
    (fill) => fill,
    (fill) => `{"walls":[${fill}0]}`,
    (fill) => `{"walls":[{"dimensions":[4,2],"polygonCorners":[${fill}[0,0]]}]}`,
  ];
  const examples = ["[", "9", " ", '{"a":', "[1,2],[2,1],", '{"dimensions":[4,2]},'].map((piece) => [piece]);
  fc.assert(
    fc.property(fc.string({ minLength: 1 }), (piece) => {
      const fill = piece.repeat(Math.ceil(2 ** 20 / piece.length));
      frames.forEach((frame) => expectUsable(parseRoomScan(frame(fill))));
    }),
    { seed: 1, numRuns: 30, examples },
  );
  expect(parse({ ...ATTIC_SCAN, coreModel: "A".repeat(2 ** 20) }).surfaces).toHaveLength(7);
});
