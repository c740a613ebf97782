import type { TaskItem } from "@sheaf/client";
import { TASK_TOPICS } from "@sheaf/client/api";
import { getDisplayTitle, type DocumentTarget } from "@sheaf/core/blocks";
import { getLocalInstant } from "@sheaf/core/dates";
import { deriveId } from "@sheaf/core/ids";
import type { Reminder } from "../../platform/reminder";
import { useScheduledReminders } from "../../platform/reminders";
import { useAppNavigation } from "../../shell/navigation";
import { useActionToast } from "../../ui/action-toast";
import { useToday } from "../../ui/use-today";
import { useLiveQuery } from "../session/use-live-query";

/** iOS keeps no more scheduled notifications for one app. */
const MAX_REMINDERS = 64;

function createReminder({
  page,
  blockId,
  text,
  props: { dueDate, dueTime },
}: TaskItem): Reminder | [] {
  if (!dueDate || !dueTime) return [];
  const time = getLocalInstant(dueDate, dueTime).getTime();
  return {
    id: deriveId(page.id, JSON.stringify([blockId, time, text])),
    time,
    title: text.trim(),
    body: getDisplayTitle(page.title),
    target: { documentId: page.id, blockId },
  };
}

/** Reminds of each open task that has a time. Ticking it, on any device, cancels its reminder. */
export function useReminders(): void {
  const today = useToday();
  const navigation = useAppNavigation();
  const showActionToast = useActionToast();
  const { data: reminders } = useLiveQuery(
    TASK_TOPICS,
    async (client) => (await client.tasks.listTimed(today, MAX_REMINDERS)).flatMap(createReminder),
    [today],
  );
  const onOpen = ({ documentId, blockId }: DocumentTarget): void =>
    navigation.openDocument(documentId, { blockId });
  useScheduledReminders(reminders, {
    onOpen,
    onBlocked: ({ title, target }) =>
      showActionToast({
        message: `Reminder: ${title}`,
        action: { label: "Open", run: () => onOpen(target) },
        isPersistent: true,
      }),
  });
}
