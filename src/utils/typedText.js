/** Folds what keyboards and word processors substitute (curly quotes, dashes, odd spaces, ½) into plain lower case. */
export function plainText(text) {
  return text
    .replace(/[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, "")
    .replace(/[º˚]/g, "°")
    .replace(/[‘’‚‛′´`ʹʼ]/g, "'")
    .replace(/[“”„‟″ʺ]|''/g, '"')
    .replace(/[¼-¾⅐-⅞]/g, " $&")
    .normalize("NFKC")
    .replace(/[‐-―−]/g, "-")
    .replace(/⁄/g, "/")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
}

/** The value of digits with a decimal point or comma. */
export const decimalValue = (digits) => Number(digits.replace(",", "."));

/** Reads one plain number within limits. Returns `{ value }` or `{ error }`. `unit` may follow the number. */
export function parseNumber(text, { min, max, unit = "" }) {
  if (text.length > 100) return { error: "That is too long for a number." };
  const [, digits, rest] = plainText(text).match(/^([+-]? ?(?:\d+[.,]?\d*|[.,]\d+)) ?(.*)$/) ?? [];
  if (!digits || (rest && rest !== unit.toLowerCase())) return { error: "Enter a number." };
  const value = decimalValue(digits.replace(" ", ""));
  if (value < min || value > max) return { error: `Enter a number from ${min} to ${max}.` };
  return { value };
}

export const MAX_NAME_LENGTH = 200;

/** Reads the name of a record. Returns `{ name }` or `{ error }`. */
export function parseName(text) {
  const name = text.replace(/\s+/g, " ").trim();
  if (!name) return { error: "Enter a name." };
  if (name.length > MAX_NAME_LENGTH) return { error: `Shorten the name to ${MAX_NAME_LENGTH} characters.` };
  return { name };
}
