import { FOOT_M, formatAccuracy, formatArea, formatDistance, formatLength, INCH_M } from "../../utils/units.js";

const LAND_UNITS = { metric: [10_000, "ha"], imperial: [43_560 * FOOT_M ** 2, "ac"] };
const TAPE_STEPS_M = { metric: { fine: 0.001, coarse: 0.01 }, imperial: { fine: INCH_M / 8, coarse: INCH_M / 2 } };
const COARSE_FROM_MARGIN_M = 0.02;

/** "1.18 ha" or "2.92 ac". */
export function formatLandArea(areaSqm, units) {
  const [unitSqm, unit] = LAND_UNITS[units];
  return `${(areaSqm / unitSqm).toFixed(areaSqm < unitSqm ? 3 : 2)} ${unit}`;
}

// formatLength keeps millimetres only below a metre.
const formatExactly = (lengthM, units) =>
  units === "metric" && lengthM >= 1 ? `${lengthM.toFixed(3).replace(/0$/, "")} m` : formatLength(lengthM, units);

/** A tape length as `{ value, margin }`, without the digits that its margin would make meaningless. */
export function formatTapeLength({ lengthM, marginM }, units) {
  if (marginM === 0) return { value: formatExactly(lengthM, units), margin: "as typed" };
  const stepM = TAPE_STEPS_M[units][marginM < COARSE_FROM_MARGIN_M ? "fine" : "coarse"];
  return {
    value: formatLength(Math.round(lengthM / stepM) * stepM, units),
    margin: `±${formatLength(Math.ceil(marginM / stepM) * stepM, units)}`,
  };
}

/** A Measurement's main figure and its ±, as `{ value, margin }`. */
export function formatMeasurement({ kind, valueMeters, areaSqm, margin = null }, units) {
  const { value, margin: known } = {
    ar: () => formatTapeLength({ lengthM: valueMeters, marginM: margin }, units),
    gpsDistance: () => ({ value: formatDistance(valueMeters, units), margin: formatAccuracy(margin, units) }),
    gpsArea: () => ({ value: formatArea(areaSqm, units, 0), margin: `±${formatArea(Math.ceil(margin), units, 0)}` }),
  }[kind]();
  return { value, margin: margin === null ? "accuracy unknown" : known };
}
