import { decimalValue } from "../../utils/typedText.js";
import { formatDms } from "./formatCoordinate.js";

const NUMBER = String.raw`(\d+(?:[.,]\d+)?|\.\d+)(?![\d.])`;
const ANGLE = new RegExp(
  `^(?:(lat|lon) ?)?(?:([nsew]) ?)?(?:([+-]) ?)?${NUMBER} ?([°:])? ?(?:(-)?${NUMBER} ?([':])? ?(?:(-)?${NUMBER} ?(")?)?)? ?([nsew])?$`,
);
const AXES = { n: "lat", s: "lat", e: "lon", w: "lon" };

function findFault({ parts, sizeDeg, sign, letter, label, innerMinus }) {
  if (innerMinus) return "Minutes and seconds cannot be negative.";
  if (sign && letter) return "Use either a sign or N, S, E, W, not both.";
  if (label && letter && label !== AXES[letter]) return "A latitude takes N or S, and a longitude E or W.";
  if (/^0\d{3}/.test(parts[0])) return "Put a space or a mark between degrees, minutes and seconds.";
  if (parts.slice(0, -1).some((part) => /[.,]/.test(part))) {
    return "Only the last of degrees, minutes and seconds can have decimals.";
  }
  const over = parts.findIndex((part, index) => index > 0 && decimalValue(part) >= 60);
  if (over < 0) return undefined;
  const suggestion = decimalValue(parts[over]) === 60 ? ` Did you mean ${formatDms(sizeDeg)}?` : "";
  return `${over === 1 ? "Minutes" : "Seconds"} must be less than 60.${suggestion}`;
}

/**
 * Reads one latitude or longitude from plain text. Returns null if the text has not that shape. Otherwise `axis` is
 * "lat" or "lon" where the text says which, and `error` names a broken rule.
 */
export function parseAngle(text) {
  const match = text.match(ANGLE);
  if (!match) return null;
  const [, label, before, sign, degrees, degreeMark, minus1, minutes, minuteMark, minus2, seconds, secondMark, after] =
    match;
  // A minus before a bare number starts the next angle.
  if ((before && after) || (minus1 && !minuteMark) || (minus2 && !secondMark)) return null;

  const letter = before ?? after;
  const parts = [degrees, minutes, seconds].filter(Boolean);
  const sizeDeg = parts.reduce((sum, part, index) => sum + decimalValue(part) / 60 ** index, 0);
  return {
    angleDeg: sign === "-" || letter === "s" || letter === "w" ? 0 - sizeDeg : sizeDeg,
    axis: label ?? AXES[letter],
    signed: Boolean(sign),
    marked: Boolean(degreeMark),
    partCount: parts.length,
    error: findFault({ parts, sizeDeg, sign, letter, label, innerMinus: minus1 ?? minus2 }),
  };
}
