import { formatLevel } from "../../domain/noise/wording.js";
import Readout from "../Readout.js";
import Row from "../Row.js";

/** The figures of a log, or blanks without one. */
export default function LogFigures({ log }) {
  return (
    <Row>
      <Readout label="Maximum" value={formatLevel(log?.maxDb)} testID="noise-max" />
      <Readout label="Average" value={formatLevel(log?.avgDb)} testID="noise-average" />
      <Readout label="Events" value={log?.eventCount ?? 0} testID="noise-events" />
    </Row>
  );
}
