export const LEVELS_PER_S = 10;
export const LEVEL_MS = 1000 / LEVELS_PER_S;

// What audio libraries report in place of a level when they hear nothing at all.
const NO_SIGNAL_DB = -160;

/** True where nothing was measured, which is not the same as quiet. */
export const isGap = (db) => !Number.isFinite(db) || db <= NO_SIGNAL_DB;

/** Where a Meter's `t` falls in a series of levels. */
export const slotOf = (tS) => Math.round(tS * LEVELS_PER_S);

// Levels are stored as whole tenths of a decibel, and null for a gap.
export const toTenths = (db) => (isGap(db) ? null : Math.round(db * 10));
export const fromTenths = (tenthsDb) => (Number.isFinite(tenthsDb) ? tenthsDb / 10 : null);
export const roundLevel = (db) => fromTenths(toTenths(db));
