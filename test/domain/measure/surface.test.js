import { createLens, toAxes } from "../../../src/domain/camera/projection.js";
import { horizonProblem, measureOnSurface } from "../../../src/domain/measure/surface.js";
import { attitudeOf, createRandom } from "../../fakes/physics.js";

const VIEW = { width: 390, height: 844 };
const frameAt = (tiltDeg) => ({
  axes: toAxes(attitudeOf({ headingDeg: 70, tiltDeg })),
  lens: createLens(VIEW, null),
  swayDeg: 0,
  calibrated: false,
});

/** Where a spot on the floor appears, by school trigonometry and none of the app's projection. */
function seen({ heightM, tiltDeg, focalMm = 26 }, [rightM, aheadM]) {
  const focalPx = (VIEW.height * 1.25 * focalMm) / Math.hypot(36, 24);
  const aboveAxis = Math.atan2(aheadM, heightM) - (tiltDeg * Math.PI) / 180;
  const depthM = Math.hypot(aheadM, heightM) * Math.cos(aboveAxis);
  return { x: VIEW.width / 2 + (focalPx * rightM) / depthM, y: VIEW.height / 2 - focalPx * Math.tan(aboveAxis) };
}

const line = (camera, ...spots) => spots.map((spot) => seen(camera, spot));

test.each([0, 30, 60])(
  "a 3-4-5 diagonal is 0.5 m at %p° of tilt, from the height or from a known length",
  (tiltDeg) => {
    const camera = { heightM: 1.3, tiltDeg };
    const diagonal = line(camera, [-0.1, 0.3], [0.2, 0.7]);
    for (const scale of [{ heightM: 1.3 }, { lengthM: 0.297, ends: line(camera, [0, 0.4], [0, 0.697]) }])
      expect(measureOnSurface(frameAt(tiltDeg), scale, [diagonal]).lengthM).toBeCloseTo(0.5, 3);
  },
);

test.each(["height", "known length"])("the ± covers a wrong lens, tilt, height and taps, scaled by %s", (way) => {
  const random = createRandom(3);
  const within = (size) => (2 * random() - 1) * size;
  const tapped = (ends) => ends.map(({ x, y }) => ({ x: x + within(2), y: y + within(2) }));

  const covered = Array.from({ length: 2000 }, () => {
    const tiltDeg = 45 + within(10);
    const camera = { heightM: 1.4 + within(0.05), tiltDeg: tiltDeg + within(1), focalMm: 26 + within(2) };
    const [from, to] = [0, 1].map(() => [within(0.4), 1.8 + within(1)]);
    const known = { lengthM: 0.6, ends: tapped(line(camera, [-0.3, 1.2], [0.3, 1.2])) };
    const scale = way === "height" ? { heightM: 1.4 } : known;
    const { lengthM, marginM } = measureOnSurface(frameAt(tiltDeg), scale, [tapped(line(camera, from, to))]);
    return Math.abs(lengthM - Math.hypot(to[0] - from[0], to[1] - from[1])) / marginM;
  });
  const share = (most) => covered.filter((used) => used <= most).length / covered.length;
  expect(share(1)).toBeGreaterThan(0.95);
  // A ± three times as wide as it need be would pass the line above too.
  expect(share(1 / 3)).toBeLessThan(0.8);
});

test("a point must be 10° below the horizon", () => {
  const centre = { x: 195, y: 422 };
  expect(horizonProblem(frameAt(79.9), centre)).toBeNull();
  for (const tiltDeg of [80.1, 90, 135]) expect(horizonProblem(frameAt(tiltDeg), centre)).toMatch(/horizon/);
});
