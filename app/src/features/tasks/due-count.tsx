import { TASK_TOPICS } from "@sheaf/client/api";
import { SPACE } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { Text } from "../../ui/text";
import { useToday } from "../../ui/use-today";
import { useLiveQuery } from "../session/use-live-query";

/** The number of tasks that are due today or overdue, for the sidebar. */
export function DueCount(): ReactNode {
  const today = useToday();
  const { data: count } = useLiveQuery(TASK_TOPICS, (client) => client.tasks.countDue(today), [
    today,
  ]);
  if (!count) return null;
  return (
    <Text variant="caption" color="ink3" style={{ marginRight: SPACE[6] }}>
      {count.toLocaleString("en")}
    </Text>
  );
}
