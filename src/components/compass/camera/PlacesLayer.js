import { View } from "react-native";
import { stackLabels } from "../../../domain/camera/stackLabels.js";
import { useAim } from "../../../hooks/compass/useCompassStores.js";
import useNearbyPlaces from "../../../hooks/useNearbyPlaces.js";
import useSetting from "../../../hooks/useSetting.js";
import { scenery } from "../../../utils/theme.js";
import { formatDistance } from "../../../utils/units.js";
import Anchor from "./Anchor.js";
import PillLabel from "./PillLabel.js";

const BOX = { width: 160, height: 320 };

function PlaceLabel({ pose, lens, azimuthDeg, row, name, distance }) {
  // Below the horizon, clear of the target's marker and of the reticle's figures.
  const drop = 60 + row * 32;
  return (
    <Anchor pose={pose} lens={lens} azimuthDeg={azimuthDeg} {...BOX}>
      <View className="h-2.5 w-2.5 rounded-full bg-white" />
      <View className="absolute top-1/2 w-px bg-white" style={{ height: drop }} />
      <PillLabel
        testID="ar-place"
        name={name}
        figure={distance}
        fill={scenery.chalk}
        ink={scenery.shade}
        style={{ top: BOX.height / 2 + drop }}
      />
    </Anchor>
  );
}

/** The saved places nearby, other than the target, hanging from the horizon. */
export default function PlacesLayer({ pose, lens }) {
  const [units] = useSetting("units");
  const { records, fix } = useNearbyPlaces();
  const targetId = useAim((aim) => aim.point?.id);
  if (!fix) return null;

  const others = records.filter((place) => place.id !== targetId);
  const lowestFirst = stackLabels(others, fix, lens, BOX.width + 4).sort((a, b) => b.row - a.row);
  // Each label gets rounded figures, so that a new fix renders only those that it changes.
  return lowestFirst.map(({ id, name, distanceM, azimuthDeg, row }) => (
    <PlaceLabel
      key={id}
      pose={pose}
      lens={lens}
      azimuthDeg={Number(azimuthDeg.toFixed(1))}
      row={row}
      name={name}
      distance={formatDistance(distanceM, units)}
    />
  ));
}
