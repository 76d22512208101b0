// Made-up scans in the shape of RoomPlan's JSON.

/** One wall, door, window, opening or piece of furniture. */
export const scanned = (category, identifier, [width, height, depth = 0], more) => ({
  identifier,
  parentIdentifier: null,
  category: { [category]: {} },
  confidence: { high: {} },
  dimensions: [width, height, depth],
  transform: [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1],
  polygonCorners: [],
  curve: null,
  completedEdges: [],
  story: 0,
  ...more,
});

// A 3 × 2.5 m wall less a corner of 1 × 1 m under the roof: 7 m².
const GABLE = [
  [-1.5, -1.25, 0],
  [1.5, -1.25, 0],
  [1.5, 0.25, 0],
  [0.5, 1.25, 0],
  [-1.5, 1.25, 0],
];

const attic = {
  version: 2,
  story: 0,
  walls: [
    scanned("wall", "W1", [4, 2.5]),
    scanned("wall", "W2", [3, 2.5], { polygonCorners: GABLE }),
    scanned("wall", "W3", [4, 1.5]),
    scanned("wall", "W4", [3, 2.5], { curve: { radius: 3, startAngle: 0, endAngle: 1.05 } }),
  ],
  doors: [scanned("door", "D1", [0.9, 2], { parentIdentifier: "W1", category: { door: { isOpen: false } } })],
  openings: [scanned("opening", "O1", [1, 2], { parentIdentifier: "W1" })],
  windows: [scanned("window", "N1", [1.2, 1], { parentIdentifier: "W2" })],
  floors: [scanned("floor", "F1", [4, 3])],
  objects: [scanned("sofa", "S1", [2.13, 0.83, 0.93]), scanned("table", "T1", [1.23, 0.73, 0.63])],
  sections: [],
};

/** A structure of one room: 30.5 m² of wall, less 5 m² of openings. */
export const ATTIC_SCAN = { ...attic, rooms: [attic] };
