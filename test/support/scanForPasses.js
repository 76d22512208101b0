import { angleBetweenDeg, toVector } from "../../src/domain/directions.js";
import { skyPosition } from "../../src/domain/sky/skyPosition.js";

/** The plain way to find passes: look at every minute, and keep each closest approach within `withinDeg`. */
export function scanForPasses(body, direction, fromMs, toMs, observer, withinDeg = 1) {
  const wanted = toVector(direction);
  const missAt = (atMs) => angleBetweenDeg(wanted, toVector(skyPosition(body, atMs, observer)));
  const passes = [];
  let [beforeDeg, missDeg] = [missAt(fromMs - 60_000), missAt(fromMs)];
  for (let atMs = fromMs; atMs < toMs; atMs += 60_000) {
    const afterDeg = missAt(atMs + 60_000);
    if (missDeg <= withinDeg && missDeg < beforeDeg && missDeg <= afterDeg) passes.push({ atMs, missDeg });
    beforeDeg = missDeg;
    missDeg = afterDeg;
  }
  return passes;
}
