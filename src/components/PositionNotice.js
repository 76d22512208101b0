import usePositionProblem from "../hooks/usePositionProblem.js";
import Banner from "./Banner.js";
import PermissionNotice from "./PermissionNotice.js";

const SIGNALS = {
  searching: { tone: "info", title: "Finding your position", text: "This is quickest under open sky." },
  stale: { title: "The GPS fix is stale", text: "No new position has come in. Move under open sky." },
  lost: { title: "No GPS fix", text: "Move under open sky. On Android, positions need Google Play services." },
  off: { title: "Location is switched off", text: "Switch it on in the phone's settings." },
  missing: { title: "This phone has no GPS", text: "Enter positions by hand instead." },
};

/** Says why there is no good position, and nothing when there is one. The screen runs the GPS with useGps. */
export default function PositionNotice({ need, ...props }) {
  const problem = usePositionProblem();
  if (problem === null) return null;
  if (problem === "denied") return <PermissionNotice name="location" need={need} {...props} />;
  if (problem === "approximate") {
    return (
      <PermissionNotice
        title="Location is only approximate"
        need="It can be kilometres off. Allow precise location."
        {...props}
      />
    );
  }
  return <Banner tone="caution" {...SIGNALS[problem]} {...props} />;
}
