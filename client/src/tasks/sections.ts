import { and, desc, eq, type SQL } from "drizzle-orm";
import { isInList } from "../database/expressions";
import { documents } from "../database/schema";
import type { Database } from "../database/store";
import {
  countTasksByPage,
  countTasksBySection,
  getSectionName,
  listTasks,
  matchTasks,
  type TaskFilter,
  type TaskItem,
  type TaskPage,
  type TaskSectionName,
} from "./queries";
import { tasks } from "./schema";

const SECTION_ORDER: TaskSectionName[] = ["overdue", "today", "upcoming", "undated", "done"];
const DEFAULT_ROW_LIMIT = 10;

export interface TaskQuery extends TaskFilter {
  /** The most rows of each section. "undated" counts pages. */
  limits?: Partial<Record<TaskSectionName, number>>;
  /** The pages whose undated tasks are unfolded. */
  expandedPageIds?: string[];
}

export type TaskSectionRow =
  | { type: "task"; task: TaskItem; isInGroup: boolean }
  /** A page with several undated tasks. They follow it if it is expanded. */
  | { type: "group"; page: TaskPage; count: number; isExpanded: boolean };

export interface TaskSection {
  name: TaskSectionName;
  /** All of the section's tasks, also those that are folded or past the limit. */
  count: number;
  rows: TaskSectionRow[];
  hasMore: boolean;
}

async function readUndatedRows(
  db: Database,
  where: SQL | undefined,
  limit: number,
  expandedPageIds: string[],
): Promise<Pick<TaskSection, "rows" | "hasMore">> {
  const found = await countTasksByPage(db, where, limit + 1);
  const groups = found.slice(0, limit);
  const listedIds = groups
    .filter(({ page, count }) => count === 1 || expandedPageIds.includes(page.id))
    .map(({ page }) => page.id);
  const items = await listTasks(db, and(where, isInList(tasks.documentId, listedIds)));
  const rows = groups.flatMap(({ page, count }): TaskSectionRow[] => {
    const isInGroup = count > 1;
    const taskRows = items
      .filter((task) => task.page.id === page.id)
      .map((task) => ({ type: "task" as const, task, isInGroup }));
    if (!isInGroup) return taskRows;
    return [{ type: "group", page, count, isExpanded: taskRows.length > 0 }, ...taskRows];
  });
  return { rows, hasMore: found.length > limit };
}

/** The sections that have tasks. */
export async function readTaskSections(
  db: Database,
  userId: string,
  query: TaskQuery,
): Promise<TaskSection[]> {
  const isListed = matchTasks(userId, query);
  const counts = await countTasksBySection(db, isListed, query.today);
  counts.sort(
    (first, second) => SECTION_ORDER.indexOf(first.name) - SECTION_ORDER.indexOf(second.name),
  );

  return Promise.all(
    counts.map(async ({ name, count }): Promise<TaskSection> => {
      const where = and(isListed, eq(getSectionName(query.today), name));
      const limit = query.limits?.[name] ?? DEFAULT_ROW_LIMIT;
      if (name === "undated") {
        return {
          name,
          count,
          ...(await readUndatedRows(db, where, limit, query.expandedPageIds ?? [])),
        };
      }
      const items = await listTasks(
        db,
        where,
        name === "done" ? desc(documents.updatedAt) : undefined,
        limit,
      );
      const rows = items.map((task) => ({ type: "task" as const, task, isInGroup: false }));
      return { name, count, rows, hasMore: count > limit };
    }),
  );
}
