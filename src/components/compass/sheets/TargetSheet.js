import { moonPhase } from "../../../domain/sky/moonPhase.js";
import { riseAndSet } from "../../../domain/sky/riseAndSet.js";
import { skyPosition } from "../../../domain/sky/skyPosition.js";
import { useAim, useSite } from "../../../hooks/compass/useCompassStores.js";
import useNearbyPlaces from "../../../hooks/useNearbyPlaces.js";
import useNow from "../../../hooks/useNow.js";
import { useAppState } from "../../../hooks/useServices.js";
import useSetting from "../../../hooks/useSetting.js";
import { selectObserver } from "../../../state/compass/createSite.js";
import { DAY_MS, formatTime, MINUTE_MS, nearestMinute } from "../../../utils/dates.js";
import { formatDistance } from "../../../utils/units.js";
import ListRow from "../../ListRow.js";
import Sheet from "../../Sheet.js";
import { TARGETS } from "../targets.js";

function describeBody(body, nowMs, observer) {
  if (!observer) return "Needs a position or a saved place";
  const up = skyPosition(body, nowMs, observer).clearanceDeg > 0;
  if (body === "moon") return `${up ? "Up" : "Down"}, ${moonPhase(nowMs).litPercent}% lit`;
  const [state, kind] = up ? ["Up", "sets"] : ["Down", "rises"];
  const [next] = riseAndSet(body, nowMs, nowMs + DAY_MS, observer)[kind];
  return next ? `${state}, ${kind} at ${formatTime(nearestMinute(next))}` : `${state} all day`;
}

function describePlaces([nearest], units) {
  if (!nearest) return "None saved yet";
  return nearest.distanceM === undefined
    ? "Choose from your places"
    : `Nearest: ${nearest.name}, ${formatDistance(nearest.distanceM, units)}`;
}

export default function TargetSheet({ onOpen, onClose }) {
  const { compass } = useAppState();
  const [units] = useSetting("units");
  const { records } = useNearbyPlaces();
  const chosen = useAim((aim) => aim.kind);
  const observer = useSite(selectObserver);
  const nowMs = useNow(MINUTE_MS);

  const details = {
    north: observer ? "True north" : "Magnetic north, until there is a position",
    place: describePlaces(records, units),
    coordinate: "Type or paste a position",
    sun: describeBody("sun", nowMs, observer),
    moon: describeBody("moon", nowMs, observer),
  };

  function choose(kind) {
    if (kind === "place" || kind === "coordinate") return onOpen(kind);
    compass.chooseTarget({ kind });
    onClose();
  }

  return (
    <Sheet title="Point to" onClose={onClose}>
      {Object.entries(details).map(([kind, detail]) => {
        const { name, ...look } = TARGETS[kind];
        return (
          <ListRow
            key={kind}
            testID={`target-${kind}`}
            inset
            {...look}
            title={name}
            detail={detail}
            selected={kind === chosen}
            onPress={() => choose(kind)}
          />
        );
      })}
    </Sheet>
  );
}
