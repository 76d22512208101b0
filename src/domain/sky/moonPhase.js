import { getMoonIllumination, getMoonPosition } from "suncalc";
import { DAY_MS } from "../../utils/dates.js";
import { wrap180, wrap360 } from "../angles.js";

const MS_PER_PHASE_DEG = (29.53059 * DAY_MS) / 360;
const QUARTERS = ["New moon", "First quarter", "Full moon", "Last quarter"];
const BETWEEN = ["Waxing crescent", "Waxing gibbous", "Waning gibbous", "Waning crescent"];
// A quarter keeps its name for about a day either side.
const QUARTER_WIDTH_DEG = 12;

const phaseDegAt = (atMs) => getMoonIllumination(new Date(atMs)).phase * 360;

export function moonPhase(atMs) {
  const { fraction, phase } = getMoonIllumination(new Date(atMs));
  const quarter = Math.round(phase * 4);
  const atQuarter = Math.abs(phase * 360 - quarter * 90) < QUARTER_WIDTH_DEG;
  return {
    litPercent: Math.round(fraction * 100),
    name: atQuarter ? QUARTERS[quarter % 4] : BETWEEN[Math.floor(phase * 4)],
  };
}

export function describeMoon(atMs) {
  const { name, litPercent } = moonPhase(atMs);
  return `${name}, ${litPercent}% lit`;
}

/** Which way the lit side faces as the observer sees it, clockwise from straight up. */
export function litSideDeg(atMs, { lat, lon }) {
  const date = new Date(atMs);
  return wrap360(getMoonPosition(date, lat, lon).parallacticAngle - getMoonIllumination(date).angle);
}

/** When the moon is next "new" or "full". */
export function nextMoonMs(which, afterMs) {
  const wantedDeg = which === "full" ? 180 : 0;
  let atMs = afterMs + wrap360(wantedDeg - phaseDegAt(afterMs)) * MS_PER_PHASE_DEG;
  for (let step = 0; step < 6; step += 1) atMs += wrap180(wantedDeg - phaseDegAt(atMs)) * MS_PER_PHASE_DEG;
  return Math.round(atMs);
}
