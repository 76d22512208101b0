import { View } from "react-native";
import { useStore } from "zustand";
import { bearingDeg, distanceM } from "../../domain/geo/greatCircle.js";
import useNorth from "../../hooks/compass/useNorth.js";
import { useAppState } from "../../hooks/useServices.js";
import useSetting from "../../hooks/useSetting.js";
import { formatDistance } from "../../utils/units.js";
import EmptyState from "../EmptyState.js";
import GpsReadout from "../GpsReadout.js";
import Readout from "../Readout.js";
import Row from "../Row.js";
import Text from "../Text.js";
import useTypedCoordinate from "./useTypedCoordinate.js";

/** The live distance and bearing to the typed coordinate. */
export default function RoutePreview() {
  const [units] = useSetting("units");
  const north = useNorth();
  const fix = useStore(useAppState().position, (position) => position.fix);
  const { text, point } = useTypedCoordinate();
  if (!text)
    return <EmptyState icon="navigate" title="Where to?" text="Type a coordinate, or paste one or a map link." />;
  if (!point || !fix) return null;

  return (
    <View className="grow justify-center gap-3">
      <Text variant="figure" className="text-center">
        {formatDistance(distanceM(fix, point), units)}
      </Text>
      <Row className="px-8">
        <Readout label={`Bearing (${north.name.toLowerCase()})`} value={north.bearing(bearingDeg(fix, point))} />
        <GpsReadout />
      </Row>
    </View>
  );
}
