import { createStore } from "zustand/vanilla";
import { distanceM } from "../../domain/geo/greatCircle.js";
import { localField } from "../../domain/geo/magneticModel.js";
import { DAY_MS } from "../../utils/dates.js";

// Within this distance the sky differs by under 0.005°, so nothing is worked out again.
const SAME_SITE_M = 500;

/**
 * Where the compass reckons from. `here` is the phone's position, `planPlace` the saved place that the sky is planned
 * from, if any, and `field` the magnetic model's: here, or at that place when there is no position. Each may be null.
 */
export function createSite({ device, position, places, choices }) {
  const store = createStore(() => ({ here: null, planPlace: null, field: null }));
  let fieldAtMs = 0;

  function refresh() {
    const before = store.getState();
    const { fix } = position.getState();
    const { planPlaceId } = choices.getState();
    const here = fix && before.here && distanceM(fix, before.here) < SAME_SITE_M ? before.here : fix;
    const planPlace = (planPlaceId && places.getState().records.find((place) => place.id === planPlaceId)) ?? null;
    const nowMs = device.clock.now();
    if (here === before.here && planPlace === before.planPlace && Math.abs(nowMs - fieldAtMs) < DAY_MS) return;

    const source = here ?? planPlace;
    fieldAtMs = nowMs;
    store.setState({ here, planPlace, field: source && localField(source, new Date(nowMs)) });
  }

  for (const source of [position, places, choices]) source.subscribe(refresh);
  return store;
}

/** Where the sky is seen from, or null. */
export const selectObserver = (site) => site.planPlace ?? site.here;

/** What to add to a magnetic bearing. Without a site it is zero, and every bearing is magnetic. */
export const selectDeclinationDeg = (site) => site.field?.declinationDeg ?? 0;
