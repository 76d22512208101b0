import { formatDateTime } from "../../utils/dates.js";
import { formatAccuracy } from "../../utils/units.js";
import { formatCoordinate } from "../geo/formatCoordinate.js";

// A 12 MP photo keeps its size. A larger one would take several hundred megabytes to draw.
const MAX_LONG_SIDE_PX = 4096;

function formatFix(fix, coordinateFormat, units) {
  const coordinate = formatCoordinate(fix, coordinateFormat);
  return fix.accuracyM === null ? coordinate : `${coordinate} ${formatAccuracy(fix.accuracyM, units)}`;
}

/** The lines of a watermark, from the top. `text`, `fix` and `atMs` are each left out when null. */
export const watermarkLines = ({ text, fix, atMs, coordinateFormat, units }) =>
  [text, fix && formatFix(fix, coordinateFormat, units), atMs && formatDateTime(atMs)].filter(Boolean);

/** The size in pixels of a picture once it is watermarked. */
export function watermarkedSize({ width, height }) {
  const scale = Math.min(1, MAX_LONG_SIDE_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
