import { magneticField } from "magvar";

/** The Earth's field by the World Magnetic Model. `when` is a Date or a decimal year. East and down are positive. */
export function localField({ lat, lon, heightKm = 0 }, when) {
  const { declination, inclination, f } = magneticField(lat, lon, heightKm, when);
  return { declinationDeg: declination, dipDeg: inclination, strengthUt: f / 1000 };
}
