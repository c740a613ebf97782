import { shiftDate, type CalendarDate } from "@sheaf/core/dates";
import { WIDTHS } from "@sheaf/core/tokens";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState, type ReactNode } from "react";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { IconButton } from "../../ui/icon-button";
import { getMonthRange, MonthPicker } from "../../ui/month-picker";
import { useOverlay } from "../../ui/overlay";
import { defineActions, useRegisterActions } from "../actions/action-registry";
import { useNoteMarks } from "./use-note-marks";
import type { SelectedDay } from "./use-selected-day";

/** The ways to another day besides the date strip: Today, the month picker and the palette. */
export function DayControls({ day: { date, today, selectDate } }: { day: SelectedDay }): ReactNode {
  const showOverlay = useOverlay();
  async function pickDate(): Promise<void> {
    const pickedDate = await showOverlay<CalendarDate>((close) => (
      <MonthDialog date={date} onClose={close} />
    ));
    if (pickedDate) selectDate(pickedDate);
  }
  useRegisterActions(
    defineActions("Daily", [
      {
        id: "daily.previous",
        label: "Previous day",
        icon: ChevronLeft,
        run: () => selectDate(shiftDate(date, -1)),
      },
      {
        id: "daily.next",
        label: "Next day",
        icon: ChevronRight,
        run: () => selectDate(shiftDate(date, 1)),
      },
      { id: "daily.pick", label: "Go to a day…", icon: CalendarDays, run: pickDate },
    ]),
  );
  return (
    <>
      {date !== today && (
        <Button
          variant="link"
          label="Today"
          aria-label="Go to today"
          onPress={() => selectDate(today)}
        />
      )}
      <IconButton icon={CalendarDays} label="Go to a day" onPress={pickDate} />
    </>
  );
}

function MonthDialog({
  date,
  onClose,
}: {
  date: CalendarDate;
  onClose: (date?: CalendarDate) => void;
}): ReactNode {
  const [month, setMonth] = useState(date);
  const getMarkLabel = useNoteMarks(...getMonthRange(month));
  return (
    <Dialog title="Go to a day" width={WIDTHS.form} onClose={() => onClose()}>
      <MonthPicker
        month={month}
        onChangeMonth={setMonth}
        value={date}
        onChange={onClose}
        getMarkLabel={getMarkLabel}
      />
    </Dialog>
  );
}
