export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** How far a device's clock may differ from the server's unremarked. */
export const CLOCK_TOLERANCE = 5 * MINUTE;
