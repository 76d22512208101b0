import { View } from "react-native";
import { formatCoordinate } from "../../domain/geo/formatCoordinate.js";
import { useAim } from "../../hooks/compass/useCompassStores.js";
import useTargetDistance from "../../hooks/compass/useTargetDistance.js";
import useIsShortPhone from "../../hooks/useIsShortPhone.js";
import useSetting from "../../hooks/useSetting.js";
import Text from "../Text.js";

export default function DistanceReadout() {
  const [format] = useSetting("coordinateFormat");
  const short = useIsShortPhone();
  const point = useAim((aim) => aim.point);
  const distance = useTargetDistance();
  if (!point) return null;

  return (
    <View className="items-center">
      <Text testID="distance" variant={short ? "title" : "figure"}>
        {distance ?? "–"}
      </Text>
      <Text variant="control" className="font-medium text-secondary">
        {formatCoordinate(point, format)}
      </Text>
    </View>
  );
}
