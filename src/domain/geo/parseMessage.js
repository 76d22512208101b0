// Works on plain text, with the marks and labels spelt as parseAngle knows them.
import { onlyPoint, parsePair, UNREADABLE } from "./parsePair.js";

export const TWO_POSITIONS = "There is more than one position in this text. Keep only the one you want.";
export const DOUBTFUL_DASH =
  "The dash could be a minus or a separator. Remove it, or put the minus right before the number.";
const DOUBTFUL_WORD = "A direction beside the numbers may or may not belong to them. Keep only the coordinate.";

// A word of a message: no digit, and not one of the letters, labels or marks of a coordinate.
const isProse = (word) =>
  (!/\d/.test(word) && !/^(lat|lon|[°'":]?[nsew]?[,;/|.]?[nsew]?|[+-])$/.test(word)) || /^[nsew]{2}$/.test(word);
// Within a message, only figures that cannot be a house number or a price count as a coordinate.
const isUnmistakable = (run) => /[.,]\d{4}|°/.test(run);
const trimPunctuation = (text) => text.replace(/^[ ,;:=@]{1,9}|[ ,;./!?]{1,9}$/g, "");
const countLetters = (run) => run.replaceAll("lon", "").replace(/[^nsew]/g, "").length;

/** What stands alone at either end of a run may be the message's own, as in "Yard - 48.1417, 11.5750 west gate". */
function parseRun(run) {
  const forms = [run, run.replace(/^(?:[nsew-],? )+/, "")].flatMap((form) => [
    form,
    form.replace(/[,;.]? [nsew-]$/, ""),
  ]);
  // A letter that cannot be the message's vouches for its partner.
  const paired = countLetters(forms.at(-1)) > 0 ? forms.filter((form) => countLetters(form) === 2) : [];
  const doubt = /^(?:[nsew] )?- /.test(run) ? DOUBTFUL_DASH : DOUBTFUL_WORD;
  const readings = Array.from(new Set(paired.length > 0 ? paired : forms), parsePair);
  return onlyPoint(readings, doubt) ?? parsePair(run);
}

/** Reads a coordinate that stands alone, or the only one among the words of a message. */
export function parseMessage(text) {
  const words = text.split(" ");
  if (!words.some(isProse)) return parsePair(trimPunctuation(text));

  const runs = words
    .map((word) => (isProse(word) ? "\n" : word))
    .join(" ")
    .split("\n");
  const results = runs.filter(isUnmistakable).map((run) => parseRun(trimPunctuation(run)));
  const doubtful = results.find(({ error }) => error === DOUBTFUL_DASH || error === DOUBTFUL_WORD);
  return doubtful ?? onlyPoint(results, TWO_POSITIONS) ?? results[0] ?? { error: UNREADABLE };
}
