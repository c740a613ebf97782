// A task is a checklist block. These are the rules of its props.
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { isWeekend } from "date-fns/isWeekend";
import { setDate } from "date-fns/setDate";
import type { BlockProps, RepeatInterval } from "../blocks";
import { formatDate, formatShortDate, getLocalDate, getLocalInstant, shiftDate } from "../dates";
import type { CalendarDate, ClockTime } from "../dates";

export type TaskProps = BlockProps<"checklist">;
export type TaskChanges = Partial<TaskProps>;

export type TaskSchedule = {
  dueDate: CalendarDate;
  dueTime: ClockTime | null;
  repeat: RepeatInterval | null;
};

function getDayOfMonth(date: CalendarDate): number {
  return getLocalInstant(date).getDate();
}

/** The first date later than `after` in the series that `dueDate` belongs to. */
function findNextDate(
  repeat: RepeatInterval,
  dueDate: CalendarDate,
  dayOfMonth: number,
  after: CalendarDate,
): CalendarDate {
  if (repeat === "week") {
    const elapsedDays = differenceInCalendarDays(getLocalInstant(after), getLocalInstant(dueDate));
    return shiftDate(after, 7 - (elapsedDays % 7));
  }
  if (repeat === "day" || repeat === "weekday") {
    let date = shiftDate(after, 1);
    while (repeat === "weekday" && isWeekend(getLocalInstant(date))) date = shiftDate(date, 1);
    return date;
  }
  const afterInstant = getLocalInstant(after);
  let instant = getLocalInstant(dueDate);
  while (instant <= afterInstant) {
    const month = addMonths(instant, repeat === "month" ? 1 : 12);
    instant = setDate(month, Math.min(dayOfMonth, getDaysInMonth(month)));
  }
  return getLocalDate(instant);
}

/**
 * What ticking or unticking changes. A repeating task stays open and gets its next date. That is
 * a value and not an increment, so two devices that tick it offline advance it once.
 */
export function getTickChanges(task: TaskProps, isDone: boolean, today: CalendarDate): TaskChanges {
  if (!isDone || !task.repeat) return { checked: isDone };
  const dueDate = task.dueDate ?? today;
  const dayOfMonth = task.repeatDay ?? getDayOfMonth(dueDate);
  const nextDate = findNextDate(
    task.repeat,
    dueDate,
    dayOfMonth,
    dueDate > today ? dueDate : today,
  );
  const isShortened =
    (task.repeat === "month" || task.repeat === "year") && getDayOfMonth(nextDate) < dayOfMonth;
  return { checked: false, dueDate: nextDate, repeatDay: isShortened ? dayOfMonth : null };
}

/** A null `schedule` removes the date, the time and the repeat. */
export function getScheduleChanges(schedule: TaskSchedule | null): TaskChanges {
  return { dueDate: null, dueTime: null, repeat: null, ...schedule, repeatDay: null };
}

export function formatRepeat(repeat: RepeatInterval): string {
  return `Every ${repeat}`;
}

/** "Tomorrow, 09:00". Without `today`, the date is absolute. */
export function formatDue(
  { dueDate, dueTime }: Pick<TaskSchedule, "dueDate" | "dueTime">,
  today: CalendarDate | null,
): string {
  const day = formatShortDate(dueDate, today);
  return dueTime ? `${day}, ${dueTime}` : day;
}

/** In full, to confirm what a typed date means: "Fri 8 Jan 2027, 09:00, every week". */
export function describeSchedule({ dueDate, dueTime, repeat }: TaskSchedule): string {
  const parts = [formatDate(dueDate, "EEE d MMM yyyy"), dueTime, repeat && `every ${repeat}`];
  return parts.filter(Boolean).join(", ");
}
