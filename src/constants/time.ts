export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const DAYS_PER_WEEK = 7;

/** A tap within this time of another is taken for part of a double tap or a tremor. */
export const DOUBLE_TAP_WINDOW_MS = 400;
