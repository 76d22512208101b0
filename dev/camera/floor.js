export const PX_PER_M = 100;

// Drawn ten times too large and scaled down, to stay sharp so near the lens.
const OVERSIZE = 10;

// Dots to try the tape on, in metres east and north. a to b is 0.2 m, c to d 0.5 m, e to f 1 m, and g to h 2 m.
const MARKS = {
  a: [-0.3, 0.9],
  b: [-0.1, 0.9],
  c: [-0.3, 2.1],
  d: [0.1, 2.4],
  e: [-0.35, 1.1],
  f: [0.45, 1.7],
  g: [0.28, 0.85],
  h: [0.28, 2.85],
};

const dots = Object.entries(MARKS).map(([name, [eastM, northM]]) => ({
  id: `floor-${name}`,
  eastM,
  northM,
  widthM: 0.03,
  depthM: 0.03,
  color: "#C4261A",
  form: "disc",
}));

/** What lies on the floor under the phone: a slab, with a 2 m board, an A4 sheet and the dots to the north. */
export function floorShapes(heightM) {
  const lying = ({ eastM, northM, widthM, depthM, sunkM = 0, ...look }) => ({
    ...look,
    width: widthM * PX_PER_M * OVERSIZE,
    height: depthM * PX_PER_M * OVERSIZE,
    place: `translate3d(${eastM * PX_PER_M}px, ${(heightM + sunkM) * PX_PER_M}px, ${-northM * PX_PER_M}px) rotateX(90deg) scale(${1 / OVERSIZE})`,
  });

  return [
    // Any closer to what lies on it, and the browser draws the slab over some of that.
    { eastM: 0, northM: 1, widthM: 4, depthM: 5, sunkM: 0.05, color: "#A5A39C" },
    { eastM: 0.28, northM: 1.85, widthM: 0.12, depthM: 2, color: "#C99A5B" },
    { eastM: -0.25, northM: 1.65, widthM: 0.21, depthM: 0.297, color: "#FAFAF7" },
    ...dots,
  ].map(lying);
}
