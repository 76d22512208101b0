import { useStore } from "zustand";
import { useAppState } from "../../hooks/useServices.js";
import LogFigures from "./LogFigures.js";

/** Follows the running log, so that nothing around it has to re-render. */
export default function LiveLogFigures() {
  return <LogFigures log={useStore(useAppState().noise, (state) => state.log)} />;
}
