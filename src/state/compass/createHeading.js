import { createStore } from "zustand/vanilla";
import { hasWalkedAway, measureAlignment } from "../../domain/heading/alignment.js";
import { createHeadingFilter } from "../../domain/heading/createHeadingFilter.js";
import { pointingOf, steadyDeg } from "../../domain/heading/pointing.js";
import { shareStream } from "../../utils/shareStream.js";
import { throttleStore } from "../throttleStore.js";
import { selectDeclinationDeg } from "./createSite.js";

const WAITING = {
  headingDeg: null,
  azimuthDeg: null,
  altitudeDeg: null,
  uncertaintyDeg: null,
  trouble: null,
  aligned: false,
};
const SILENCE_MS = 2000;
// A smaller change of the model, in degrees or µT, is not worth starting the filter again.
const SAME_FIELD = 0.3;

/**
 * Where the phone points. The store holds steady figures for text, at most ten times a second; `watch(listener)` runs
 * the sensors and hands over every sample's pointing for drawing.
 */
export function createHeading({ device, position, notices, site }) {
  const figures = createStore(() => WAITING);
  const filter = createHeadingFilter();
  let [pointing, alignedAt, filterField] = [null, null, null];

  function endAlignment(reason) {
    if (!alignedAt) return;
    alignedAt = null;
    filter.restart();
    notices.show({ id: "alignment", brief: true, text: `Alignment ended: ${reason}.` });
  }

  function loseSensors() {
    endAlignment("the sensors stopped");
    pointing = null;
    figures.setState(WAITING);
  }

  function publish({ uncertaintyDeg, trouble, aligned }) {
    const shown = figures.getState();
    const next = {
      headingDeg: steadyDeg(shown.headingDeg, pointing.headingDeg),
      azimuthDeg: steadyDeg(shown.azimuthDeg, pointing.sight.azimuthDeg),
      altitudeDeg: steadyDeg(shown.altitudeDeg, pointing.sight.altitudeDeg),
      uncertaintyDeg: steadyDeg(shown.uncertaintyDeg, uncertaintyDeg),
      trouble,
      aligned,
    };
    if (Object.keys(next).some((key) => next[key] !== shown[key])) figures.setState(next);
  }

  const watch = shareStream((emit) => {
    let heard = false;
    const stop = device.sensors.watchMotion((sample) => {
      const result = filter.update(sample);
      if (!result.aligned) endAlignment("the sensors stopped");
      if (!result.ready) return;
      heard = true;
      pointing = pointingOf(result.attitude, selectDeclinationDeg(site.getState()));
      emit(pointing);
      publish(result);
    });
    const watchdog = setInterval(() => {
      if (!heard) loseSensors();
      heard = false;
    }, SILENCE_MS);

    return () => {
      stop();
      clearInterval(watchdog);
      loseSensors();
      filter.restart();
    };
  });

  position.subscribe(
    ({ fix }) => alignedAt && fix && hasWalkedAway(alignedAt, fix) && endAlignment("you have walked away"),
  );
  // The field of a place that is only planned from would make the one here look like steel.
  site.subscribe(({ here, field }) => {
    if (
      !here ||
      (filterField && Object.keys(field).every((key) => Math.abs(field[key] - filterField[key]) < SAME_FIELD))
    )
      return;
    endAlignment("you have walked away");
    filterField = field;
    filter.setEarthField(field);
  });

  return {
    ...throttleStore(figures),
    watch,
    /** The pointing of this instant, or null while there is none. */
    now: () => pointing,

    /** Fixes the heading on a landmark that the phone is aimed at, by the real time. Returns `{}` or `{ error }`. */
    align(landmark) {
      const fix = position.freshFix();
      if (!fix) return { error: "Align needs a live GPS fix. Move under open sky." };
      if (!pointing) return { error: "The compass has not started yet. Try again." };
      const { error, errorDeg, uncertaintyDeg } = measureAlignment(landmark, fix, device.clock.now(), pointing);
      if (error) return { error };
      if (!filter.align(errorDeg, uncertaintyDeg))
        return { error: "Align needs a gyroscope, and this phone's is silent." };
      alignedAt = fix;
      notices.dismiss("alignment");
      return {};
    },
    clearAlignment: () => endAlignment("you cleared it"),
  };
}
