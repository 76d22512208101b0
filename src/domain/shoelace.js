/** The area inside corners of `[x, y]` in metres, taken either way round. The outline closes by itself. */
export function enclosedSqm(corners) {
  const twice = corners.reduce((sum, [x, y], index) => {
    const [xBefore, yBefore] = corners.at(index - 1);
    return sum + xBefore * y - x * yBefore;
  }, 0);
  return Math.abs(twice) / 2;
}
