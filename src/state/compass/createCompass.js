import { createStore } from "zustand/vanilla";
import { facingDeg } from "../../domain/heading/pointing.js";
import { createAim } from "./createAim.js";
import { createHeading } from "./createHeading.js";
import { createSite, selectDeclinationDeg } from "./createSite.js";

const UNSET = { target: null, pickedMs: null, planPlaceId: null, coordinateText: "" };

/**
 * What the user has chosen, and the three stores that follow from it: `site`, `heading` and `aim`.
 * A target is `{ kind }` for "north", "sun" and "moon", `{ kind: "place", placeId }`,
 * `{ kind: "coordinate", lat, lon, name? }` or `{ kind: "bearing", magneticDeg }`.
 */
export function createCompass(context) {
  const { settings, notices } = context;
  const choices = createStore(() => UNSET);
  const site = createSite({ ...context, choices });

  const heading = createHeading({ ...context, site });

  /** The compass turns to it at once, and keeps working even if the choice cannot be stored. */
  function chooseTarget(target) {
    choices.setState({ target });
    return settings.set("target", target).then(notices.report);
  }

  return {
    ...choices,
    site,
    heading,
    aim: createAim({ ...context, choices, site }),

    chooseTarget,
    /** Kept as a magnetic bearing, so that the line does not jump when the first position arrives. */
    lockBearing(inCamera) {
      const pointing = heading.now();
      if (!pointing) return;
      const bearingDeg = facingDeg({ ...pointing, ...pointing.sight }, inCamera);
      chooseTarget({ kind: "bearing", magneticDeg: bearingDeg - selectDeclinationDeg(site.getState()) });
    },
    /** Null returns to the present. */
    pickTime: (pickedMs) => choices.setState({ pickedMs }),
    /** Null plans from where the phone is. */
    planFrom: (planPlaceId) => choices.setState({ planPlaceId }),
    typeCoordinate: (coordinateText) => choices.setState({ coordinateText }),
    reset: () => choices.setState(UNSET),
  };
}
