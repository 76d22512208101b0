import { createFakeRoomScanner } from "../../test/fakes/createFakeRoomScanner.js";

const WALLS = "M20 60L80 110H180L225 160V270H80V110M80 270L20 340M225 270L280 340M225 160L280 190M180 110L215 60";
const OPENINGS = "M36 321V135L62 148V291M112 155H168V205H112Z";
const SOFA = "M105 300V262H200V300ZM115 262V240H190V262";

/** The outlines that a scan draws over the camera's picture. */
function Outlines() {
  return (
    <svg viewBox="0 0 300 400" aria-hidden style={{ width: "100%", height: "100%", background: "#4A4743" }}>
      <g fill="none" stroke="#FFFFFF" strokeWidth="2.5" strokeLinejoin="round" strokeLinecap="round">
        <path d={WALLS + OPENINGS} />
        <path d={SOFA} fill="#77716A" strokeWidth="1.5" />
      </g>
    </svg>
  );
}

export function createSimulatedRoomScanner({ world }) {
  const scanner = createFakeRoomScanner({ Picture: Outlines });
  const apply = ({ lidar, failScans }) => Object.assign(scanner, { lidar, failure: failScans ? "failed" : null });
  apply(world.getState());
  world.subscribe(apply);
  return scanner;
}
