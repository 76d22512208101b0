export function clamp(value, low, high) {
  "worklet";
  return Math.min(high, Math.max(low, value));
}

/** `toFixed` with a real minus sign, and never "−0.0". */
export function formatFixed(value, digits = 0) {
  const text = Math.abs(value).toFixed(digits);
  return value < 0 && Number(text) !== 0 ? `−${text}` : text;
}

/** "1 roll", "2 rolls". */
export const formatCount = (count, noun) => `${count} ${noun}${count === 1 ? "" : "s"}`;
