// Copies work that can no longer be sent to private "Recovered" pages.
import { getCoverAssetId } from "@sheaf/core/assets";
import {
  DEFAULT_PAGE_PROPS,
  getDisplayTitle,
  type Block,
  type DocumentContent,
} from "@sheaf/core/blocks";
import { deriveId } from "@sheaf/core/ids";
import { LIMITS } from "@sheaf/core/limits";
import { insertBlocks, readContent } from "@sheaf/core/model";
import { listUnsentAssets, takeOrphanedAsset } from "../assets/unsent-assets";
import {
  readUnsentComments,
  takeRefusedComments,
  type UnsentComment,
} from "../comments/unsent-comments";
import type { Edit } from "../content/edits";
import { editDocument } from "../content/headless-edit";
import { readModel, readStoredContent } from "../content/storage";
import type { ClientContext } from "../context";
import type { DocumentRow } from "../database/schema";
import type { Database, Transaction } from "../database/store";
import { insertDocument } from "../documents/create";
import { resolvePosition } from "../documents/position";
import { findDocumentRow } from "../documents/queries";
import type { OutgoingChange } from "./outbox";

function getRecoveredId(documentId: string, generation: string): string {
  return deriveId(documentId, `recovered/${generation}`);
}

function formatRecoveredTitle(title: string): string {
  return [...`Recovered: ${getDisplayTitle(title)}`].slice(0, LIMITS.titleLength).join("");
}

function createParagraphs(text: string): Block[] {
  const lines = text.split("\n").filter((line) => line !== "");
  return lines.map((line) => ({ type: "paragraph", props: {}, runs: [{ insert: line }] }));
}

function createCommentBlocks({ quote, body }: UnsentComment): Block[] {
  const quoteBlocks = createParagraphs(quote).map((block) => ({ ...block, type: "quote" }));
  return [...quoteBlocks, ...createParagraphs(body)];
}

/** The blocks that differ from what the server has, or whose file it lacks. Null if nothing was written. */
async function readUnsentContent(
  db: Database,
  documentId: string,
): Promise<DocumentContent | null> {
  const { confirmedUpdates, pendingUpdates } = await readStoredContent(db, documentId);
  const unsentAssets = await listUnsentAssets(db, [documentId]);
  const unsentAssetIds = new Set<unknown>(unsentAssets.map(({ assetId }) => assetId));
  if (pendingUpdates.length === 0 && unsentAssetIds.size === 0) return null;
  const confirmed = readModel(confirmedUpdates, readContent);
  const current = readModel([...confirmedUpdates, ...pendingUpdates], readContent);
  const confirmedBlocks = new Set(confirmed.blocks.map((block) => JSON.stringify(block)));
  const blocks = current.blocks.filter(
    (block) =>
      !confirmedBlocks.has(JSON.stringify(block)) || unsentAssetIds.has(block.props.assetId),
  );
  // An unsent deletion is discarded, so the page keeps a block whose file only this device has.
  const recoveredAssetIds = new Set(blocks.map(({ props }) => props.assetId));
  for (const block of confirmed.blocks) {
    const { assetId } = block.props;
    if (unsentAssetIds.has(assetId) && !recoveredAssetIds.has(assetId)) blocks.push(block);
  }
  const hasUnsentCover = unsentAssetIds.has(getCoverAssetId(current.page.cover));
  if (blocks.length === 0 && current.title === confirmed.title && !hasUnsentCover) return null;
  return { ...current, blocks };
}

/** Creates the page `id`, or appends to it. */
async function writeRecoveredPage(
  tx: Transaction,
  { userId, clock }: ClientContext,
  id: string,
  content: DocumentContent,
  recoveredParentId: string | null,
): Promise<void> {
  if (await findDocumentRow(tx.db, id)) {
    return editDocument(tx, id, clock.now(), (model) => {
      insertBlocks(model, content.blocks, model.getBlockIds().at(-1) ?? null);
    });
  }

  const position = await resolvePosition(tx.db, userId, {}, { id, height: 1 });
  const title = formatRecoveredTitle(content.title);
  const truncatedTitle = title.endsWith(content.title.trim())
    ? []
    : createParagraphs(content.title);
  insertDocument(
    tx,
    {
      id,
      position: { ...position, parentId: recoveredParentId },
      content: { ...content, title, blocks: [...truncatedTitle, ...content.blocks] },
    },
    clock.now(),
  );
  if (recoveredParentId) return;
  const message = `Some changes couldn’t be synced. They are safe in “${title}”.`;
  tx.emit({ type: "notice", notice: { kind: "recovered", message, documentId: id } });
}

/** A document that follows its parent in the list stays beneath it. */
export async function recoverUnsentWork(
  tx: Transaction,
  context: ClientContext,
  documents: DocumentRow[],
  mode: "remove" | "refresh",
): Promise<void> {
  const recoveredIds = new Map<string | null, string>();
  for (const { id, parentId, generation, title } of documents) {
    const unsent = await readUnsentContent(tx.db, id);
    // After a refresh, the comments can still be sent.
    const comments = mode === "remove" ? await readUnsentComments(tx.db, id) : [];
    if (!unsent && comments.length === 0) continue;
    const blocks = [...(unsent?.blocks ?? []), ...comments.flatMap(createCommentBlocks)];
    const content = { title, page: DEFAULT_PAGE_PROPS, ...unsent, blocks };
    const recoveredId = getRecoveredId(id, generation);
    await writeRecoveredPage(tx, context, recoveredId, content, recoveredIds.get(parentId) ?? null);
    recoveredIds.set(id, recoveredId);
  }
}

/**
 * For an edit that was on its way from the editor while the document was evicted. Its update
 * builds on discarded bytes, but its projection holds the text.
 */
export async function recoverOrphanedEdit(
  tx: Transaction,
  context: ClientContext,
  edit: Edit,
): Promise<void> {
  if (!edit.projection) return;
  const { summary, changedRows } = edit.projection;
  const title = summary?.title ?? "";
  const blocks =
    changedRows.length > 0
      ? changedRows.flatMap(
          (row) => takeOrphanedAsset(tx, edit.documentId, row) ?? createParagraphs(row.text),
        )
      : createParagraphs(title);
  if (blocks.length === 0) return;
  const id = getRecoveredId(edit.documentId, edit.generation);
  await writeRecoveredPage(tx, context, id, { title, page: DEFAULT_PAGE_PROPS, blocks }, null);
}

export async function recoverRefusedComment(
  tx: Transaction,
  context: ClientContext,
  { queueId, change, rows }: OutgoingChange,
): Promise<void> {
  const document = await findDocumentRow(tx.db, queueId);
  const comments = await takeRefusedComments(
    tx,
    change.id,
    rows.some((row) => row.isCreate),
  );
  if (!document || comments.length === 0) return;
  const content = {
    title: document.title,
    page: DEFAULT_PAGE_PROPS,
    blocks: comments.flatMap(createCommentBlocks),
  };
  await writeRecoveredPage(
    tx,
    context,
    getRecoveredId(queueId, document.generation),
    content,
    null,
  );
}
