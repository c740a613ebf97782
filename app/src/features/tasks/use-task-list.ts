import type { TaskFilter, TaskItem, TaskQuery, TaskSection } from "@sheaf/client";
import { TASK_TOPICS } from "@sheaf/client/api";
import { useEffect, useState } from "react";
import { formatDue, getTickChanges } from "@sheaf/core/tasks";
import { showErrorToast, showToast } from "../../ui/toast";
import { useToday } from "../../ui/use-today";
import { useClient } from "../session/client-context";
import { useLiveQuery, type LiveQuery } from "../session/use-live-query";

/** A ticked row stays this long, so that the tick is seen and the rows don't move under a finger. */
const TICK_DISPLAY_MS = 900;
const ADDITIONAL_ROW_COUNT = 50;

export interface TaskListState extends Pick<LiveQuery<unknown>, "error" | "retry"> {
  filter: TaskFilter;
  sections: TaskSection[] | undefined;
  changeFilter(changes: Partial<Omit<TaskFilter, "today">>): void;
  showMoreRows(section: TaskSection): void;
  togglePage(pageId: string): void;
  isTicked(task: TaskItem): boolean;
  tickTask(task: TaskItem, isDone: boolean): void;
}

export function getTaskKey({ page, blockId }: TaskItem): string {
  return `${page.id}/${blockId}`;
}

export function useTaskList(): TaskListState {
  const client = useClient();
  const today = useToday();
  const [options, setOptions] = useState<Required<Omit<TaskQuery, "today">>>({
    scope: "mine",
    isDone: false,
    limits: {},
    expandedPageIds: [],
  });
  const query = { ...options, today };
  const { data, error, retry } = useLiveQuery(TASK_TOPICS, () => client.tasks.listSections(query), [
    query,
  ]);

  const [held, setHeld] = useState<{
    sections?: TaskSection[];
    ticks: Record<string, boolean>;
  } | null>(null);
  useEffect(() => {
    if (!held) return;
    const timer = setTimeout(() => setHeld(null), TICK_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [held]);
  const sections = held?.sections ?? data;

  function changeOptions(changes: Partial<typeof options>): void {
    setHeld(null);
    setOptions({ ...options, ...changes });
  }

  async function saveTick(task: TaskItem, isDone: boolean): Promise<void> {
    try {
      await client.tasks.setDone(task, isDone, today);
      const { dueDate } = getTickChanges(task.props, isDone, today);
      if (dueDate) showToast(`Next: ${formatDue({ ...task.props, dueDate }, today)}`);
    } catch (tickError) {
      setHeld(null);
      showErrorToast(tickError);
    }
  }

  return {
    filter: query,
    sections,
    error,
    retry,
    changeFilter: (changes) => changeOptions({ ...changes, limits: {} }),
    showMoreRows: ({ name, rows }) =>
      changeOptions({ limits: { ...options.limits, [name]: rows.length + ADDITIONAL_ROW_COUNT } }),
    togglePage(pageId) {
      const otherIds = options.expandedPageIds.filter((id) => id !== pageId);
      const wasExpanded = otherIds.length < options.expandedPageIds.length;
      changeOptions({ expandedPageIds: wasExpanded ? otherIds : [...otherIds, pageId] });
    },
    isTicked: (task) => held?.ticks[getTaskKey(task)] ?? task.props.checked,
    tickTask(task, isDone) {
      setHeld({ sections, ticks: { ...held?.ticks, [getTaskKey(task)]: isDone } });
      void saveTick(task, isDone);
    },
  };
}
