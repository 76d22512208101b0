// The drawings' own units, with the centre at 0, 0.
export const EXTENT = 332;
export const RIM = 150;
export const BUBBLE = 19;
export const TARGET = BUBBLE + 4;

/** How far from the centre the bubble floats. The first degree gets the most room, since that is where work is done. */
export function travelOf(slopeDeg) {
  "worklet";
  return 36 * Math.log(1 + slopeDeg);
}
