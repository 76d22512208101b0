import { View } from "react-native";
import { distanceM } from "../../../domain/geo/greatCircle.js";
import { useAim, useSite } from "../../../hooks/compass/useCompassStores.js";
import Text from "../../Text.js";

// Further than this, the place may well keep another time.
const FAR_M = 100_000;

/** Says what is being reckoned from a saved place instead of from here. */
export default function PlanNote() {
  const place = useSite((site) => site.planPlace);
  const here = useSite((site) => site.here);
  const onSky = useAim((aim) => Boolean(aim.body));
  if (!place || (here && !onSky)) return null;

  const far = !here || distanceM(here, place) > FAR_M;
  const notes = [
    !here && "True north comes from that place's declination.",
    onSky && far && "Times are in this phone's time zone.",
  ].filter(Boolean);
  return (
    <View className="rounded-button border border-line bg-card px-3 py-1.5">
      <Text variant="label" numberOfLines={1}>
        Planning from {place.name}
      </Text>
      {notes.length > 0 && <Text variant="caption">{notes.join(" ")}</Text>}
    </View>
  );
}
