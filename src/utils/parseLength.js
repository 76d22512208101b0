import { decimalValue, plainText } from "./typedText.js";
import { FOOT_M, formatDistance, formatLength, INCH_M, MILE_M } from "./units.js";

const UNITS = [
  [/^(mm|millimet(er|re)s?)$/, 0.001],
  [/^(cm|centimet(er|re)s?)$/, 0.01],
  [/^(m|met(er|re)s?)$/, 1],
  [/^(km|kilomet(er|re)s?)$/, 1000],
  [/^("|in|inch|inches)$/, INCH_M],
  [/^('|ft|foot|feet)$/, FOOT_M],
  [/^(yds?|yards?)$/, 3 * FOOT_M],
  [/^(mi|miles?)$/, MILE_M],
];
// The unit of a second part, as in 8' 2" or 2 m 50.
const SUBUNIT_M = new Map([
  [FOOT_M, INCH_M],
  [1, 0.01],
]);

const PART = String.raw`((?:\d+[ -])?\d+/\d+|\d+[.,]?\d*|[.,]\d+) ?(?:([a-z]+|['"])\.?)?`;
const ONE_PART = new RegExp(`^${PART}$`);
const TWO_PARTS = new RegExp(String.raw`^(\d+) ?([a-z]+|')\.? ?-? ?${PART}$`);
const MAYBE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

const sizeOfUnitM = (word) => UNITS.find(([pattern]) => pattern.test(word))?.[1] ?? NaN;

/** Drops the spaces and commas that mean nothing, as in "2, 5", "1 / 2", "2 500 mm" and "8 ft, 2 in". */
const closeUp = (text) =>
  text
    .replace(/(\d) ?([.,/]) ?(?=\d)/g, "$1$2")
    .replace(/^([1-9]\d{0,2}) (\d{3})(?![\d/])/, "$1$2")
    .replace(/([a-z']\.?), /, "$1 ");

function amount(digits) {
  const [, whole = 0, top, bottom] = digits.match(/^(?:(\d+)[ -])?(\d+)\/(\d+)$/) ?? [];
  if (!top) return decimalValue(digits);
  // "21/2" is far more likely 2 1/2 without its space than ten and a half.
  return Number(top) < Number(bottom) ? Number(whole) + top / bottom : NaN;
}

/** Every length that the text could mean, in metres, the most literal first. */
function readingsM(text, bareUnitM) {
  const single = text.match(ONE_PART);
  if (single) {
    const [, digits, word] = single;
    const unitM = word ? sizeOfUnitM(word) : bareUnitM;
    const lengthM = amount(digits) * unitM;
    // Inches come in eighths, such as 3.125, and never in thousands.
    return MAYBE_THOUSANDS.test(digits) && unitM !== INCH_M ? [lengthM, lengthM * 1000] : [lengthM];
  }
  const [, whole, word, digits, subword] = text.match(TWO_PARTS) ?? [];
  const unitM = sizeOfUnitM(word);
  const subunitM = SUBUNIT_M.get(unitM);
  if (!subunitM || (subword && sizeOfUnitM(subword) !== subunitM)) return [NaN];
  const restM = amount(digits) * subunitM;
  if (restM > unitM) return [NaN];
  const maybeTenths = unitM === 1 && !subword && /^[1-9]$/.test(digits);
  return (maybeTenths ? [restM, restM * 10] : [restM]).map((partM) => whole * unitM + partM);
}

function whyUnreadable(text, units) {
  const word = text.match(/[a-z]+/g)?.find((candidate) => !sizeOfUnitM(candidate));
  if (word && /\d/.test(text)) return `“${word}” is not a unit. Use m, cm, mm, ft or in.`;
  const fraction = text.match(/\d{2,}\/[1-9]\d*/)?.[0];
  if (fraction && Number.isNaN(amount(fraction))) return "Put a space before the fraction, as in 2 1/2.";
  if (TWO_PARTS.test(text)) return "Feet take up to 12 inches after them, and metres up to 100 cm.";
  return `Enter a length, such as ${units === "imperial" ? `8' 2 1/2" or 30 in` : "2.5 m or 250 cm"}.`;
}

/**
 * Reads a typed length: `2,5`, `2.5 m`, `250 cm`, `8' 2 1/2"`. A bare number is metres or feet, by `units`.
 * Returns `{ lengthM }` or `{ error }`. Pass `minM: 0` where zero makes sense, and `maxBareM` where a bare number
 * beyond it was more likely meant as centimetres or inches.
 */
export function parseLength(text, { units = "metric", minM = 0.001, maxM = 100, maxBareM = Infinity } = {}) {
  if (text.length > 100) return { error: "That is too long for a length." };
  const plain = closeUp(plainText(text));
  if (plain.startsWith("-")) return { error: "A length cannot be negative." };

  const readings = readingsM(plain, units === "imperial" ? FOOT_M : 1).map((value) => Number(value.toFixed(9)));
  const [literalM] = readings;
  if (Number.isNaN(literalM)) return { error: whyUnreadable(plain, units) };
  if (literalM > maxBareM && !/[a-z'"]/.test(plain)) {
    return { error: `Add the unit, as in ${plain} ${units === "imperial" ? "in" : "cm"}.` };
  }

  const possible = readings.filter((lengthM) => lengthM >= minM && lengthM <= maxM);
  const say = (lengthM) => (lengthM >= 10 ? formatDistance : formatLength)(lengthM, units);
  if (possible.length === 1) return { lengthM: possible[0] };
  if (possible.length > 1) return { error: `That could be ${possible.map(say).join(" or ")}. Enter the one you mean.` };
  if (literalM === 0) return { error: "Enter a length above zero." };
  return {
    error:
      literalM < minM
        ? `Too small: the least is ${say(minM)}.`
        : `Too large: the most is ${say(maxM)}. Check the unit.`,
  };
}
