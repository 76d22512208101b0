import { plainText } from "../../utils/typedText.js";
import { distanceM } from "./greatCircle.js";
import { LINK, parseLink } from "./mapLinks.js";
import { DOUBTFUL_DASH, parseMessage, TWO_POSITIONS } from "./parseMessage.js";
import { onlyPoint } from "./parsePair.js";

const MAX_LENGTH = 5000;
// A coordinate beside a link is often the same spot, rounded.
const SAME_SPOT_M = 100;

// Other spellings of the marks and labels that parseAngle knows.
const SPELLINGS = [
  [/^["'«](.*)["'»]$/, "$1"],
  // Emoji, an accuracy, and a label with no space after it.
  [/\p{Extended_Pictographic}\uFE0F?|(?:±|\+\/-) ?[\d.,]{1,9} ?(?:m|ft)\b/gu, " "],
  [/([a-z]{2}:)(?=[+-]?\d)/g, "$1 "],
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
  [/([\d°'"] ?[nsew]) - | - (?=[nsew] ?\d)/g, "$1, "],
  [/[()[\]{}<>]/g, " "],
  [/ +/g, " "],
];

const TRAPS = [
  [/(^|\d[°'"]? |\b(lat|latitude|lng|lon|long|longitude) ?)- \d/, DOUBTFUL_DASH],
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

function parseText(text) {
  const plain = plainText(text);
  const trap = TRAPS.find(([pattern]) => pattern.test(plain));
  return trap
    ? { error: trap[1] }
    : parseMessage(SPELLINGS.reduce((result, [from, to]) => result.replace(from, to), plain));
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
  const linked = onlyPoint(links, TWO_POSITIONS);
  const written = onlyPoint([parseText(plain.replace(LINK, " link "))]);
  if (written && linked && !linked.error && distanceM(linked, written) > SAME_SPOT_M) return { error: TWO_POSITIONS };
  return linked ?? written ?? links[0];
}
