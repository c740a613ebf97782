import type { CalendarDate } from "@sheaf/core/dates";
import { useLiveQuery } from "../session/use-live-query";

/** Returns a function that gives a `DayButton`'s `markLabel` for the dates in a range. */
export function useNoteMarks(
  from: CalendarDate,
  to: CalendarDate,
): (date: CalendarDate) => string | undefined {
  const { data: dates } = useLiveQuery(
    ["documents", "blocks"],
    (client) => client.daily.listNoteDates(from, to),
    [from, to],
  );
  return (date) => (dates?.includes(date) ? "has a note" : undefined);
}
