import { isWall, surfaceAreaSqm } from "../../domain/room/surfaces.js";
import useSetting from "../../hooks/useSetting.js";
import { formatArea, formatLength } from "../../utils/units.js";
import ListRow from "../ListRow.js";

const LOOKS = {
  wall: { icon: "square", color: "good" },
  door: { icon: "enter", color: "action" },
  window: { icon: "grid", color: "action" },
};

/** One entry from reviewSurfaces. */
export default function SurfaceRow({ entry: { surface, name }, ...props }) {
  const [units] = useSetting("units");
  const size = [surface.widthM, surface.heightM].map((lengthM) => formatLength(lengthM, units)).join(" × ");
  return (
    <ListRow
      {...LOOKS[surface.type]}
      title={surface.outlineAreaSqm ? `${name} (sloped)` : name}
      detail={size}
      value={`${isWall(surface) ? "" : "−"}${formatArea(surfaceAreaSqm(surface), units)}`}
      {...props}
    />
  );
}
