import { createStore } from "zustand/vanilla";
import { wrap360 } from "../../domain/angles.js";
import { bearingDeg, distanceM } from "../../domain/geo/greatCircle.js";
import { hasArrived, isArrivalUnsure } from "../../domain/heading/guidance.js";
import { planDay } from "../../domain/sky/planDay.js";
import { skyPosition } from "../../domain/sky/skyPosition.js";
import { throttleStore } from "../throttleStore.js";
import { selectDeclinationDeg, selectObserver } from "./createSite.js";

// So that a body counts as up at the very instant of its rising or setting.
const ON_HORIZON_DEG = 0.001;
const level = (azimuthDeg) => ({ azimuthDeg, altitudeDeg: 0 });

/**
 * Where the target is: its `kind`, and its `direction` once that can be known. A point on the ground adds `point`,
 * `distanceM`, `arrived` and `unsure`; the sun and moon add `atMs`, `picked`, `isDown` and their planned `day`.
 * The store is for text. `instant` follows a scrubbing thumb without delay, for drawing.
 */
export function createAim({ device, settings, position, places, choices, site }) {
  const instant = createStore(() => ({ kind: "north", direction: level(0) }));

  function aimAtPoint(point, before) {
    const { fix, signal } = position.getState();
    if (!fix) return { point };
    const awayM = distanceM(fix, point);
    return {
      point,
      direction: level(bearingDeg(fix, point)),
      distanceM: awayM,
      arrived: signal === "live" && hasArrived(awayM, before.point === point && before.arrived),
      unsure: isArrivalUnsure(awayM, fix.accuracyM),
    };
  }

  function aimAtBody(body, { day }) {
    const { pickedMs } = choices.getState();
    const observer = selectObserver(site.getState());
    const atMs = pickedMs ?? device.clock.now();
    if (!observer) return { body };
    const direction = skyPosition(body, atMs, observer);
    const sameDay = day?.body === body && day.observer === observer && atMs >= day.fromMs && atMs < day.toMs;
    return {
      body,
      atMs,
      picked: pickedMs !== null,
      direction,
      isDown: direction.clearanceDeg < -ON_HORIZON_DEG,
      day: sameDay ? day : planDay(body, atMs, observer),
    };
  }

  function resolve(target, before) {
    const { kind } = target;
    if (kind === "sun" || kind === "moon") return { kind, ...aimAtBody(kind, before) };
    if (kind === "coordinate") return { kind, ...aimAtPoint(target, before) };
    if (kind === "bearing")
      return { kind, direction: level(wrap360(target.magneticDeg + selectDeclinationDeg(site.getState()))) };
    if (kind === "place") {
      const { records, status } = places.getState();
      const place = records.find(({ id }) => id === target.placeId);
      if (place) return { kind, ...aimAtPoint(place, before) };
      if (status === "loading") return { kind };
    }
    return { kind: "north", direction: level(0) };
  }

  const refresh = () =>
    instant.setState(resolve(choices.getState().target ?? settings.get("target"), instant.getState()), true);
  for (const source of [settings, position, places, choices, site]) source.subscribe(refresh);

  return {
    ...throttleStore(instant),
    instant,
    /** Keeps the sun and moon moving until the returned function is called. */
    followClock() {
      refresh();
      const timer = setInterval(refresh, 1000);
      return () => clearInterval(timer);
    },
  };
}
