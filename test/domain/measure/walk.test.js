import { formatLandArea, formatMeasurement } from "../../../src/domain/measure/formatMeasurement.js";
import { measureWalk, pointProblem } from "../../../src/domain/measure/walk.js";
import { createNoise } from "../../fakes/physics.js";

const METRE_DEG = 1 / 111_195;
const at = (eastM, northM) => ({ lat: northM * METRE_DEG, lon: eastM * METRE_DEG, accuracyM: 4 });
const HECTARE = [at(0, 0), at(100, 0), at(100, 100), at(0, 100)];

test("the ± of an area is the scatter of walks whose corners are that far off", () => {
  const noise = createNoise(5);
  const shaken = ({ lat, lon }) => ({ lat: lat + 4 * METRE_DEG * noise(), lon: lon + 4 * METRE_DEG * noise() });
  const errors = Array.from({ length: 2000 }, () => measureWalk("gpsArea", HECTARE.map(shaken)).areaSqm - 10_000);
  const scatterSqm = Math.hypot(...errors) / Math.sqrt(errors.length);
  expect(measureWalk("gpsArea", HECTARE).margin / scatterSqm).toBeCloseTo(1, 1);
});

test("results follow the units setting", () => {
  const say = (kind, units) => formatMeasurement({ kind, ...measureWalk(kind, HECTARE) }, units).value;
  expect([say("gpsDistance", "metric"), say("gpsDistance", "imperial")]).toEqual(["300 m", "984 ft"]);
  expect([say("gpsArea", "metric"), say("gpsArea", "imperial")]).toEqual(["10000 m²", "107639 ft²"]);
  expect([formatLandArea(10_000, "metric"), formatLandArea(10_000, "imperial")]).toEqual(["1.00 ha", "2.47 ac"]);
});

test("a walk takes 500 points and no more", () => {
  const points = Array.from({ length: 500 }, (_, index) => at(index, 0));
  expect(pointProblem(points.slice(1), at(0, 9))).toBeNull();
  expect(pointProblem(points, at(0, 9))).toMatch(/500 points at most/);
});
