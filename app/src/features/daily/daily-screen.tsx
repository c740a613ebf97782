import type { ReactNode } from "react";
import { ErrorState, LoadingState } from "../../ui/states";
import { useTheme } from "../../ui/theme";
import { useLiveQuery } from "../session/use-live-query";
import { useSyncStatus } from "../sync/sync-status";
import { DesktopDaily } from "./desktop-daily";
import { PhoneDaily } from "./phone-daily";
import { useSelectedDay } from "./use-selected-day";

export function DailyScreen(): ReactNode {
  const { isPhone } = useTheme();
  const day = useSelectedDay();
  const { date, today } = day;
  // Until its first sync, a new device doesn't know the daily template.
  const { state, syncedAt } = useSyncStatus();
  const isFirstSync = state === "syncing" && syncedAt === null;
  const {
    data: noteId,
    error,
    retry,
  } = useLiveQuery(
    [],
    async ({ daily }) => {
      if (isFirstSync) return null;
      return date === today ? daily.createNote(date) : daily.prepareNote(date);
    },
    [date, today, isFirstSync],
  );
  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!noteId) return <LoadingState label="Opening today’s note" />;
  return isPhone ? (
    <PhoneDaily day={day} noteId={noteId} />
  ) : (
    <DesktopDaily day={day} noteId={noteId} />
  );
}
