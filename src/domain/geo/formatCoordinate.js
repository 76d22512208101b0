const TENTHS_PER_DEGREE = 36_000;

/** An unsigned angle to 0.1″. It is rounded before it is split, so that it never shows 60 seconds. */
export function formatDms(angleDeg) {
  const tenths = Math.round(Math.abs(angleDeg) * TENTHS_PER_DEGREE);
  const minutes = String(Math.floor(tenths / 600) % 60).padStart(2, "0");
  const seconds = ((tenths % 600) / 10).toFixed(1).padStart(4, "0");
  return `${Math.floor(tenths / TENTHS_PER_DEGREE)}°${minutes}'${seconds}"`;
}

const decimal = (angleDeg) => String(Number(angleDeg.toFixed(6)));

/** `format` is "dd" or "dms". parseCoordinate reads both back. */
export function formatCoordinate({ lat, lon }, format) {
  if (format === "dd") return `${decimal(lat)}, ${decimal(lon)}`;
  return `${formatDms(lat)}${lat < 0 ? "S" : "N"} ${formatDms(lon)}${lon < 0 ? "W" : "E"}`;
}

/** A place as a message that a person, a map app and Thumbrule can each read. */
export const formatPlaceMessage = (place, format) =>
  `${place.name}\n${formatCoordinate(place, format)}\ngeo:${decimal(place.lat)},${decimal(place.lon)}`;
