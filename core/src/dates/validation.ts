// Apart from the other date functions, so that reading block props doesn't load date-fns.

/** "2027-01-07". Dates compare as strings. */
export type CalendarDate = string;
/** "09:30", on the clock of whichever device reads it. */
export type ClockTime = string;

export function isCalendarDate(value: unknown): value is CalendarDate {
  if (typeof value !== "string" || !/^[1-9]\d{3}-\d\d-\d\d$/.test(value)) return false;
  // 30 February parses as a day in March.
  return new Date(value).getUTCDate() === Number(value.slice(-2));
}

export function isClockTime(value: unknown): value is ClockTime {
  return typeof value === "string" && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
}
