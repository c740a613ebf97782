// Task lists read the `tasks` projection, and decode no document.
import { readProps } from "@sheaf/core/blocks";
import type { CalendarDate } from "@sheaf/core/dates";
import type { TaskProps } from "@sheaf/core/tasks";
import { and, count, eq, gt, ne, or, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { isOutsideTrash } from "../database/expressions";
import { blocks, documents } from "../database/schema";
import type { Database } from "../database/store";
import type { DocumentItem } from "../documents/queries";
import { tasks } from "./schema";

/** One preference per page, so that choices on two devices merge. */
export const HIDDEN_TASKS_PREFIX = "hideTasks/";

export interface TaskFilter {
  /** The app's date: the client may run where the clock or the zone differs. */
  today: CalendarDate;
  scope: "mine" | "team";
  isDone: boolean;
}

export type TaskPage = Pick<DocumentItem, "id" | "title" | "icon" | "style" | "dailyDate" | "role">;
export type TaskSectionName = "overdue" | "today" | "upcoming" | "undated" | "done";

export interface TaskItem {
  blockId: string;
  text: string;
  /** `dueDate` is the daily note's date, unless the task has its own. */
  props: TaskProps;
  page: TaskPage;
}

const PAGE_COLUMNS = {
  id: documents.id,
  title: documents.title,
  icon: documents.icon,
  style: documents.style,
  dailyDate: documents.dailyDate,
  role: documents.role,
};

export const effectiveDueDate = sql<
  string | null
>`coalesce(${tasks.dueDate}, ${documents.dailyDate})`;

const isInSharedDocument = sql`(${documents.role} <> 'owner' or ${documents.id} in (
  with recursive shared(id) as (
    select document_id from members where role <> 'owner' and status = 'active'
    union select child.id from documents child join shared on child.parent_id = shared.id
  ) select id from shared))`;

export const selectHiddenPageIds = sql`
  select substr(key, ${HIDDEN_TASKS_PREFIX.length + 1}) from preferences
  where key between ${HIDDEN_TASKS_PREFIX} and ${`${HIDDEN_TASKS_PREFIX}~`} and value is not null`;

export function matchTasks(userId: string, { today, scope, isDone }: TaskFilter): SQL | undefined {
  // A daily template's task belongs to its day alone, so it never becomes overdue.
  const hasNotLapsed = sql`not (${tasks.isFromTemplate} and ${tasks.dueDate} is null
    and ifnull(${documents.dailyDate} < ${today}, false))`;
  return and(
    eq(tasks.isDone, isDone),
    scope === "team"
      ? isInSharedDocument
      : or(eq(documents.role, "owner"), eq(tasks.assigneeId, userId)),
    ne(documents.kind, "template"),
    isOutsideTrash(documents.id),
    sql`${documents.id} not in (${selectHiddenPageIds})`,
    isDone ? undefined : hasNotLapsed,
  );
}

/** Implied by any condition on an open task's date. It lets SQLite skip the other pages by index. */
export const isInDatedPage = sql`${tasks.documentId} in (
  select document_id from tasks where is_done = 0 and due_date is not null
  union all select id from documents where daily_date is not null)`;

export function getSectionName(today: CalendarDate): SQL<TaskSectionName> {
  return sql`case when ${tasks.isDone} then 'done'
    when ${effectiveDueDate} is null then 'undated'
    when ${effectiveDueDate} < ${today} then 'overdue'
    when ${effectiveDueDate} = ${today} then 'today'
    else 'upcoming' end`;
}

export async function countTasksBySection(
  db: Database,
  where: SQL | undefined,
  today: CalendarDate,
): Promise<{ name: TaskSectionName; count: number }[]> {
  return db
    .select({ name: getSectionName(today).as("section"), count: count() })
    .from(tasks)
    .crossJoin(documents)
    .where(and(eq(documents.id, tasks.documentId), where))
    .groupBy(sql`section`);
}

/** The newest pages first. Ticking changes `updatedAt`, which would reorder the list under the finger. */
export async function countTasksByPage(
  db: Database,
  where: SQL | undefined,
  limit: number,
): Promise<{ page: TaskPage; count: number }[]> {
  // A subquery instead of a grouped join, so that the scan of `documents_created` ends at `limit`.
  const taskCount = db.$count(tasks, and(eq(documents.id, tasks.documentId), where));
  return db
    .select({ page: PAGE_COLUMNS, count: taskCount })
    .from(documents)
    .where(gt(taskCount, 0))
    .orderBy(sql`${documents.createdAt} desc`, documents.id)
    .limit(limit);
}

/** Within `orderBy`, tasks keep the order of their pages. */
export async function listTasks(
  db: Database,
  where: SQL | undefined,
  orderBy: SQLWrapper = sql`${effectiveDueDate}, ${tasks.dueTime} nulls last`,
  limit = -1,
): Promise<TaskItem[]> {
  const rows = await db
    .select({ blockId: blocks.id, text: blocks.text, props: blocks.props, page: PAGE_COLUMNS })
    .from(tasks)
    .crossJoin(documents)
    .crossJoin(blocks)
    .where(and(eq(documents.id, tasks.documentId), eq(blocks.rowId, tasks.blockRowId), where))
    .orderBy(orderBy.getSQL(), documents.createdAt, documents.id, blocks.sortKey)
    .limit(limit);
  return rows.map((row) => {
    const props = readProps("checklist", row.props);
    return { ...row, props: { ...props, dueDate: props.dueDate ?? row.page.dailyDate } };
  });
}
