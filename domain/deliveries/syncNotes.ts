/** For a check-in that needed no note on the device, but does at the stop's current position. */
export const CHANGED_POSITION_NOTE = "The stop's position was changed before this check-in was sent.";

/** For the check-in that is recorded when a manager applies a signature without one. */
export const MISSING_CHECK_IN_NOTE = 'The signature was applied without a check-in from the driver.';
