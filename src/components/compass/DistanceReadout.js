import { View } from "react-native";
import { formatCoordinate } from "../../domain/geo/formatCoordinate.js";
import { useAim } from "../../hooks/compass/useCompassStores.js";
import useIsShortPhone from "../../hooks/useIsShortPhone.js";
import useSetting from "../../hooks/useSetting.js";
import { formatDistance } from "../../utils/units.js";
import Text from "../Text.js";

export default function DistanceReadout() {
  const [units] = useSetting("units");
  const [format] = useSetting("coordinateFormat");
  const short = useIsShortPhone();
  const point = useAim((aim) => aim.point);
  const distanceM = useAim((aim) => aim.distanceM);
  if (!point) return null;

  return (
    <View className="items-center">
      <Text testID="distance" variant={short ? "title" : "figure"}>
        {distanceM === undefined ? "–" : formatDistance(distanceM, units)}
      </Text>
      <Text variant="control" className="font-medium text-secondary">
        {formatCoordinate(point, format)}
      </Text>
    </View>
  );
}
