import { useStore } from "zustand";
import { useAppState } from "../hooks/useServices.js";
import useSetting from "../hooks/useSetting.js";
import { formatAccuracy } from "../utils/units.js";
import Readout from "./Readout.js";

export default function GpsReadout() {
  const [units] = useSetting("units");
  const accuracy = useStore(useAppState().position, ({ fix, signal }) => {
    if (signal === "live") return formatAccuracy(fix.accuracyM, units);
    return { stale: "Stale", off: "Off" }[signal] ?? "No fix";
  });
  return <Readout label="GPS" value={accuracy} testID="gps-accuracy" />;
}
