import type { ReactNode } from "react";
import { ErrorState, LoadingState } from "../../ui/states";
import { useTheme } from "../../ui/theme";
import { useLiveQuery } from "../session/use-live-query";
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
    data: noteId,
    error,
    retry,
  } = useLiveQuery(
    [],
    ({ daily }) => (date === today ? daily.createNote(date) : daily.prepareNote(date)),
    [date, today, templateId],
  );
  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!noteId) return <LoadingState label="Opening today’s note" />;
  return isPhone ? (
    <PhoneDaily day={day} noteId={noteId} />
  ) : (
    <DesktopDaily day={day} noteId={noteId} />
  );
}
