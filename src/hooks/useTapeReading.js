import { useEffect } from "react";
import { useStore } from "zustand";
import { readTape } from "../domain/measure/tape.js";
import { useAppState } from "./useServices.js";
import useSetting from "./useSetting.js";

/** The state of the AR tape, together with what readTape makes of it. */
export default function useTapeReading() {
  const { tape } = useAppState();
  const state = useStore(tape);
  const [heightM] = useSetting("tapeHeightM");
  useEffect(() => void tape.load(), [tape]);
  return { ...state, ...readTape(state, heightM) };
}
