/** The kinds of Measurement. Each is also the route of its tab. */
export const KINDS = {
  ar: { label: "AR tape", icon: "resize" },
  gpsDistance: { label: "GPS distance", icon: "walk" },
  gpsArea: { label: "GPS area", icon: "map" },
};
