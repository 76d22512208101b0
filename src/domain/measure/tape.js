// A tape is the list of steps that its user took, so that Undo drops the last. By `kind`:
//   "end"       `{ x, y }`: a point of the frozen picture; each two make a segment
//   "known"     `{ lengthM }`: the length of something in the picture, which gives the scale
//   "knownEnd"  `{ x, y }`: one of that thing's two ends
//   "length"    `{ lengthM, marginM, points }`: a segment that was typed, or measured in an earlier picture
import { horizonProblem, measureOnSurface } from "./surface.js";

const MOST_STEPS = 200;
const LEAST_SPAN_PX = { end: 4, knownEnd: 24 };
const TOO_SHORT = {
  end: "Both ends are on the same spot. Put them further apart.",
  knownEnd: "That is too small in the picture to give a scale. Move closer, or use something longer.",
};

const ofKind = (steps, kind) => steps.filter((step) => step.kind === kind);
const inPairs = (points) => points.flatMap((point, index) => (index % 2 ? [[points[index - 1], point]] : []));

export const isPoint = (step) => step.kind in LEAST_SPAN_PX;
export const withoutKnown = (steps) => steps.filter(({ kind }) => kind !== "known" && kind !== "knownEnd");

/** A typed length has no place on the surface, so it is laid out from the origin. */
export const typedStep = (lengthM) => ({
  kind: "length",
  lengthM,
  marginM: 0,
  points: [0, lengthM].map((x) => ({ x, y: 0, z: 0 })),
});

/** The `kind` of step that the next tap makes, and whether it `closes` a pair. */
export function nextPoint(steps) {
  const kind = ofKind(steps, "known").length > 0 && ofKind(steps, "knownEnd").length < 2 ? "knownEnd" : "end";
  return { kind, closes: ofKind(steps, kind).length % 2 === 1 };
}

/** Why these steps cannot be a tape, or null. */
export function tapeProblem(frame, steps) {
  if (steps.length > MOST_STEPS) return `A tape holds ${MOST_STEPS} points and lengths at most. Save it first.`;
  const cramped = Object.keys(LEAST_SPAN_PX).find((kind) =>
    inPairs(ofKind(steps, kind)).some(([a, b]) => Math.hypot(a.x - b.x, a.y - b.y) < LEAST_SPAN_PX[kind]),
  );
  const problems = steps.filter(isPoint).map((point) => horizonProblem(frame, point));
  return problems.find(Boolean) ?? TOO_SHORT[cramped] ?? null;
}

/**
 * What a tape shows. `scale` is its known length, else the phone's typed `heightM`, else null. `lines` are the
 * picture's pairs of `ends`, measured once there is a scale. `segments` are all that have a length, oldest first,
 * and `total` is their sum, or null while there is none or one still lacks its scale.
 */
export function readTape({ frame, steps }, heightM) {
  const [knownEnds] = inPairs(ofKind(steps, "knownEnd"));
  const known = knownEnds && { lengthM: ofKind(steps, "known")[0].lengthM, ends: knownEnds };
  const scale = known ?? (heightM ? { heightM } : null);

  const pairs = inPairs(ofKind(steps, "end"));
  const lines = pairs.map((ends) => ({ ends, ...(scale && measureOnSurface(frame, scale, [ends])) }));
  const segments = steps
    .map((step) => (step.kind === "length" ? step : scale && lines.find(({ ends }) => ends[1] === step)))
    .filter(Boolean)
    .map(({ lengthM, marginM, points }) => ({ kind: "length", lengthM, marginM, points }));

  // A wrong lens or scale pushes every segment the same way, so their margins add up in full.
  const add = (field) => segments.reduce((sum, segment) => sum + segment[field], 0);
  const whole = segments.length > 0 && (scale || pairs.length === 0);
  return { scale, lines, segments, total: whole ? { lengthM: add("lengthM"), marginM: add("marginM") } : null };
}

/** The Measurement that a reading from readTape would be saved as, or null while it has no total. */
export const toMeasurement = ({ total, segments }) =>
  total && {
    kind: "ar",
    points: segments.flatMap(({ points }) => points),
    valueMeters: total.lengthM,
    areaSqm: null,
    perimeterMeters: null,
    margin: total.marginM,
  };
