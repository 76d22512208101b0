import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

const DEFAULTS = {
  lat: 48.14,
  lon: 11.58,
  accuracyM: 4,
  walkMS: 0,
  gpsSignal: true,
  locationOn: true,
  approximate: false,
  headingDeg: 0,
  tiltDeg: 0,
  rollDeg: 0,
  turnDegS: 0,
  heightM: 1.4,
  handDriftM: 0,
  steelUt: 0,
  needsFigureEight: false,
  noisy: true,
  soundDb: 45,
  onCall: false,
  clockOffsetMs: 0,
  foreground: true,
  fontScale: 1,
  regionCode: "GB",
  lidar: false,
  failScans: false,
  failReads: false,
  failWrites: false,
  failFiles: false,
  fence: null,
  notifications: [],
  failGallery: false,
  failWatermarks: false,
  asked: [],
  denied: [],
  missing: [],
};

/** Everything outside the app that the panel and `window.phone.set` can change. It lasts as long as the browser tab. */
export const createWorld = () =>
  createStore(persist(() => DEFAULTS, { name: "simulated-world", storage: createJSONStorage(() => sessionStorage) }));
