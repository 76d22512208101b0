import useGuidance from "../../hooks/compass/useGuidance.js";
import { scenery } from "../../utils/theme.js";
import Icon from "../Icon.js";
import Row from "../Row.js";
import Text from "../Text.js";

export default function TurnReadout({ overCamera }) {
  const guidance = useGuidance();
  if (overCamera && !guidance) return null;
  return (
    <Row
      className={overCamera ? "max-w-full self-center rounded-card bg-black/75 px-4 py-1.5" : "min-h-8 justify-center"}
    >
      {guidance ? <Icon name={guidance.icon} color={overCamera ? scenery.chalk : "ink"} size={22} /> : null}
      <Text
        testID="turn"
        variant={overCamera ? "control" : "heading"}
        className={overCamera ? "shrink text-white" : "shrink"}
      >
        {guidance?.words}
      </Text>
    </Row>
  );
}
