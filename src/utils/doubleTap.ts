/** A second tap within this time is part of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 350;
