import { cardinalPoint } from "../../domain/angles.js";
import { facingDeg } from "../../domain/heading/pointing.js";
import { useHeading } from "../../hooks/compass/useCompassStores.js";
import useNorth from "../../hooks/compass/useNorth.js";
import Text from "../Text.js";

export default function HeadingReadout({ overCamera }) {
  const north = useNorth();
  const degrees = useHeading((heading) =>
    heading.headingDeg === null ? null : north.degrees(facingDeg(heading, overCamera)),
  );
  return (
    <Text
      testID="heading"
      variant={overCamera ? "heading" : "figure"}
      className={overCamera && "text-white"}
      numberOfLines={1}
    >
      {degrees === null ? "–" : `${degrees}°`}
      <Text variant="heading" className={overCamera ? "text-white" : "text-secondary"}>
        {degrees === null ? "" : ` ${cardinalPoint(degrees)}`}
      </Text>
    </Text>
  );
}
