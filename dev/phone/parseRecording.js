import Papa from "papaparse";

/** Reads a recording, a CSV with the columns described in docs/accuracy.md, as samples of Sensors.watchMotion. */
export function parseRecording(text) {
  return Papa.parse(text, { header: true, skipEmptyLines: "greedy" }).data.map((row) => {
    const vector = (sensor, axes = "xyz") =>
      row[`${sensor}x`] ? [...axes].map((axis) => Number(row[sensor + axis])) : null;
    return {
      tS: Number(row.t),
      accel: vector("a"),
      gyro: vector("g"),
      mag: vector("m"),
      attitude: vector("q", "xyzw"),
    };
  });
}
