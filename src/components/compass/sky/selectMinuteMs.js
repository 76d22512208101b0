import { floorTime, nearestMinute } from "../../../utils/dates.js";

/** The time shown, to the minute, so that live time re-renders its reader only once a minute. */
export const selectMinuteMs = (aim) => (aim.picked ? nearestMinute(aim.atMs) : floorTime(aim.atMs));
