import { createCollection } from "./createCollection.js";

const DEFAULTS = {
  units: "metric",
  lastTool: null,
  watermarkText: "",
  remindersOn: true,
  north: "true",
  coordinateFormat: "dd",
  target: { kind: "north" },
  focalLengthMm: null,
  noiseThresholdDb: 85,
  noiseOffsetDb: 0,
  tapeHeightM: null,
};

/** A setting's value: the stored one, else its default, else undefined. */
export const selectSetting = (key) => (settings) =>
  settings.records.find((record) => record.id === key)?.value ?? DEFAULTS[key];

export function createSettings(context) {
  const collection = createCollection(context, "settings", "Settings");
  return {
    ...collection,
    get: (key) => selectSetting(key)(collection.getState()),
    set: (key, value) => collection.save({ id: key, value }),
  };
}
