import { quat, vec3 } from "gl-matrix";
import { createHeadingFilter } from "../../src/domain/heading/createHeadingFilter.js";
import { attitudeOf, createMotionSensors, fieldVector } from "../fakes/physics.js";

export const MUNICH_FIELD = { strengthUt: 48.7, dipDeg: 64.4 };

/** Rises from 0 to 1 between two times. */
export const ramp = (tS, fromS, toS) => Math.min(1, Math.max(0, (tS - fromS) / (toS - fromS)));

/**
 * Runs the heading filter on a simulated phone, and returns one `{ tS, errorDeg, ...result }` for each sample.
 * `steel(tS)` adds to the field, `alter(sample)` gives the samples that arrive in its place, and `after` may act.
 */
export function walk({
  seconds,
  hz = 60,
  earth = MUNICH_FIELD,
  pose = () => ({ headingDeg: 40 }),
  steel = () => [0, 0, 0],
  alter = (sample) => sample,
  after,
  noisy,
}) {
  const filter = createHeadingFilter();
  const sense = createMotionSensors();
  filter.setEarthField(earth);

  return Array.from({ length: seconds * hz + 1 }, (_, index) => index / hz).flatMap((tS) => {
    const sample = sense({ tS, noisy, pose: pose(tS), field: vec3.add([], fieldVector(earth), steel(tS)) });
    return [alter(sample)].flat().map((arriving) => {
      const result = filter.update(arriving);
      const [, , z, w] = quat.multiply([], result.attitude, quat.conjugate([], attitudeOf(pose(tS))));
      const step = { ...result, attitude: [...result.attitude], tS, errorDeg: (-2 * Math.atan(z / w) * 180) / Math.PI };
      after?.(step, filter);
      return step;
    });
  });
}

export const worstDeg = (steps, fromS) =>
  Math.max(...steps.filter(({ tS }) => tS >= fromS).map(({ errorDeg }) => Math.abs(errorDeg)));
