import { useStore } from "zustand";
import { nearestFirst } from "../domain/geo/greatCircle.js";
import useRecords from "./useRecords.js";
import { useAppState } from "./useServices.js";

/** The saved places as `{ records, status }`, nearest first, with `distanceM` from `fix` once there is one. */
export default function useNearbyPlaces() {
  const { places, position } = useAppState();
  const { records, status } = useRecords(places);
  const fix = useStore(position, (state) => state.fix);
  return { records: nearestFirst(records, fix), status, fix };
}
