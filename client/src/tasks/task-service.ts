import { readProps, type Block, type JsonObject } from "@sheaf/core/blocks";
import type { CalendarDate } from "@sheaf/core/dates";
import type { AssigneeCandidate } from "@sheaf/core/editor-messages";
import { insertBlocks, type DocumentModel } from "@sheaf/core/model";
import { isAllowed } from "@sheaf/core/permissions";
import { getTickChanges, type TaskChanges } from "@sheaf/core/tasks";
import { and, eq, gte, isNotNull, isNull, lt, or } from "drizzle-orm";
import { ClientError } from "../api";
import { editDocument } from "../content/headless-edit";
import type { ClientContext } from "../context";
import type { DocumentItem } from "../documents/queries";
import type { PreferenceService } from "../preferences/preference-service";
import { listCollaborators, listPagesSharedWith } from "./assignees";
import {
  countTasksBySection,
  effectiveDueDate,
  HIDDEN_TASKS_PREFIX,
  isInDatedPage,
  listTasks,
  matchTasks,
  selectHiddenPageIds,
  type TaskFilter,
  type TaskItem,
} from "./queries";
import { tasks } from "./schema";
import { readTaskSections, type TaskQuery, type TaskSection } from "./sections";

export interface TaskAddress {
  documentId: string;
  blockId: string;
}

function isTask(model: DocumentModel, blockId: string): boolean {
  return model.hasBlock(blockId) && model.readBlock(blockId).type === "checklist";
}

function writeTaskProps(model: DocumentModel, blockId: string, changes: TaskChanges): void {
  const defaults: JsonObject = readProps("checklist");
  for (const [name, value] of Object.entries(changes)) {
    model.setProp(blockId, name, value === defaults[name] ? null : value);
  }
}

/** Reads follow `TASK_TOPICS`. */
export class TaskService {
  readonly #context: ClientContext;
  readonly #preferences: PreferenceService;

  constructor(context: ClientContext, preferences: PreferenceService) {
    this.#context = context;
    this.#preferences = preferences;
  }

  async listSections(query: TaskQuery): Promise<TaskSection[]> {
    return readTaskSections(this.#context.store.db, this.#context.userId, query);
  }

  /** The user's open tasks that are due today or overdue. */
  async countDue(today: CalendarDate): Promise<number> {
    const { store, userId } = this.#context;
    const isOpen = matchTasks(userId, { today, scope: "mine", isDone: false });
    return (await countTasksBySection(store.db, and(isInDatedPage, isOpen), today))
      .filter(({ name }) => name === "overdue" || name === "today")
      .reduce((total, { count }) => total + count, 0);
  }

  /** The open tasks with a time, from `today` on, except those assigned to others. Earliest first. */
  async listTimed(today: CalendarDate, limit: number): Promise<TaskItem[]> {
    const { store, userId } = this.#context;
    const where = and(
      isInDatedPage,
      isNotNull(tasks.dueTime),
      matchTasks(userId, { today, scope: "mine", isDone: false }),
      or(isNull(tasks.assigneeId), eq(tasks.assigneeId, userId)),
      gte(effectiveDueDate, today),
    );
    return listTasks(store.db, where, undefined, limit);
  }

  /** The other people that a task of `documentId` can be offered to. */
  async listCollaborators(documentId: string): Promise<AssigneeCandidate[]> {
    return listCollaborators(this.#context.store.db, this.#context.userId, documentId);
  }

  async listPagesSharedWith(otherUserId: string): Promise<DocumentItem[]> {
    return listPagesSharedWith(this.#context.store.db, otherUserId);
  }

  async update({ documentId, blockId }: TaskAddress, changes: TaskChanges): Promise<void> {
    const { store, clock } = this.#context;
    await store.write((tx) =>
      editDocument(tx, documentId, clock.now(), (model) => {
        if (!isTask(model, blockId)) throw new ClientError("gone", "This task no longer exists");
        writeTaskProps(model, blockId, changes);
      }),
    );
  }

  /** A repeat advances from the date in `task`, so repeating the call is harmless. */
  async setDone(task: TaskItem, isDone: boolean, today: CalendarDate): Promise<void> {
    const address = { documentId: task.page.id, blockId: task.blockId };
    await this.update(address, getTickChanges(task.props, isDone, today));
  }

  /** Leaves the tasks of pages that the user can't edit. */
  async moveOverdueToToday({ today, scope }: Omit<TaskFilter, "isDone">): Promise<void> {
    const { store, userId, clock } = this.#context;
    const isOverdue = and(
      matchTasks(userId, { today, scope, isDone: false }),
      lt(effectiveDueDate, today),
    );
    const overdue = (await listTasks(store.db, isOverdue)).filter(({ page }) =>
      isAllowed(page.role, "edit"),
    );
    for (const documentId of new Set(overdue.map(({ page }) => page.id))) {
      await store.write((tx) =>
        editDocument(tx, documentId, clock.now(), (model) => {
          for (const { page, blockId } of overdue) {
            if (page.id !== documentId || !isTask(model, blockId)) continue;
            writeTaskProps(model, blockId, { dueDate: today, repeatDay: null });
          }
        }),
      );
    }
  }

  /** Moves the task alone to the end of another page, and applies `changes` to it there. */
  async moveToPage(
    { documentId, blockId }: TaskAddress,
    targetId: string,
    changes: TaskChanges,
  ): Promise<void> {
    const { store, clock } = this.#context;
    if (targetId === documentId) return this.update({ documentId, blockId }, changes);
    await store.write(async (tx) => {
      const moved: Block[] = [];
      await editDocument(tx, documentId, clock.now(), (model) => {
        if (!isTask(model, blockId)) return;
        moved.push(model.readBlock(blockId));
        model.deleteBlock(blockId);
      });
      await editDocument(tx, targetId, clock.now(), (model) => {
        for (const id of insertBlocks(model, moved, model.getBlockIds().at(-1) ?? null)) {
          writeTaskProps(model, id, { ...changes, indent: 0, isFromTemplate: false });
        }
      });
    });
  }

  /** Topic: preferences. */
  async listHiddenPageIds(): Promise<string[]> {
    return (await this.#context.store.db.values<[string]>(selectHiddenPageIds)).flat();
  }

  /** Keeps a page's tasks out of this user's lists and reminders. */
  async setPageHidden(documentId: string, isHidden: boolean): Promise<void> {
    await this.#preferences.set(HIDDEN_TASKS_PREFIX + documentId, isHidden || null);
  }
}
