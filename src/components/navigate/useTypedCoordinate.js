import { useStore } from "zustand";
import { parseCoordinate } from "../../domain/geo/parseCoordinate.js";
import { useAppState } from "../../hooks/useServices.js";

/** The coordinate being typed, which outlives its screen, and the `point` that it names, or null. */
export default function useTypedCoordinate() {
  const { compass } = useAppState();
  const text = useStore(compass, (choices) => choices.coordinateText);
  const reading = parseCoordinate(text);
  return { text, setText: compass.typeCoordinate, point: reading.error ? null : reading };
}
