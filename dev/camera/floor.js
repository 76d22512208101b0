export const PX_PER_M = 100;

// Drawn ten times too large and scaled down, to stay sharp so near the lens.
const OVERSIZE = 10;

/** What lies on the floor under the phone: a slab, with a 2 m board and an A4 sheet to the north. */
export function floorShapes(heightM) {
  const lying = ({ eastM, northM, widthM, depthM, ...look }, layer) => ({
    ...look,
    width: widthM * PX_PER_M * OVERSIZE,
    height: depthM * PX_PER_M * OVERSIZE,
    place: `translate3d(${eastM * PX_PER_M}px, ${heightM * PX_PER_M - layer * 0.02}px, ${-northM * PX_PER_M}px) rotateX(90deg) scale(${1 / OVERSIZE})`,
  });

  return [
    { eastM: 0, northM: 1, widthM: 4, depthM: 5, color: "#A5A39C" },
    { eastM: 0.15, northM: 1.6, widthM: 0.12, depthM: 2, color: "#C99A5B" },
    { eastM: -0.15, northM: 1.1, widthM: 0.21, depthM: 0.297, color: "#FAFAF7" },
  ].map(lying);
}
