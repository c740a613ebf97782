// Calendar dates belong to no time zone: a note written on 7 January is under it on every device.
import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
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

/** The title of the daily note of `date`. */
export function formatDailyTitle(date: CalendarDate): string {
  return formatDate(date, "EEEE, d MMMM");
}

/** The Monday on or before `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return getLocalDate(startOfISOWeek(getLocalInstant(date)));
}

export function listDates(from: CalendarDate, count: number): CalendarDate[] {
  return Array.from({ length: count }, (_value, index) => shiftDate(from, index));
}

/** Polling, unlike a timer for midnight, stays right after sleep or a change of clock or zone. */
const DATE_CHECK_INTERVAL_MS = 5000;

interface Timers<Timer> {
  setInterval(callback: () => void, intervalMs: number): Timer;
  clearInterval(timer: NoInfer<Timer>): void;
}

/** Calls `onChange` when the device's date changes. Returns a function that stops watching. */
export function watchLocalDate<Timer>(
  onChange: (today: CalendarDate) => void,
  timers: Timers<Timer>,
): () => void {
  let lastDate = getLocalDate(Date.now());
  const timer = timers.setInterval(() => {
    const date = getLocalDate(Date.now());
    if (date !== lastDate) onChange(date);
    lastDate = date;
  }, DATE_CHECK_INTERVAL_MS);
  return () => timers.clearInterval(timer);
}
