import { formatDuration, MINUTE_MS } from "../../utils/dates.js";
import { formatFixed } from "../../utils/numbers.js";

export const DISCLAIMER =
  "Levels are approximate. A phone is not a certified meter, so do not rely on it for hearing safety or as legal proof.";

/** "72 dB": a phone's microphone supports no decimal. */
export const formatLevel = (db) => (Number.isFinite(db) ? `${formatFixed(db)} dB` : "–");

/** "+2.5 dB", "0 dB". */
export const formatOffset = (db) => `${db > 0 ? "+" : ""}${formatFixed(db, Number.isInteger(db) ? 0 : 1)} dB`;

/** "12 s", "7 h 30 min". */
export const formatSpan = (spanMs) => (spanMs < MINUTE_MS ? `${Math.ceil(spanMs / 1000)} s` : formatDuration(spanMs));
