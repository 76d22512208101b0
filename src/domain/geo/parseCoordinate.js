import { plainText } from "../../utils/typedText.js";
import { LINK, parseLink } from "./mapLinks.js";
import { onlyPoint, parsePair, UNREADABLE } from "./parsePair.js";

const MAX_LENGTH = 5000;
const TWO_POSITIONS = "There is more than one position in this text. Keep only the one you want.";

// Other spellings of the marks and labels that parseAngle knows.
const SPELLINGS = [
  [/^["'«](.*)["'»]$/, "$1"],
  [/\blat(?:itude)? ?[/,&-] ?(?:longitude|long|lon|lng)\b ?[:=]?/, " "],
  [/"?\blat(?:itude)?(?![a-z])\.?"? ?[:=]?/g, " lat "],
  [/"?\b(?:longitude|long|lon|lng)(?![a-z])\.?"? ?[:=]?/g, " lon "],
  [/(^|[^a-z])(?:(n)orth|(s)outh|(e)ast|(w)est)(?![a-z])/g, "$1$2$3$4$5"],
  [/\b([nsew]):/g, "$1"],
  [
    /(\d) ?d ?([\d.]+) ?m(?![a-df-mo-rt-vx-z])(?: ?([\d.,]+) ?s(?=$|[ ,;nsew]))?/g,
    (_, d, m, s) => `${d}°${m}'${s ? `${s}"` : ""}`,
  ],
  [/(\d)-(\d\d?)-([\d.]+ ?[nsew])/g, "$1 $2 $3"],
  [/(\d) ?(?:degrees?|deg|\*)/g, "$1°"],
  [/(\d) ?(?:minutes?|min)\b/g, "$1'"],
  [/(\d) ?(?:seconds?|sec)\b/g, '$1"'],
  [/([nsew]) - | - (?=[nsew])/g, "$1, "],
  [/[()[\]{}<>]/g, " "],
  [/ +/g, " "],
];

const TRAPS = [
  [/\d[°'"]? - \d/, "The dash could be a minus or a separator. Use a comma, or put the minus right before the number."],
  [/[\d°'"] ?o(?![a-z'])|\bo ?\d/, "O is east in some languages and west in others. Use E or W."],
  [
    /[\d°'"] ?(nord|norte|süd|sud|sur|sul|ost|este?|ouest|oeste|ovest|zuid|oost)\b|\b(süd|sud|ouest|oeste|ovest|zuid) ?\d/,
    "Write the directions as N, S, E and W.",
  ],
  [
    /\bpoint ?\(-?[\d.]+ -?\d|"coordinates"/,
    "This format puts the longitude first. Enter the latitude, then the longitude.",
  ],
];

// A word of a message: no digit, and not one of the letters, labels or marks of a coordinate.
const isProse = (word) =>
  (!/\d/.test(word) && !/^(lat|lon|[°'":]?[nsew]?[,;/|.]?[nsew]?|[+-])$/.test(word)) || /^[nsew]{2}$/.test(word);
// Within a message, only figures that cannot be a house number or a price count as a coordinate.
const isUnmistakable = (run) => /[.,]\d{4}|°/.test(run);
const trimPunctuation = (text) => text.replace(/^[ ,;:=@]{1,9}|[ ,;./!?]{1,9}$/g, "");

function parseText(text) {
  const plain = plainText(text);
  const trap = TRAPS.find(([pattern]) => pattern.test(plain));
  if (trap) return { error: trap[1] };

  const words = SPELLINGS.reduce((result, [from, to]) => result.replace(from, to), plain).split(" ");
  if (!words.some(isProse)) return parsePair(trimPunctuation(words.join(" ")));

  const runs = words
    .map((word) => (isProse(word) ? "\n" : word))
    .join(" ")
    .split("\n");
  const results = runs.filter(isUnmistakable).map((run) => parsePair(trimPunctuation(run)));
  return onlyPoint(results, TWO_POSITIONS) ?? results[0] ?? { error: UNREADABLE };
}

/**
 * Reads a position as people type or paste it: decimal degrees, degrees with minutes and seconds, or a map link,
 * alone or within a message. Returns `{ lat, lon }` or `{ error }`, and never chooses between two readings.
 */
export function parseCoordinate(text) {
  if (text.length > MAX_LENGTH)
    return { error: `That is over ${MAX_LENGTH} characters. Paste only the coordinate or the link.` };
  const plain = plainText(text);
  if (!plain) return { error: "Enter a coordinate, or paste a map link." };

  const links = (plain.match(LINK) ?? []).map((link) => parseLink(link, parseText));
  if (links.length === 0) return parseText(plain);
  return onlyPoint(links, TWO_POSITIONS) ?? onlyPoint([parseText(plain.replace(LINK, " link "))]) ?? links[0];
}
