import { createStore } from "zustand/vanilla";
import { createAim } from "./createAim.js";
import { createHeading } from "./createHeading.js";
import { createSite } from "./createSite.js";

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

  return {
    ...choices,
    site,
    heading: createHeading({ ...context, site }),
    aim: createAim({ ...context, choices, site }),

    /** The compass turns to it at once, and keeps working even if the choice cannot be stored. */
    chooseTarget(target) {
      choices.setState({ target });
      return settings.set("target", target).then(notices.report);
    },
    /** Null returns to the present. */
    pickTime: (pickedMs) => choices.setState({ pickedMs }),
    /** Null plans from where the phone is. */
    planFrom: (planPlaceId) => choices.setState({ planPlaceId }),
    typeCoordinate: (coordinateText) => choices.setState({ coordinateText }),
    reset: () => choices.setState(UNSET),
  };
}
