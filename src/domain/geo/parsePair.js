import { parseAngle } from "./parseAngle.js";

const MAX_PAIR_LENGTH = 160;
const LIMITS = { lat: 90, lon: 180 };
const NAMES = { lat: "Latitude", lon: "Longitude" };
export const UNREADABLE = `No coordinate found. Enter one such as 48.1417, 11.575 or 48°08'30"N 11°34'30"E.`;

const rangeFault = (axis, angleDeg) =>
  Math.abs(angleDeg) > LIMITS[axis]
    ? `${NAMES[axis]} is out of range: it must be between −${LIMITS[axis]} and ${LIMITS[axis]}.`
    : undefined;

/** Every way to cut the text into two angles. A comma between digits may be a decimal comma or the cut. */
function cuts(text) {
  return [...text.matchAll(/ ?[,;/|] ?| |(?=[+-]|lat|lon)|\b|(?=[nsew]\d)|[nsew](?=\d)/g), ...text.matchAll(/[nsew]/g)]
    .map(({ 0: gap, index }) => {
      const end = index + gap.length;
      const [left, right] = [text.slice(0, /[nsew]/.test(gap) ? end : index), text.slice(end)];
      return {
        first: parseAngle(left.trim()),
        second: parseAngle(right.trim()),
        separated: /[,;/|]/.test(gap),
        inNumber: gap === "" && right[0] === ".",
      };
    })
    .filter(({ first, second, inNumber }) => first && second && !inNumber);
}

/** Whether the text itself shows that the cut lies here. Bare numbers must otherwise fall into equal halves. */
function isEvident({ first, second, separated }) {
  if ((first.axis && second.axis) || (first.marked && second.marked) || second.signed) return true;
  return first.partCount === second.partCount && (separated || first.marked === second.marked);
}

function toPoint({ first, second, separated }) {
  if (first.error ?? second.error) return { error: first.error ?? second.error };
  if (first.axis && first.axis === second.axis) {
    return { error: `That is two ${NAMES[first.axis].toLowerCase()}s. One value needs N or S, the other E or W.` };
  }
  const swapped = first.axis === "lon" || second.axis === "lat";
  if (Boolean(first.axis) !== Boolean(second.axis) && (swapped || !(separated || second.signed))) {
    return { error: "Give both values a letter: N or S for the latitude, E or W for the longitude." };
  }
  const [lat, lon] = swapped ? [second.angleDeg, first.angleDeg] : [first.angleDeg, second.angleDeg];
  const error = rangeFault("lat", lat) ?? rangeFault("lon", lon);
  return error ? { error } : { lat, lon };
}

function explainSingle({ error, axis = "lat", angleDeg }) {
  const other = axis === "lat" ? "longitude" : "latitude";
  return error ?? rangeFault(axis, angleDeg) ?? `That is only one value. Add the ${other}.`;
}

/** The one point among `results`, a refusal if they hold two, and undefined if they hold none. */
export function onlyPoint(results, ambiguity) {
  const [point, ...others] = results.filter((result) => !result.error);
  return others.some(({ lat, lon }) => lat !== point.lat || lon !== point.lon) ? { error: ambiguity } : point;
}

/** Reads plain text that holds a latitude, a longitude and nothing else. */
export function parsePair(text) {
  if (text.length > MAX_PAIR_LENGTH) return { error: UNREADABLE };
  const results = cuts(text).filter(isEvident).map(toPoint);
  const single = parseAngle(text);
  const ambiguity = "That can be read in two ways. Put a comma and a space between latitude and longitude.";
  const point = onlyPoint(results, ambiguity);

  if (!point) return results[0] ?? { error: single ? explainSingle(single) : UNREADABLE };
  // "4,104" may be one number, and "28 09.622" one angle in degrees and minutes.
  const alsoSingle = single && !single.error && /[.,]/.test(text);
  return alsoSingle ? { error: ambiguity } : point;
}
