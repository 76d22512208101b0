import { useAim, useSite } from "../../hooks/compass/useCompassStores.js";
import useNorth from "../../hooks/compass/useNorth.js";
import GpsReadout from "../GpsReadout.js";
import Readout from "../Readout.js";
import Row from "../Row.js";

export default function GroundReadouts() {
  const north = useNorth();
  const bearing = useAim(({ direction }) => (direction ? north.bearing(direction.azimuthDeg) : "–"));
  const field = useSite((site) => site.field);
  return (
    <Row>
      <Readout label="Bearing" value={bearing} />
      <GpsReadout />
      <Readout
        label="Declination"
        value={field ? `${Math.abs(field.declinationDeg).toFixed(1)}° ${field.declinationDeg < 0 ? "W" : "E"}` : "–"}
      />
    </Row>
  );
}
