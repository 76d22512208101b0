const FORMULA = /^[=+\-@\t\r]/;
const CONSTANT = /^(true|false|#n\/a|#[a-z/0]+[!?])$/;
// The letters of 1e5, of an ISO time and of 3 pm.
const NOTATION = /(\d)(?:[.,]?[et](?=[+-]?\d)|z$| ?[ap]\.?m| [ap]$)/g;
const FIGURES = /^[\p{Nd}\p{Sc}\s.,:/()%'’+-]+$/u;

let calendarWords;

/** A month or a weekday, whole or shortened, in English or in the phone's language. */
function isCalendarWord(word) {
  // The first days of the twelve months fall on all seven weekdays.
  calendarWords ??= Array.from({ length: 12 }, (_, month) => new Date(2001, month))
    .flatMap((day) => ["en", undefined].map((tag) => day.toLocaleDateString(tag, { weekday: "long", month: "long" })))
    .flatMap((names) => names.toLowerCase().match(/\p{L}+/gu) ?? []);
  return word.length >= 3 && calendarWords.some((name) => name.startsWith(word));
}

/** Whether a spreadsheet would turn this text into a formula, a number, a date, a time or a truth value. */
export function readsAsValue(text) {
  const plain = text.normalize("NFKC").toLowerCase();
  if (FORMULA.test(plain) || CONSTANT.test(plain)) return true;
  if (!/\p{Nd}/u.test(plain)) return false;
  return FIGURES.test(plain.replace(NOTATION, "$1").replace(/\p{L}+/gu, (word) => (isCalendarWord(word) ? "" : word)));
}
