import { useStore } from "zustand";
import useNow from "../../hooks/useNow.js";
import { useAppState } from "../../hooks/useServices.js";
import useWatermark from "../../hooks/useWatermark.js";
import { MINUTE_MS } from "../../utils/dates.js";
import WatermarkBand from "../photo/WatermarkBand.js";

/** The watermark that a photo taken now would get. */
export default function LiveWatermark({ size }) {
  const { compose } = useWatermark();
  const fix = useStore(useAppState().position, (state) => (state.signal === "live" ? state.fix : null));
  const nowMs = useNow(MINUTE_MS);
  return <WatermarkBand lines={compose(fix, nowMs).lines} size={size} />;
}
