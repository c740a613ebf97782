// A day without a note opens as a draft, which becomes a note with its first edit.
import type { DocumentContent } from "@sheaf/core/blocks";
import { encodeDailySeeds } from "@sheaf/core/daily";
import type { CalendarDate } from "@sheaf/core/dates";
import { encodeBase64 } from "@sheaf/core/encoding";
import { deriveId, getDailyNoteId } from "@sheaf/core/ids";
import { desc, eq, sql } from "drizzle-orm";
import { mergeUpdates } from "yjs";
import { enqueueUpdate, readModel, updateDocumentRow } from "../content/storage";
import type { ClientContext } from "../context";
import type { Database, Transaction } from "../database/store";
import { getPositionOutsideTree, insertDocument, writeInitialContent } from "../documents/create";
import { findDocumentRow } from "../documents/queries";
import { findDailyTemplateId, readTemplateContent } from "../templates/template-content";
import { dailyDrafts } from "./schema";

/** Each browser tab can have one draft open. */
const MAX_DRAFTS = 100;

export type DailyDraft = Omit<typeof dailyDrafts.$inferSelect, "sequence">;

export async function buildDraft(
  db: Database,
  userId: string,
  date: CalendarDate,
): Promise<DailyDraft> {
  const templateId = await findDailyTemplateId(db);
  const template = templateId === null ? null : await readTemplateContent(db, templateId);
  return createDraft(userId, date, template);
}

export function createDraft(
  userId: string,
  date: CalendarDate,
  template: DocumentContent | null,
): DailyDraft {
  const noteId = getDailyNoteId(userId, date);
  const seed = mergeUpdates(encodeDailySeeds(noteId, date, template));
  return { noteId, date, seed, generation: deriveId(noteId, encodeBase64(seed)) };
}

export function saveDraft(tx: Transaction, draft: DailyDraft): void {
  tx.add(
    tx.db.delete(dailyDrafts).where(
      sql`generation = ${draft.generation}
        or sequence <= (select max(sequence) from daily_drafts) - ${MAX_DRAFTS}`,
    ),
    tx.db.insert(dailyDrafts).values(draft),
  );
}

export async function findLatestDraft(
  db: Database,
  noteId: string,
): Promise<DailyDraft | undefined> {
  const [draft] = await db
    .select()
    .from(dailyDrafts)
    .where(eq(dailyDrafts.noteId, noteId))
    .orderBy(desc(dailyDrafts.sequence))
    .limit(1);
  return draft;
}

/** The note must not exist on the device. `updates` build on the draft's seed. */
export function insertDailyNote(
  tx: Transaction,
  { userId, clock }: ClientContext,
  { noteId: id, date, seed, generation }: DailyDraft,
  updates: Uint8Array[] = [],
): void {
  const position = getPositionOutsideTree(userId);
  insertDocument(tx, { id, kind: "daily", dailyDate: date, position }, clock.now());
  updateDocumentRow(tx, id, { generation });
  writeInitialContent(tx, id, mergeUpdates([seed, ...updates]), clock.now());
}

/** Adds the template to a note that was created before it was chosen or synced, and is still blank. */
export async function seedBlankNote(
  tx: Transaction,
  { userId, clock }: ClientContext,
  date: CalendarDate,
): Promise<void> {
  const note = await findDocumentRow(tx.db, getDailyNoteId(userId, date));
  if (!note?.isDownloaded || !note.isUntouched || note.blockCount > 0) return;
  const { seed } = await buildDraft(tx.db, userId, date);
  if (readModel([seed], (model) => model.getBlockCount()) === 0) return;
  writeInitialContent(tx, note.id, seed, clock.now());
  updateDocumentRow(tx, note.id, { isProjectionStale: true });
  tx.markChanged("documents");
  tx.emit({ type: "updates", documentId: note.id, updates: [seed], sourceSessionId: null });
}

/** Stores an edit that was made in a draft. Returns false if `generation` names none. */
export async function applyDraftEdit(
  tx: Transaction,
  context: ClientContext,
  {
    sessionId,
    generation,
    updates,
  }: { sessionId: string; generation: string; updates: Uint8Array[] },
): Promise<boolean> {
  const [draft] = await tx.db
    .select()
    .from(dailyDrafts)
    .where(eq(dailyDrafts.generation, generation));
  if (!draft) return false;
  const { noteId: documentId, seed } = draft;
  const now = context.clock.now();
  // The note can have arrived from another device since the draft was opened.
  if (await findDocumentRow(tx.db, documentId)) {
    enqueueUpdate(tx, { documentId, update: mergeUpdates([seed, ...updates]) }, now);
  } else {
    insertDailyNote(tx, context, draft, updates);
  }
  updateDocumentRow(tx, documentId, { isProjectionStale: true, editedSince: now });
  tx.emit({ type: "updates", documentId, updates: [seed, ...updates], sourceSessionId: sessionId });
  return true;
}
