import useGuidance from "../../hooks/compass/useGuidance.js";
import useTargetDistance from "../../hooks/compass/useTargetDistance.js";
import { scenery } from "../../utils/theme.js";
import Icon from "../Icon.js";
import Row from "../Row.js";
import Text from "../Text.js";

export default function TurnReadout({ overCamera }) {
  const { icon, words } = useGuidance(overCamera) ?? {};
  const distance = useTargetDistance();
  if (overCamera && !words && !distance) return null;
  return (
    <Row
      className={overCamera ? "max-w-full self-center rounded-card bg-black/75 px-4 py-1.5" : "min-h-8 justify-center"}
    >
      {icon ? <Icon name={icon} color={overCamera ? scenery.chalk : "ink"} size={22} /> : null}
      <Text
        testID="turn"
        variant={overCamera ? "control" : "heading"}
        className={overCamera ? "shrink text-white" : "shrink"}
      >
        {words}
      </Text>
      {overCamera && distance ? (
        <Text testID="distance" variant="heading" className="text-white">
          {distance}
        </Text>
      ) : null}
    </Row>
  );
}
