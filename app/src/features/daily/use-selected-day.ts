import type { CalendarDate } from "@sheaf/core/dates";
import { useEffect, useRef, useState } from "react";
import { useIsScreenVisible } from "../../ui/screen-visibility";
import { useToday } from "../../ui/use-today";

/** After midnight, the old day stays on screen until nothing has been typed in it for this long. */
const TYPING_PAUSE_MS = 5 * 60_000;
const PAUSE_CHECK_INTERVAL_MS = 10_000;

export interface SelectedDay {
  date: CalendarDate;
  today: CalendarDate;
  selectDate(date: CalendarDate): void;
  reportTyping(): void;
}

/** The day that Daily shows. It follows Today, unless the user chose another or is still typing. */
export function useSelectedDay(): SelectedDay {
  const today = useToday();
  const isVisible = useIsScreenVisible();
  const [{ date, followsToday }, setSelection] = useState({ date: today, followsToday: true });
  const lastTypingTime = useRef(0);

  useEffect(() => {
    if (!followsToday || date === today) return;
    function moveOnIfPaused(): void {
      const isTyping = isVisible && Date.now() - lastTypingTime.current < TYPING_PAUSE_MS;
      if (!isTyping) setSelection({ date: today, followsToday: true });
    }
    moveOnIfPaused();
    const timer = setInterval(moveOnIfPaused, PAUSE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [date, today, followsToday, isVisible]);

  return {
    date,
    today,
    selectDate: (newDate) => setSelection({ date: newDate, followsToday: newDate === today }),
    reportTyping: () => void (lastTypingTime.current = Date.now()),
  };
}
