import { View } from "react-native";
import { createLens } from "../../../domain/camera/projection.js";
import { useAim, useHeading } from "../../../hooks/compass/useCompassStores.js";
import useSetting from "../../../hooks/useSetting.js";
import HorizonLayer from "./HorizonLayer.js";
import PathLayer from "./PathLayer.js";
import PlacesLayer from "./PlacesLayer.js";
import Reticle from "./Reticle.js";
import TargetLayer from "./TargetLayer.js";

/** The layers over the picture. While `aiming` at something real, those that could be mistaken for it are left out. */
export default function Overlay({ pose, view, clear, ground, aiming }) {
  const [focalLengthMm] = useSetting("focalLengthMm");
  const running = useHeading((heading) => heading.headingDeg !== null);
  const pointing = useAim((aim) => Boolean(aim.direction));
  const day = useAim((aim) => aim.day);
  const lens = createLens(view, focalLengthMm);

  return (
    <View
      aria-hidden
      className="absolute inset-0 overflow-hidden"
      style={{ pointerEvents: "none", opacity: running ? 1 : 0 }}
    >
      <HorizonLayer pose={pose} lens={lens} ground={ground} />
      {!aiming && day && <PathLayer pose={pose} lens={lens} day={day} />}
      {!aiming && <PlacesLayer pose={pose} lens={lens} />}
      {!aiming && pointing && clear && <TargetLayer pose={pose} lens={lens} clear={clear} />}
      <Reticle />
    </View>
  );
}
