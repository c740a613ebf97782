import { DEFAULT_PAGE_PROPS } from "@sheaf/core/blocks";
import { formatDailyTitle, type CalendarDate } from "@sheaf/core/dates";
import { createId } from "@sheaf/core/ids";
import { readContent, restoreContent } from "@sheaf/core/model";
import { eq } from "drizzle-orm";
import { editDocument } from "../content/headless-edit";
import { readDocumentModel } from "../content/storage";
import type { ClientContext } from "../context";
import { documents } from "../database/schema";
import type { Transaction } from "../database/store";
import { insertDocument } from "../documents/create";
import { resolvePosition } from "../documents/position";
import { deleteHistory } from "../history/versions";
import { loadRecords } from "../records/local-record";

/**
 * Deletes a daily note. Its id will be needed again, so the note is emptied, with its history,
 * and a copy goes to Trash with its sub-pages.
 */
export async function emptyDailyNote(
  tx: Transaction,
  { userId, clock }: ClientContext,
  noteId: string,
  date: CalendarDate,
): Promise<void> {
  const now = clock.now();
  const content = await readDocumentModel(tx.db, noteId, readContent);
  const title = formatDailyTitle(date);
  const subPages = await tx.db
    .select({ id: documents.id })
    .from(documents)
    .where(eq(documents.parentId, noteId));

  if (content.blocks.length > 0 || content.title !== title || subPages.length > 0) {
    const id = createId();
    const position = await resolvePosition(tx.db, userId, {}, { id, height: 1 });
    const copy = insertDocument(tx, { id, position, content }, now);
    const getRecord = await loadRecords(
      tx,
      subPages.map((page) => page.id),
    );
    for (const page of subPages) getRecord("document", page.id).update({ parentId: id }, now);
    copy.update({ isTrashed: true }, now);
  }
  await editDocument(tx, noteId, now, (model) =>
    restoreContent(model, { title, page: DEFAULT_PAGE_PROPS, blocks: [] }),
  );
  await deleteHistory(tx, noteId, now);
}
