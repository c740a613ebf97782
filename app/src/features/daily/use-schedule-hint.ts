import { describeSchedule } from "@sheaf/core/tasks";
import { useTypedDates } from "../tasks/use-typed-dates";
import { getTaskText, splitLines, type CaptureKind } from "./capture-blocks";

/** Says what the dates typed in `text` mean, before they are taken. */
export function useScheduleHint(text: string, kind: CaptureKind): string | undefined {
  const typedDates = useTypedDates();
  const hints = splitLines(text).flatMap((line) => {
    const typed = typedDates?.splitTypedSchedule(getTaskText(line, kind) ?? "", new Date());
    return typed ? `Due ${describeSchedule(typed.schedule)}` : [];
  });
  return hints.join("\n") || undefined;
}
