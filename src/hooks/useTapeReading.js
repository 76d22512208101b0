import { useStore } from "zustand";
import { readTape } from "../domain/measure/tape.js";
import { useAppState } from "./useServices.js";
import useSetting from "./useSetting.js";

/** The state of the AR tape, together with what readTape makes of it. */
export default function useTapeReading() {
  const tape = useStore(useAppState().tape);
  const [heightM] = useSetting("tapeHeightM");
  return { ...tape, ...readTape(tape, heightM) };
}
