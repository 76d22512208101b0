import usePositionProblem from "../../hooks/usePositionProblem.js";
import PositionNotice from "../PositionNotice.js";

const TEXTS = {
  searching: "Until then, photos are saved with no position.",
  stale: "Photos are saved with no position. Move under open sky.",
  lost: "Photos are saved with no position. Move under open sky.",
  off: "Until you switch it on, photos are saved with no position.",
  denied: "Without it, photos are saved with no position.",
  missing: "Photos are saved with no position. Switch Position off under Watermark.",
};

/** Says why the watermark has no position, and what that means for a photo taken now. */
export default function NoPositionNotice() {
  const text = TEXTS[usePositionProblem()];
  return <PositionNotice {...(text && { text })} />;
}
