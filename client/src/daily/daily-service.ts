import { getRunsText, type Block, type DocumentContent } from "@sheaf/core/blocks";
import { isCalendarDate, type CalendarDate } from "@sheaf/core/dates";
import { getDailyNoteId } from "@sheaf/core/ids";
import { readContent } from "@sheaf/core/model";
import { and, between, eq, sql } from "drizzle-orm";
import { ClientError } from "../api";
import { appendBlocks } from "../content/append-blocks";
import { readDocumentModel, readModel } from "../content/storage";
import type { ClientContext } from "../context";
import { documents } from "../database/schema";
import type { Transaction } from "../database/store";
import { findDocumentRow } from "../documents/queries";
import { requireRoomForBlocks } from "../plans/limits";
import type { PreferenceService } from "../preferences/preference-service";
import { DAILY_TEMPLATE_KEY, findDailyTemplateId } from "../templates/template-content";
import { buildDraft, insertDailyNote, saveDraft, seedBlankNote, type DailyDraft } from "./drafts";

/** Dates come from the app, whose clock and zone are the ones that the user sees. */
export class DailyService {
  readonly #context: ClientContext;
  readonly #preferences: PreferenceService;

  constructor(context: ClientContext, preferences: PreferenceService) {
    this.#context = context;
    this.#preferences = preferences;
  }

  /** Creates the note from the daily template, unless it exists. Returns its id. */
  async createNote(date: CalendarDate): Promise<string> {
    const noteId = await this.#ensureNote(date, (tx, draft) =>
      insertDailyNote(tx, this.#context, draft),
    );
    await this.#context.store.write((tx) => seedBlankNote(tx, this.#context, date));
    return noteId;
  }

  /** Returns an id that `content.open` accepts. A missing note is created by its first edit. */
  async prepareNote(date: CalendarDate): Promise<string> {
    return this.#ensureNote(date, saveDraft);
  }

  /** The first blocks with text of the note, or of what it would start with. Topic: blocks. */
  async readExcerpt(
    date: CalendarDate,
    blockLimit: number,
  ): Promise<DocumentContent & { hasMore: boolean }> {
    const { store, userId } = this.#context;
    const noteId = getDailyNoteId(userId, date);
    const content = (await findDocumentRow(store.db, noteId))
      ? await readDocumentModel(store.db, noteId, readContent)
      : readModel([(await buildDraft(store.db, userId, date)).seed], readContent);
    const blocks = content.blocks.filter(({ runs }) => runs && getRunsText(runs).trim());
    return { ...content, blocks: blocks.slice(0, blockLimit), hasMore: blocks.length > blockLimit };
  }

  /** The dates in the range, ends included, whose notes aren't empty. Topics: documents, blocks. */
  async listNoteDates(from: CalendarDate, to: CalendarDate): Promise<CalendarDate[]> {
    const rows = await this.#context.store.db
      .select({ date: documents.dailyDate })
      .from(documents)
      .where(
        and(
          between(documents.dailyDate, from, to),
          eq(documents.role, "owner"),
          sql`exists (select 1 from blocks where document_id = documents.id
            and (text <> '' or type <> 'paragraph' or linked_document_ids <> '[]'))`,
        ),
      )
      .orderBy(documents.dailyDate);
    return rows.flatMap(({ date }) => date ?? []);
  }

  /** Adds `blocks` to the end of the day's note. `id` makes a repeated call harmless. */
  async capture({
    id,
    date,
    blocks,
  }: {
    id: string;
    date: CalendarDate;
    blocks: Block[];
  }): Promise<void> {
    const { store, clock, userId } = this.#context;
    await requireRoomForBlocks(this.#context, userId, blocks.length);
    const noteId = await this.createNote(date);
    await store.write((tx) => appendBlocks(tx, { id, documentId: noteId, blocks }, clock.now()));
  }

  /** Topics: preferences, documents. */
  async getTemplateId(): Promise<string | null> {
    return findDailyTemplateId(this.#context.store.db);
  }

  /** Null clears the choice. Today's note also gets the template, if it is still blank. */
  async setTemplate(templateId: string | null, today: CalendarDate): Promise<void> {
    await this.#preferences.set(DAILY_TEMPLATE_KEY, templateId);
    await this.#context.store.write((tx) => seedBlankNote(tx, this.#context, today));
  }

  async #ensureNote(
    date: CalendarDate,
    storeDraft: (tx: Transaction, draft: DailyDraft) => void,
  ): Promise<string> {
    if (!isCalendarDate(date)) throw new ClientError("invalid", "This date doesn’t exist");
    const { store, userId } = this.#context;
    const noteId = getDailyNoteId(userId, date);
    await store.write(async (tx) => {
      if (await findDocumentRow(tx.db, noteId)) return;
      storeDraft(tx, await buildDraft(tx.db, userId, date));
    });
    return noteId;
  }
}
