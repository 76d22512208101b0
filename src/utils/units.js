// `units` is the setting: "metric" or "imperial".
export const INCH_M = 0.0254;
export const FOOT_M = 0.3048;
export const MILE_M = 1609.344;

const inLargeUnit = (value, unit) => `${value.toFixed(value < 9.995 ? 2 : value < 99.95 ? 1 : 0)} ${unit}`;

/** A distance over ground, to what GPS can support: "340 m", "1.25 km", "820 ft", "12.4 mi". */
export function formatDistance(distanceM, units) {
  if (units === "imperial") {
    const feet = Math.round(distanceM / FOOT_M);
    return feet < 5280 ? `${feet} ft` : inLargeUnit(distanceM / MILE_M, "mi");
  }
  const metres = Math.round(distanceM);
  return metres < 1000 ? `${metres} m` : inLargeUnit(distanceM / 1000, "km");
}

/** The ± of a GPS fix, which the phone may not know. */
export const formatAccuracy = (accuracyM, units) =>
  accuracyM === null ? "unknown" : `±${formatDistance(Math.max(accuracyM, 1), units)}`;

const EIGHTHS = ["", "1/8", "1/4", "3/8", "1/2", "5/8", "3/4", "7/8"];

/** A length as a tape shows it: "45.5 cm", "2.50 m", `8' 2 1/2"`. parseLength reads each back. */
export function formatLength(lengthM, units) {
  if (units !== "imperial")
    return lengthM < 0.9995 ? `${Number((lengthM * 100).toFixed(1))} cm` : `${lengthM.toFixed(2)} m`;
  const eighths = Math.round((lengthM / INCH_M) * 8);
  const feet = Math.floor(eighths / 96);
  const inches = [Math.floor((eighths % 96) / 8), EIGHTHS[eighths % 8]].filter(Boolean).join(" ") || "0";
  return feet ? `${feet}' ${inches}"` : `${inches}"`;
}

/** "8.2 m²" or "88.3 ft²". */
export const formatArea = (areaSqm, units, digits = 1) =>
  units === "imperial" ? `${(areaSqm / FOOT_M ** 2).toFixed(digits)} ft²` : `${areaSqm.toFixed(digits)} m²`;
