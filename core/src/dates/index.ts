// Calendar dates belong to no time zone: a note written on 7 January is under it on every device.
import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { CalendarDate, ClockTime } from "./validation";

export * from "./validation";

/** The date that this device's calendar shows at `instant`. */
export function getLocalDate(instant: Date | number): CalendarDate {
  return format(instant, "yyyy-MM-dd");
}

/** The instant of `date` and `time` in this device's zone. No daylight-saving change skips noon. */
export function getLocalInstant(date: CalendarDate, time: ClockTime = "12:00"): Date {
  return parseISO(`${date}T${time}`);
}

export function shiftDate(date: CalendarDate, dayCount: number): CalendarDate {
  return getLocalDate(addDays(getLocalInstant(date), dayCount));
}

/** `pattern` is a date-fns pattern. Unlike `Intl`, it gives the same text on every device. */
export function formatDate(date: CalendarDate, pattern: string): string {
  return format(getLocalInstant(date), pattern);
}

/** "Today", "Tomorrow", "11 Jan" or, in another year or without `today`, "11 Jan 2028". */
export function formatShortDate(date: CalendarDate, today: CalendarDate | null): string {
  if (date === today) return "Today";
  if (today && date === shiftDate(today, 1)) return "Tomorrow";
  if (today && date === shiftDate(today, -1)) return "Yesterday";
  return formatDate(date, date.slice(0, 4) === today?.slice(0, 4) ? "d MMM" : "d MMM yyyy");
}
