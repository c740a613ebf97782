import { useLayoutEffect, type ReactNode } from "react";
import { ErrorState, LoadingState } from "../../ui/states";
import { useTheme } from "../../ui/theme";
import { useLiveQuery } from "../session/use-live-query";
import { startKeyBuffer } from "../type-ahead/key-buffer";
import { DesktopDaily } from "./desktop-daily";
import { PhoneDaily } from "./phone-daily";
import { useSelectedDay } from "./use-selected-day";

export function DailyScreen(): ReactNode {
  const { isPhone } = useTheme();
  const day = useSelectedDay();
  const { date, today } = day;
  // A new device learns of the template only after it has opened today's note.
  const { data: templateId } = useLiveQuery(["preferences", "documents"], ({ daily }) =>
    daily.getTemplateId(),
  );
  const {
    data: note,
    error,
    retry,
  } = useLiveQuery(
    [],
    async ({ daily }) => ({
      date,
      id: await (date === today ? daily.createNote(date) : daily.prepareNote(date)),
    }),
    [date, today, templateId],
  );
  // On the desktop the note takes the caret, so typing may begin before its editor exists.
  useLayoutEffect(() => {
    if (!isPhone && !note && !error) startKeyBuffer();
  }, [isPhone, note, error]);

  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!note) return <LoadingState label="Opening today’s note" />;
  return isPhone ? (
    <PhoneDaily day={day} noteId={note.id} />
  ) : (
    <DesktopDaily day={day} noteId={note.id} isSwitching={note.date !== date} />
  );
}
