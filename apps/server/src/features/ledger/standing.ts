import type { Day } from '@payables/domain';

/** The `standsUntil` of a figure that nothing has replaced yet. */
export const STILL_STANDING: Day = '9999-12-31';

/** A change of time zone can turn the company's day back, and history must not follow it. */
export const notBefore = (day: Day, earlier: { day: Day } | undefined) =>
  earlier && earlier.day > day ? earlier.day : day;
