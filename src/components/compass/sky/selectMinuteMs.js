import { MINUTE_MS } from "../../../utils/dates.js";

/** The time shown, to the minute, so that live time re-renders its reader only once a minute. */
export const selectMinuteMs = (aim) => Math.floor(aim.atMs / MINUTE_MS) * MINUTE_MS;
