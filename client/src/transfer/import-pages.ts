// Writes an import's pages in one transaction, and takes them back.
import type { Block } from "@sheaf/core/blocks";
import type { CalendarDate } from "@sheaf/core/dates";
import { captureUpdate, type DocumentModel } from "@sheaf/core/model";
import { type Checkpoint, forEachWithProgress, type ImportedPage } from "@sheaf/formats/importer";
import { generateKeyBetween } from "fractional-indexing";
import { appendToModel } from "../content/append-blocks";
import { editDocument } from "../content/headless-edit";
import { readModel } from "../content/storage";
import type { ClientContext } from "../context";
import { createDraft, insertDailyNote } from "../daily/drafts";
import type { Transaction } from "../database/store";
import { getPositionOutsideTree, insertDocument } from "../documents/create";
import { resolvePosition } from "../documents/position";
import { findDocumentRow } from "../documents/queries";
import { loadRecords } from "../records/local-record";

/** What an import added. */
export interface ImportReceipt {
  /** The new pages whose parent is not a new page. */
  rootIds: string[];
  dailyNotes: { id: string; blockIds: string[] }[];
}

/** A new note starts without the daily template, which is for days that are still to be written. */
async function addToDailyNote(
  tx: Transaction,
  context: ClientContext,
  date: CalendarDate,
  blocks: Block[],
): Promise<ImportReceipt["dailyNotes"][number]> {
  const draft = createDraft(context.userId, date, null);
  let blockIds: string[] = [];
  function addBlocks(model: DocumentModel): void {
    blockIds = appendToModel(model, blocks);
  }
  if (await findDocumentRow(tx.db, draft.noteId)) {
    await editDocument(tx, draft.noteId, context.clock.now(), addBlocks);
  } else {
    const update = readModel([draft.seed], (model) => captureUpdate(model, () => addBlocks(model)));
    insertDailyNote(tx, context, draft, update ? [update] : []);
  }
  return { id: draft.noteId, blockIds };
}

function groupBlocksByDate(pages: readonly ImportedPage[]): [CalendarDate, Block[]][] {
  const blocksByDate = new Map<CalendarDate, Block[]>();
  for (const { date, isDaily, content } of pages) {
    if (isDaily && date)
      blocksByDate.set(date, (blocksByDate.get(date) ?? []).concat(content.blocks));
  }
  return [...blocksByDate];
}

/**
 * Encodes the pages in time slices without touching the database, and then commits them at once.
 * So nothing shows or syncs early, and a cancellation, failure or crash leaves nothing behind.
 */
export async function writePages(
  context: ClientContext,
  pages: readonly ImportedPage[],
  spaceId: string | undefined,
  checkpoint: Checkpoint,
): Promise<ImportReceipt> {
  const { store, userId, clock } = context;
  const receipt: ImportReceipt = { rootIds: [], dailyNotes: [] };
  const topLevel = await resolvePosition(store.db, userId, { spaceId }, { id: "", height: 1 });
  const lastSortKeys = new Map<string | null, string>([[null, topLevel.sortKey]]);
  const spaceIds = new Map<string | null, string>([[null, topLevel.spaceId]]);
  const dailySpaceId = getPositionOutsideTree(userId).spaceId;
  const staged = store.createTransaction();

  const treePages = pages.filter(({ isDaily }) => !isDaily);
  await forEachWithProgress(treePages, "saving", checkpoint, (page) => {
    const { id, parentId, content, createdAt, updatedAt } = page;
    const sortKey = generateKeyBetween(lastSortKeys.get(parentId) ?? null, null);
    const position = {
      ...topLevel,
      parentId,
      sortKey,
      spaceId: spaceIds.get(parentId) ?? dailySpaceId,
    };
    if (parentId === null || !spaceIds.has(parentId)) receipt.rootIds.push(id);
    lastSortKeys.set(parentId, sortKey);
    spaceIds.set(id, position.spaceId);
    const times = [createdAt, updatedAt].flatMap((time) =>
      time && time > 0 && time < clock.now() ? Math.round(time) : [],
    );
    const originalTimes =
      times.length > 0
        ? { createdAt: Math.min(...times), editedAt: Math.max(...times) }
        : undefined;
    insertDocument(staged, { id, position, content, originalTimes }, clock.now());
  });

  await store.write(async (tx) => {
    // Whether a day has a note can change until the write lock is held.
    await forEachWithProgress(
      groupBlocksByDate(pages),
      "saving",
      checkpoint,
      async ([date, blocks]) => {
        receipt.dailyNotes.push(await addToDailyNote(tx, context, date, blocks));
      },
    );
    await checkpoint({ stage: "committing", completedCount: 1, totalCount: 1 });
    tx.include(staged);
  });
  return receipt;
}

/** Pages go to Trash rather than away, since the user may have edited them since. */
export async function removePages(
  { store, clock }: ClientContext,
  receipt: ImportReceipt,
): Promise<void> {
  await store.write(async (tx) => {
    const getRecord = await loadRecords(tx, receipt.rootIds);
    for (const id of receipt.rootIds) {
      const record = getRecord("document", id);
      if (record.current?.deletedAt === null) record.update({ isTrashed: true }, clock.now());
    }
    for (const { id, blockIds } of receipt.dailyNotes) {
      await editDocument(tx, id, clock.now(), (model) => {
        for (const blockId of blockIds) if (model.hasBlock(blockId)) model.deleteBlock(blockId);
      });
    }
  });
}
