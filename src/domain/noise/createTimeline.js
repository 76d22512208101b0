import { LEVEL_MS, LEVELS_PER_S } from "./levels.js";

const MAX_LAG_MS = 1000;
const CATCH_UP_MS = 300;

/**
 * Gives each level its `t`, in seconds from `startMs`. Time is counted in levels, since buffers arrive unevenly and
 * their own timestamps are wrong on iOS. The clock serves only to measure the gaps.
 */
export function createTimeline(startMs) {
  let [originMs, lastMs, nextSlot] = [startMs, startMs, 0];
  let [held, lateSinceMs] = [[], null];

  function lagMs(nowMs) {
    // A clock that is set back must not hide the gaps that follow.
    originMs += Math.min(0, nowMs - lastMs);
    lastMs = nowMs;
    return nowMs - originMs - (nextSlot + held.length) * LEVEL_MS;
  }

  function release(gapMs) {
    nextSlot += Math.max(0, Math.round(gapMs / LEVEL_MS));
    const stamped = held.map((level) => ({ t: nextSlot++ / LEVELS_PER_S, ...level }));
    [held, lateSinceMs] = [[], null];
    return stamped;
  }

  return {
    /**
     * Returns the levels whose time is now known. Late ones are held for a moment: after a busy spell the rest of
     * the backlog follows at once and nothing was missed, while after an interruption they stay late.
     */
    stamp(levels, nowMs) {
      held.push(...levels);
      const lateMs = lagMs(nowMs);
      if (lateMs < MAX_LAG_MS) return release(0);
      lateSinceMs ??= nowMs;
      return Math.abs(nowMs - lateSinceMs) < CATCH_UP_MS ? [] : release(lateMs);
    },

    /** For when nothing arrives: places `level` at the present, after a gap. */
    stampNow(level, nowMs) {
      held = [level];
      return release(lagMs(nowMs))[0];
    },
  };
}
